// The question before the only copy of a user's photo, file or text is deleted.
import { formatCount, formatList } from './text.js'

/**
 * Resolves to whether to discard. With neither `file` nor `text`, nothing is lost, so it does not ask.
 * `dependentCount` is the number of other changes that are discarded along with this one.
 */
export async function confirmDiscard(dialogs, { file, text, dependentCount = 0 }) {
  const nouns = [file && (file.thumbnailPath ? 'photo' : 'file'), text && 'text'].filter(Boolean)
  if (nouns.length === 0) return true

  const dependentNotice =
    dependentCount > 0 ? `This also discards ${formatCount(dependentCount, 'other change')} to the item. ` : ''
  return dialogs.confirm({
    title: `Discard your ${formatList(nouns)}?`,
    message: `${dependentNotice}Your team has not received this, and you cannot get it back.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  })
}
