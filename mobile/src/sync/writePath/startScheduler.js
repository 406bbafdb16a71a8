// Starts an attempt for each action that is unblocked and due, within the concurrency limits.
import { selectQueuedAction, selectQueuedActions } from '../../store/queueSlice.js'
import { selectIsOnline } from '../../store/storedSelectors.js'
import { combineStops, watchStore } from '../reads/watchStore.js'
import { createTransport } from './createTransport.js'
import { getRemainingDelayMs } from './retryPolicy.js'
import { getUnblockedActions } from './sendOrder.js'

const MAX_REQUEST_COUNT = 20
// The transactions of one item contend for its document, so more of them at once only cause aborts.
const MAX_REQUEST_COUNT_PER_ITEM = 3

/** Returns the stop function. An attempt ends when `onReply(action, reply)` or `onError(action, error)` resolves. */
export function startScheduler(context, { onReply, onError }) {
  const { services, store, stopSignal, reportError } = context
  const transport = createTransport(context)
  // An attempt is `{ action, isUpload, controller }`. An action with a file takes an upload, then a request.
  const attemptsByActionId = new Map()
  const uploadedActionIds = new Set()
  let retryTimer

  const needsUpload = (action) => Boolean(action.payload.file) && !uploadedActionIds.has(action.id)

  function hasCapacityFor(action) {
    const attempts = [...attemptsByActionId.values()]
    if (needsUpload(action)) return !attempts.some(({ isUpload }) => isUpload)

    const requests = attempts.filter(({ isUpload }) => !isUpload)
    if (requests.length >= MAX_REQUEST_COUNT) return false
    return requests.filter((request) => request.action.itemId === action.itemId).length < MAX_REQUEST_COUNT_PER_ITEM
  }

  async function runAttempt({ action, isUpload, controller: { signal } }) {
    try {
      if (isUpload) {
        await transport.uploadFile(action, signal)
        uploadedActionIds.add(action.id)
      } else {
        await onReply(action, await transport.sendRequest(action, signal))
        uploadedActionIds.delete(action.id)
      }
    } catch (error) {
      // Going offline, a discard and stop() abort an attempt, and none of them counts against the action.
      if (signal.aborted) return
      if (error.reason === 'upload_missing') uploadedActionIds.delete(action.id)
      await onError(action, error)
    } finally {
      attemptsByActionId.delete(action.id)
      scheduleAttempts()
    }
  }

  function startAttempt(action) {
    const attempt = { action, isUpload: needsUpload(action), controller: new AbortController() }
    attemptsByActionId.set(action.id, attempt)
    runAttempt(attempt).catch(reportError)
  }

  function abortAttempts() {
    clearTimeout(retryTimer)
    for (const { controller } of attemptsByActionId.values()) controller.abort()
  }

  function scheduleAttempts() {
    const state = store.getState()
    if (stopSignal.aborted || !selectIsOnline(state)) {
      abortAttempts()
      return
    }

    // A discarded action's upload is cancelled. Its request cannot be, so it blocks its record until it settles.
    const removedAttempts = [...attemptsByActionId.values()].filter(
      ({ action }) => !selectQueuedAction(state, action.id),
    )
    for (const { isUpload, controller } of removedAttempts) if (isUpload) controller.abort()
    const actions = [...removedAttempts.map(({ action }) => action), ...selectQueuedActions(state)]

    const nowMs = services.clock.getNowMs()
    let nextDelayMs = Infinity
    for (const action of getUnblockedActions(actions)) {
      if (action.failure || attemptsByActionId.has(action.id)) continue
      const delayMs = getRemainingDelayMs(action, nowMs)
      if (delayMs > 0) nextDelayMs = Math.min(nextDelayMs, delayMs)
      else if (hasCapacityFor(action)) startAttempt(action)
    }
    clearTimeout(retryTimer)
    if (nextDelayMs < Infinity) retryTimer = setTimeout(scheduleAttempts, nextDelayMs)
  }

  return combineStops(
    watchStore(store, selectQueuedActions, scheduleAttempts),
    watchStore(store, selectIsOnline, scheduleAttempts),
    abortAttempts,
  )
}
