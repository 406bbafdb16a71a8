// Which queued actions must wait for an earlier one.
import { getTargetKey, groupByItemId } from '../../store/queuedActions.js'

function getUnblockedItemActions(itemActions) {
  const earlierTargetKeys = new Set()
  const earlierKinds = new Set()

  function isBlocked(action) {
    if (earlierKinds.has('createQuickItem')) return true
    if (action.kind === 'deleteQuickItem') return earlierKinds.size > 0
    // The server refuses to delete a completion photo until its item is reopened.
    if (action.kind === 'deleteFile' && earlierKinds.has('reopenItem')) return true
    return earlierTargetKeys.has(getTargetKey(action))
  }

  const unblockedActions = []
  for (const action of itemActions) {
    if (!isBlocked(action)) unblockedActions.push(action)
    earlierTargetKeys.add(getTargetKey(action))
    earlierKinds.add(action.kind)
  }
  return unblockedActions
}

/** Returns those of `actions`, which are in queue order, that wait for no other. A failed action still blocks. */
export function getUnblockedActions(actions) {
  return [...groupByItemId(actions).values()].flatMap(getUnblockedItemActions)
}
