// A completion that is saved on the phone and not yet confirmed by the server.
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import { selectUploadProgress } from '../../../store/queueSelectors.js'
import TransferProgress from '../TransferProgress.jsx'
import CompletionLayout from './CompletionLayout.jsx'

export default function PendingCompletionCard({ actionId, note, file }) {
  const uploadFraction = useSelector((state) => selectUploadProgress(state, actionId))

  return (
    <CompletionLayout tone="warning" title="Completion pending" photo={file} photoSize={64}>
      {uploadFraction === undefined ? (
        <AppText variant="caption" tone="warning">
          Saved on this phone, waiting to send
        </AppText>
      ) : (
        <TransferProgress label="Uploading the photo" fraction={uploadFraction} />
      )}
      {note ? (
        <AppText variant="caption" numberOfLines={1}>
          {note}
        </AppText>
      ) : null}
    </CompletionLayout>
  )
}
