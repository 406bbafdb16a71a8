// The drafts that hold a photo, or wait for one, before it enters the queue.
import { createSelector } from '@reduxjs/toolkit'
import { selectDrafts } from './draftsSlice.js'

const COMPLETION_KEY_PREFIX = 'completion:'

/** The draft that names the item for which the system's photo picker is open. */
export const PENDING_PICK_KEY = 'pendingPick'

/** A completion draft is `{ eventId, itemId, itemTitle, baseVersion, note, file }`. `file` is null without a photo. */
export function getCompletionDraftKey(itemId) {
  return `${COMPLETION_KEY_PREFIX}${itemId}`
}

export const selectCompletionDrafts = createSelector([selectDrafts], (drafts) =>
  Object.keys(drafts)
    .filter((key) => key.startsWith(COMPLETION_KEY_PREFIX))
    .map((key) => drafts[key]),
)
