// Opens the system's camera or photo picker so that its result survives Android destroying the app meanwhile.
import { useSession } from '../context/ServicesContext.js'
import { PENDING_PICK_KEY } from '../store/photoDrafts.js'

/**
 * Returns `runPick(openPicker, target)`, which resolves to the result of `openPicker()`. `target` is
 * `{ eventId, itemId, purpose }`, where `purpose` is 'attachment' or 'completion'; see `recoverPendingPick`.
 */
export function useRecoverablePick() {
  const { drafts } = useSession()

  return async function runPick(openPicker, target) {
    try {
      await drafts.setDraft(PENDING_PICK_KEY, target)
      return await openPicker()
    } finally {
      await drafts.clearDraft(PENDING_PICK_KEY)
    }
  }
}
