// The replacements that retries and reconnects make in the queue. Each function returns the changed actions.
import { isVersionedAction } from '@rigday/domain'
import { getTargetKey, hasNetworkFailure } from '../../store/queuedActions.js'
import { selectQueuedAction, selectQueuedActions } from '../../store/queueSlice.js'
import { selectStoredItem } from '../../store/storedSelectors.js'
import { resetAttempts } from './retryPolicy.js'

export function requeueNetworkFailures(state) {
  return selectQueuedActions(state).filter(hasNetworkFailure).map(resetAttempts)
}

/** `newAction` cannot pass a failed action on its record, so one that only ran out of attempts gets new ones. */
export function requeuePredecessors(state, newAction) {
  return requeueNetworkFailures(state).filter((action) => getTargetKey(action) === getTargetKey(newAction))
}

export function skipRetryDelays(state) {
  return selectQueuedActions(state)
    .filter((action) => action.lastFailedAt !== null)
    .map((action) => ({ ...action, lastFailedAt: null }))
}

/** Only a Retry of a conflict, which the user has reviewed, moves the item's actions to a newer `baseVersion`. */
export function requeueFailedAction(state, actionId) {
  const failedAction = selectQueuedAction(state, actionId)
  if (!failedAction?.failure || failedAction.kind === 'unreadable') return []

  const { eventId, itemId, failure } = failedAction
  if (failure.reason !== 'version_conflict') return [resetAttempts(failedAction)]

  // The item is absent or stale while its board is closed. The user then reviewed the version in the conflict message.
  const baseVersion = Math.max(selectStoredItem(state, eventId, itemId)?.version ?? 0, failure.details.version)
  return selectQueuedActions(state)
    .filter((action) => action.itemId === itemId && isVersionedAction(action.kind))
    .map((action) => ({ ...resetAttempts(action), baseVersion }))
}

/** Turns a failed completion into an `addFile` of its photo. It keeps its id, so one write replaces the entry. */
export function convertCompletionToFile(state, actionId) {
  const action = selectQueuedAction(state, actionId)
  if (action?.kind !== 'completeItem' || !action.failure || !action.payload.file) return []

  const { baseVersion, payload, ...commonFields } = resetAttempts(action)
  return [{ ...commonFields, kind: 'addFile', payload: { file: payload.file }, recordLabel: payload.file.name }]
}
