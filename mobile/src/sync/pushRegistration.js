// Registers the phone for pushes once it has the permission and a connection, and stops them after sign-out.
import { selectAccountConnection, selectIsOnline, selectSessionStatus } from '../store/storedSelectors.js'
import { reportUnexpectedError } from './reads/readMonitor.js'
import { combineStops, runWhile } from './reads/watchStore.js'

export function createPushRegistration({ services, store, userId, signal }, installationId) {
  const { push, appState } = services
  let isRegistered = false

  async function registerDevice() {
    try {
      if (isRegistered || (await push.getPermission()) !== 'granted' || signal.aborted) return
      await push.register({ userId, installationId })
      isRegistered = true
    } catch (error) {
      reportUnexpectedError(services, error)
    }
  }

  return {
    /** Returns the stop function. The user can grant the permission in Settings while the app is in the background. */
    start() {
      return combineStops(
        runWhile(store, (state) => selectAccountConnection(state) === 'live', registerDevice),
        appState.subscribe((isActive) => isActive && registerDevice()),
      )
    },

    /** Asks for the permission and returns the answer, without waiting for the server. */
    async enablePush() {
      const permission = await push.requestPermission()
      registerDevice()
      return permission
    },
  }
}

/**
 * A sign-out without a connection can neither delete the registration nor, on Android, invalidate its token, so the
 * previous user's pushes would continue. This repeats the invalidation at launch and on reconnect. Returns the stop
 * function.
 */
export function invalidateTokenWhileSignedOut({ services, store }) {
  return runWhile(
    store,
    (state) => selectSessionStatus(state) === 'signedOut' && selectIsOnline(state),
    () => services.push.invalidateToken().catch((error) => reportUnexpectedError(services, error)),
  )
}
