// The question before the only copy of a user's photo, file or text is deleted.
import { formatList } from './text.js'

/** Resolves to whether to discard. With neither `file` nor `text`, nothing is lost, so it does not ask. */
export async function confirmDiscard(dialogs, { file, text }) {
  const nouns = [file && (file.thumbnailPath ? 'photo' : 'file'), text && 'text'].filter(Boolean)
  if (nouns.length === 0) return true

  return dialogs.confirm({
    title: `Discard your ${formatList(nouns)}?`,
    message: 'Your team has not received this, and you cannot get it back.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  })
}
