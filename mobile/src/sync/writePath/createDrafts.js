// Keeps unsubmitted input, such as a comment or a completion photo, across screens and restarts.
import pLimit from 'p-limit'
import * as v from 'valibot'
import { draftChanged, draftCleared } from '../../store/draftsSlice.js'
import { selectIsFileQueued } from '../../store/queueSelectors.js'
import { createEntryStorage } from './createEntryStorage.js'

export function createDrafts({ services, store, userId, stopSignal, reportError }) {
  const storage = createEntryStorage({ services, keyPrefix: `drafts:${userId}:`, valueSchema: v.unknown(), stopSignal })
  const runSerially = pLimit(1)

  // The store changes at once, so a text field can use it as its value, and keeps the draft if the disk is full.
  const drafts = {
    /** `value` is JSON-serializable and holds a staged file, if any, at `value.file`. Rejects with `storage_full`. */
    setDraft(key, value) {
      store.dispatch(draftChanged({ key, value }))
      return runSerially(storage.writeEntry, key, value)
    },

    clearDraft(key) {
      store.dispatch(draftCleared(key))
      return runSerially(storage.removeEntry, key).catch(reportError)
    },
  }

  /** Runs after the queue is loaded. */
  async function loadDrafts() {
    for (const { id: key, isReadable, value } of await storage.readEntries()) {
      if (!isReadable) continue
      // The app was killed between queueing this draft and clearing it.
      const isSubmitted = value?.file && selectIsFileQueued(store.getState(), value.file.id)
      if (isSubmitted) await drafts.clearDraft(key)
      else store.dispatch(draftChanged({ key, value }))
    }
  }

  return { drafts, loadDrafts }
}
