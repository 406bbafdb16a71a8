// Combines one stored record with its actions. Results are memoized on the identity of the record and of each action.
import { weakMapMemoize } from '@reduxjs/toolkit'
import { applyActionEffect } from './actionEffects.js'
import {
  compareBySequence,
  filterByCollection,
  getTarget,
  groupActions,
  isConfirmed,
  isCreation,
  isDeletion,
  isIncludedIn,
  isRefused,
} from './queuedActions.js'

/**
 * Returns `storedRecord` after `actions`, which all target it. From a refused action on, the server's values show, so
 * that the user can review them. A failed creation or deletion keeps its record, which displays the failure.
 */
export function applyActions(storedRecord, actions) {
  let record = storedRecord
  for (const action of actions) {
    if (isIncludedIn(storedRecord, action)) continue
    if (isRefused(action) && !isCreation(action)) break
    if (action.failure && isDeletion(action)) break
    record = applyActionEffect(record, action)
  }
  return record
}

function addSyncState(record, actions) {
  const unsentAction = actions.find((action) => action.failure) ?? actions.find((action) => !isConfirmed(action))
  if (!record || !unsentAction) return record
  return { ...record, syncState: unsentAction.failure ? 'failed' : 'pending', actionId: unsentAction.id }
}

const getOptimisticRecord = weakMapMemoize((storedRecord, ...actions) =>
  addSyncState(applyActions(storedRecord, actions), actions),
)

/** Returns `storedRecords` after `actions`, which all target their collection. Created records come last. */
export function getOptimisticRecords(storedRecords, actions) {
  if (actions.length === 0) return storedRecords

  const recordsById = new Map(storedRecords.map((record) => [record.id, record]))
  for (const [recordId, recordActions] of groupActions(actions, (action) => getTarget(action).id)) {
    recordsById.set(recordId, getOptimisticRecord(recordsById.get(recordId), ...recordActions))
  }
  return [...recordsById.values()].filter(Boolean)
}

/**
 * Returns the checklist counts of `item` after `checklistActions`, each of which records the counts of the list on
 * screen before and after it. Counts are assigned, never added, because the item's may include an unconfirmed action
 * already. An item count outside the range that the actions explain includes a teammate's change and is kept.
 */
function getChecklistCounts(item, checklistActions) {
  if (checklistActions.every((action) => isIncludedIn(item, action)) || checklistActions.some(isRefused)) return {}

  const orderedActions = [...checklistActions].sort(compareBySequence)
  function chooseCount(countName) {
    const countBefore = orderedActions[0].checklistCounts.before[countName]
    const countAfter = orderedActions.at(-1).checklistCounts.after[countName]
    const itemCount = item[countName]
    const isInRange = itemCount >= Math.min(countBefore, countAfter) && itemCount <= Math.max(countBefore, countAfter)
    return isInRange ? countAfter : itemCount
  }

  return {
    checklistDoneCount: chooseCount('checklistDoneCount'),
    checklistTotalCount: chooseCount('checklistTotalCount'),
  }
}

function getPendingCompletion(actions) {
  const action = actions.findLast(({ kind }) => kind === 'completeItem' || kind === 'reopenItem')
  if (action?.kind !== 'completeItem' || isConfirmed(action)) return undefined
  return { actionId: action.id, note: action.payload.note, file: action.payload.file }
}

/** `actions` are all of the item's, including those on its checklist entries, comments and files. */
export const getOptimisticItem = weakMapMemoize((storedItem, ...actions) => {
  const item = addSyncState(applyActions(storedItem, filterByCollection(actions, 'items')), actions)
  if (!item) return undefined
  return {
    ...item,
    ...getChecklistCounts(item, filterByCollection(actions, 'checklist')),
    pendingCompletion: getPendingCompletion(actions),
  }
})
