// Sorts an item's unsent actions by where the header shows them.
import { createSelector } from '@reduxjs/toolkit'
import { filterByCollection } from '../../../store/queuedActions.js'
import { selectItemActions } from '../../../store/queueSelectors.js'

/** Item actions change the item itself. Record actions change a checklist entry, a comment or a file. */
export const selectUnsentSummary = createSelector([selectItemActions], (actions) => {
  const failedActions = actions.filter((action) => action.failure)
  const failedItemActions = filterByCollection(failedActions, 'items')
  return {
    failedItemActions,
    failedRecordCount: failedActions.length - failedItemActions.length,
    hasPendingItemAction: filterByCollection(actions, 'items').some((action) => !action.failure),
  }
})
