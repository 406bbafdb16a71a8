// The action queue: what screens call, and what happens after each attempt, reconnect and foreground.
import { AppError } from '@rigday/domain'
import mitt from 'mitt'
import { selectQueuedAction } from '../../store/queueSlice.js'
import {
  selectAccountConnection,
  selectIsOnline,
  selectStoredNotifications,
  selectStoredUnreadNotifications,
} from '../../store/storedSelectors.js'
import { combineStops, watchStore } from '../reads/watchStore.js'
import { createActionRepository } from './createActionRepository.js'
import {
  convertCompletionToFile,
  requeueFailedAction,
  requeueNetworkFailures,
  requeuePredecessors,
  skipRetryDelays,
} from './queueChanges.js'
import { addFailedAttempt } from './retryPolicy.js'
import { startScheduler } from './startScheduler.js'
import { watchConfirmedActions, watchCreatedRecords } from './watchStoredRecords.js'

export function createQueue(context, attachments) {
  const { services, store, stopSignal, reportError } = context
  const repository = createActionRepository(context)
  const emitter = mitt()

  async function discardFiles(actions) {
    for (const { payload } of actions) if (payload.file) await attachments.discardStagedFile(payload.file)
  }

  async function confirmAction({ id }, reply) {
    const action = await repository.confirmAction(id, reply)
    if (!action || stopSignal.aborted) return
    emitter.emit('settled', { action, error: null })
    await discardFiles([action])
  }

  async function recordFailedAttempt({ id }, error) {
    const isExpected = error instanceof AppError && error.reason !== 'unknown'
    if (!isExpected) reportError(error)

    await repository.replaceActions((state) => {
      const action = selectQueuedAction(state, id)
      return action
        ? [addFailedAttempt(action, isExpected ? error : { reason: 'unknown' }, services.clock.getNowMs())]
        : []
    })
    const action = selectQueuedAction(store.getState(), id)
    if (!action?.failure) return
    const { reason, details } = action.failure
    emitter.emit('settled', { action, error: new AppError(reason, error.message, details, { cause: error }) })
  }

  function sendImmediately() {
    repository
      .replaceActions((state) => [...requeueNetworkFailures(state), ...skipRetryDelays(state)])
      .catch(reportError)
  }

  function sendOnReconnect(selectIsOffline) {
    let wasOffline = false
    return watchStore(store, selectIsOffline, (isOffline) => {
      if (wasOffline && !isOffline) sendImmediately()
      wasOffline = isOffline
    })
  }

  async function enqueueAction({ kind, eventId, itemId, payload, baseVersion }) {
    const action = await repository.addAction({ kind, eventId, itemId, payload, baseVersion })
    await repository.replaceActions((state) => requeuePredecessors(state, action))
    return action
  }

  async function markAllNotificationsRead() {
    const state = store.getState()
    const notifications = [...selectStoredNotifications(state), ...selectStoredUnreadNotifications(state)]
    // A server time, so that the phone's clock cannot include a notification that the user has not seen.
    const latestCreatedAt = Math.max(0, ...notifications.map(({ createdAt }) => createdAt))
    return enqueueAction({ kind: 'markAllNotificationsRead', payload: { latestCreatedAt } })
  }

  const queue = {
    enqueueAction,
    retryAction: (actionId) => repository.replaceActions((state) => requeueFailedAction(state, actionId)),
    discardAction: async (actionId) => discardFiles(await repository.removeAction(actionId)),
    addConflictPhotoToFiles: (actionId) =>
      repository.replaceActions((state) => convertCompletionToFile(state, actionId)),
    /** Calls `listener({ action, error })` when an action is confirmed (`error` is null) or becomes failed. */
    onActionSettled(listener) {
      emitter.on('settled', listener)
      return () => emitter.off('settled', listener)
    },

    markNotificationRead: (notificationId) =>
      enqueueAction({ kind: 'markNotificationRead', payload: { notificationId } }),
    markAllNotificationsRead,
    setNotificationPreference: (key, isEnabled) =>
      enqueueAction({ kind: 'setNotificationPreference', payload: { key, isEnabled } }),
    clearMustChangePassword: () => enqueueAction({ kind: 'clearMustChangePassword' }),
  }

  return {
    queue,
    /** A launch counts as a foreground for failed actions, but retry delays that are still running continue. */
    async loadQueue() {
      await repository.loadActions()
      await repository.replaceActions(requeueNetworkFailures)
    },
    /** Returns the stop function. */
    startSending() {
      return combineStops(
        startScheduler(context, { onReply: confirmAction, onError: recordFailedAttempt }),
        sendOnReconnect((state) => !selectIsOnline(state)),
        // Behind a captive portal the phone reports a network throughout, and only the listeners notice the reconnect.
        sendOnReconnect((state) => selectAccountConnection(state) === 'offline'),
        services.appState.subscribe((isActive) => isActive && sendImmediately()),
        watchCreatedRecords(context, confirmAction),
        watchConfirmedActions(context),
      )
    },
  }
}
