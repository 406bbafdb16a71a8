// Who completed the item and when, with their photo and note.
import { useSelector } from 'react-redux'
import { getStorageKey, parseStorageKey } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import { useNow } from '../../../hooks/useNow.js'
import { selectMembersById } from '../../../store/storedSelectors.js'
import { formatDateTime } from '../../../utils/eventTime.js'
import { getFirstName } from '../../../utils/text.js'
import { useItemContext } from '../ItemContext.js'
import CompletionLayout from './CompletionLayout.jsx'
import TextPreview from './TextPreview.jsx'

/** Derives the photo from `item`, because the item's files may not be on this phone. */
function getCompletionPhoto(item) {
  if (!item.completionPhotoFileId) return null

  // A completion made on the web can use a photo that someone else uploaded, which only the thumbnail's key reveals.
  const uploaderId = parseStorageKey(item.completionThumbnailKey ?? '')?.uploaderId ?? item.completedBy
  const fileId = item.completionPhotoFileId
  const storageKey = getStorageKey({ eventId: item.eventId, itemId: item.id, uploaderId, fileId, variant: 'original' })
  return { name: 'Completion photo.jpg', mimeType: 'image/jpeg', storageKey, thumbnailKey: item.completionThumbnailKey }
}

export default function CompletionCard({ onMorePress }) {
  const { item, event } = useItemContext()
  const completer = useSelector((state) => selectMembersById(state, event.id)[item.completedBy])
  const nowMs = useNow()
  const title = completer ? `Completed by ${getFirstName(completer.displayName)}` : 'Completed'

  return (
    <CompletionLayout tone="success" title={title} photo={getCompletionPhoto(item)} photoSize={96}>
      {item.completedAt ? (
        <AppText variant="caption" tone="success">
          {formatDateTime(item.completedAt, event.timeZone, nowMs)}
        </AppText>
      ) : null}
      {item.completionNote ? (
        <TextPreview variant="caption" text={item.completionNote} onMorePress={onMorePress} />
      ) : null}
    </CompletionLayout>
  )
}
