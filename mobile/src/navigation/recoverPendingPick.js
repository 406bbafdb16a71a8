// Completes a photo pick that was interrupted when Android destroyed the app to free memory for the picker.
import { selectDraft } from '../store/draftsSlice.js'
import { getCompletionDraftKey, PENDING_PICK_KEY } from '../store/photoDrafts.js'

/** Stores the picked photo where it was meant to go. Resolves to the route that shows it, or null without one. */
export async function recoverPendingPick({ state, session, mediaPicker }) {
  const pendingPick = selectDraft(state, PENDING_PICK_KEY)
  if (!pendingPick) return null

  await session.drafts.clearDraft(PENDING_PICK_KEY)
  const pick = await mediaPicker.getPendingPick()
  if (!pick) return null

  const { eventId, itemId, purpose, itemTitle, baseVersion, note } = pendingPick
  const file = await session.attachments.stagePhoto(pick)
  if (purpose === 'attachment') {
    await session.queue.enqueueAction({ kind: 'addFile', eventId, itemId, payload: { file } })
    return { name: 'ItemDetail', params: { eventId, itemId, tab: 'files' } }
  }

  await session.drafts.setDraft(getCompletionDraftKey(itemId), { eventId, itemId, itemTitle, baseVersion, note, file })
  return { name: 'CompleteItem', params: { eventId, itemId } }
}
