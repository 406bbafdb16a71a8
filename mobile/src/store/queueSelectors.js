// The queue as the Unsent changes screen, the banners and the upload progress bars show it.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { isEventAction } from './queuedActions.js'
import { selectQueuedActions } from './queueSlice.js'

/** Returns its arguments as an array, and the same array whenever it receives the same objects. */
export const getStableArray = weakMapMemoize((...objects) => objects)

/** Event actions, oldest first. Other actions, such as read flags, appear only when they have failed. */
export const selectUnsentActions = createSelector([selectQueuedActions], (actions) =>
  getStableArray(...actions.filter((action) => isEventAction(action) || action.failure)),
)

export const selectItemActions = createSelector([selectUnsentActions, (state, itemId) => itemId], (actions, itemId) =>
  getStableArray(...actions.filter((action) => action.itemId === itemId)),
)

const selectFailedCount = createSelector(
  [selectUnsentActions],
  (actions) => actions.filter((action) => action.failure).length,
)

export const selectUnsentCounts = createSelector(
  [(state) => selectUnsentActions(state).length, selectFailedCount],
  (unsentCount, failedCount) => ({ pendingCount: unsentCount - failedCount, failedCount }),
)

export const selectUploadProgress = (state, actionId) => state.queue.uploadProgressByActionId[actionId]

export function selectIsFileQueued(state, fileId) {
  return selectQueuedActions(state).some(({ payload }) => payload.file?.id === fileId)
}
