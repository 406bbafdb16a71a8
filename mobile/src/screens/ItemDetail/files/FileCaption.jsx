// The line under a file's name: its size and uploader, or the state of its upload.
import prettyBytes from 'pretty-bytes'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import { selectUploadProgress } from '../../../store/queueSelectors.js'
import RecordCaption from '../list/RecordCaption.jsx'
import TransferProgress from '../TransferProgress.jsx'

export default function FileCaption({ file }) {
  const uploadFraction = useSelector((state) => selectUploadProgress(state, file.actionId))

  if (file.uploadState === 'failed') {
    return (
      <AppText variant="caption" tone="error">
        Upload failed
      </AppText>
    )
  }
  if (uploadFraction !== undefined) return <TransferProgress label="Uploading" fraction={uploadFraction} />

  const details = [file.sizeBytes && prettyBytes(file.sizeBytes), file.uploaderName].filter(Boolean).join(' · ')
  return <RecordCaption syncState={file.syncState}>{details}</RecordCaption>
}
