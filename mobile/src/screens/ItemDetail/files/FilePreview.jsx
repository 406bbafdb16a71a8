// The square at the start of a file's row: its thumbnail, its upload state or its type.
import IconTile from '../../../components/IconTile.jsx'
import StoredImage from '../../../components/StoredImage.jsx'
import { getFileTile } from './fileTypes.js'

export default function FilePreview({ file }) {
  if (file.uploadState === 'failed') return <IconTile icon="alert-circle" tone="error" />
  if (file.thumbnailKey || file.thumbnailPath) {
    return (
      <StoredImage
        storageKey={file.thumbnailKey}
        path={file.thumbnailPath}
        label={file.kind === 'completion' ? 'Completion photo' : 'Picture'}
        size={44}
      />
    )
  }
  if (file.uploadState === 'pending') return <IconTile icon="upload-cloud" />
  return <IconTile {...getFileTile(file)} />
}
