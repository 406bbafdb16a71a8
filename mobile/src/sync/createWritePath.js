// One user's queue, staged files and drafts. docs/offline-and-sync.md describes the guarantees.
import { createAttachments } from './writePath/createAttachments.js'
import { createDrafts } from './writePath/createDrafts.js'
import { createQueue } from './writePath/createQueue.js'
import { watchUnsentReminder } from './writePath/watchUnsentReminder.js'

/** `refreshItem(eventId, itemId, sections)` reads the item and those sections from the server into stored data. */
export function createWritePath({ services, store, userId, installationId, refreshItem }) {
  const stopController = new AbortController()
  const stopSignal = stopController.signal
  const context = {
    services,
    // Work that outlives the session must not reach the next user's state.
    store: { ...store, dispatch: (action) => stopSignal.aborted || store.dispatch(action) },
    userId,
    installationId,
    refreshItem,
    stopSignal,
    // Work that stop() interrupts ends with `cancelled`, which is not a fault.
    reportError(error) {
      if (error.reason !== 'cancelled') services.reportError(error)
    },
  }
  const { attachments, removeOrphanedFiles } = createAttachments(context)
  const { drafts, loadDrafts } = createDrafts(context)
  const { queue, loadQueue, startSending } = createQueue(context, attachments)

  return {
    queue,
    attachments,
    drafts,

    async start() {
      await loadQueue()
      await loadDrafts()
      await removeOrphanedFiles().catch(context.reportError)
      if (stopSignal.aborted) return

      stopSignal.addEventListener('abort', startSending())
      stopSignal.addEventListener('abort', watchUnsentReminder(context))
    },

    /** Nothing is sent, stored, deleted or dispatched afterwards. Stored data stays for the user's next session. */
    stop: () => stopController.abort(),
  }
}
