// Combines one stored record with its actions. Results are memoized on the identity of the record and of each action.
import { weakMapMemoize } from '@reduxjs/toolkit'
import { applyActionEffect } from './actionEffects.js'
import {
  getTarget,
  groupActions,
  isConfirmed,
  isCreation,
  isDeletion,
  isIncludedIn,
  isRefused,
} from './queuedActions.js'

export function filterByCollection(actions, collection) {
  return actions.filter((action) => getTarget(action).collection === collection)
}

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

export const getOptimisticRecord = weakMapMemoize((storedRecord, ...actions) =>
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
 * Returns the checklist counts of `item` after `checklistActions`. The counts come from counting entries, never from
 * adding to the item's, which may include an unconfirmed action already. But `storedEntries` go stale while the item
 * is closed, so an item count outside the range that this phone's actions explain is newer and is kept.
 */
function getChecklistCounts(item, storedEntries, checklistActions) {
  const includedActions = checklistActions.filter((action) => isIncludedIn(item, action))
  if (includedActions.length === checklistActions.length) return {}

  const entriesBefore = getOptimisticRecords(storedEntries, includedActions)
  const entriesAfter = getOptimisticRecords(storedEntries, checklistActions)
  const areEntriesNewer = storedEntries.some((entry) => entry.updatedAt > item.updatedAt)

  function chooseCount(itemCount, isCounted) {
    const countBefore = entriesBefore.filter(isCounted).length
    const countAfter = entriesAfter.filter(isCounted).length
    const isInRange = itemCount >= Math.min(countBefore, countAfter) && itemCount <= Math.max(countBefore, countAfter)
    return areEntriesNewer || isInRange ? countAfter : itemCount
  }

  return {
    checklistDoneCount: chooseCount(item.checklistDoneCount, (entry) => entry.done),
    checklistTotalCount: chooseCount(item.checklistTotalCount, () => true),
  }
}

function getPendingCompletion(actions) {
  const action = actions.findLast(({ kind }) => kind === 'completeItem' || kind === 'reopenItem')
  if (action?.kind !== 'completeItem' || isConfirmed(action)) return undefined
  return { actionId: action.id, note: action.payload.note, file: action.payload.file }
}

/** `actions` are all of the item's, including those on its checklist entries, comments and files. */
export const getOptimisticItem = weakMapMemoize((storedItem, storedEntries, ...actions) => {
  const item = addSyncState(applyActions(storedItem, filterByCollection(actions, 'items')), actions)
  if (!item) return undefined
  return {
    ...item,
    ...getChecklistCounts(item, storedEntries, filterByCollection(actions, 'checklist')),
    pendingCompletion: getPendingCompletion(actions),
  }
})
