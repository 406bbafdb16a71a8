// The app without its screens: the store, sign-in and sign-out, and the current session.
import pLimit from 'p-limit'
import { networkChanged } from '../store/connectionSlice.js'
import { createStore } from '../store/createStore.js'
import { sessionEnded, sessionLoading, sessionStarted } from '../store/sessionSlice.js'
import { clearCache } from './cache/openCache.js'
import { DOWNLOADS_DIRECTORY } from './downloads/downloadPaths.js'
import { openSession } from './openSession.js'
import { invalidateTokenWhileSignedOut } from './pushRegistration.js'
import { reportUnexpectedError } from './reads/readMonitor.js'
import { combineStops } from './reads/watchStore.js'

// Firebase can take two minutes to restore its user on a hanging network, so start-up uses this id instead.
export const USER_ID_KEY = 'session:userId'
const INSTALLATION_ID_KEY = 'installationId'

export function createClient(services) {
  const { auth, keyValueStorage, network } = services
  const store = createStore()
  // Sign-in waits until the previous sign-out has finished deleting.
  const runTransition = pLimit(1)
  const reportError = (error) => reportUnexpectedError(services, error)
  let installationId = null
  let session = null
  let sessionController = null
  let stopSubscriptions = null
  let isStopped = false

  async function loadInstallationId() {
    const storedId = await keyValueStorage.getItem(INSTALLATION_ID_KEY)
    if (storedId) return storedId
    const newId = services.createId()
    await keyValueStorage.setItem(INSTALLATION_ID_KEY, newId).catch(reportError)
    return newId
  }

  function closeSession({ hasExpired }) {
    sessionController?.abort()
    session = null
    store.dispatch(sessionEnded({ hasExpired }))
  }

  async function beginSession(userId) {
    if (isStopped) return
    sessionController?.abort()
    sessionController = new AbortController()
    const { signal } = sessionController
    store.dispatch(sessionLoading({ userId }))
    try {
      installationId ??= await loadInstallationId()
      session = await openSession({ services, store, userId, installationId, signal })
    } catch (error) {
      if (signal.aborted) return
      closeSession({ hasExpired: false })
      throw error
    }
    if (signal.aborted) return

    const unsubscribe = auth.onUserChange((authUserId) => {
      if (authUserId !== userId) endSession({ hasExpired: true })
    })
    signal.addEventListener('abort', unsubscribe)
    store.dispatch(sessionStarted({ userId }))
  }

  /** Each step runs even if another fails, as some do offline. The queue and drafts stay. */
  async function runCleanupSteps(steps) {
    for (const runStep of steps) {
      if (!isStopped) await runStep().catch(reportError)
    }
  }

  function removeSavedData() {
    return runCleanupSteps([
      () => keyValueStorage.removeItem(USER_ID_KEY),
      () => clearCache(keyValueStorage),
      () => services.fileStorage.remove(DOWNLOADS_DIRECTORY),
    ])
  }

  /** Not awaited: the SDK holds it back while it restores its user, and runs it before any later sign-in. */
  function discardTokens() {
    if (!isStopped) auth.signOut().catch(reportError)
  }

  async function endSession({ hasExpired }) {
    if (!session) return
    const { userId } = session
    closeSession({ hasExpired })
    await runTransition(async () => {
      await runCleanupSteps([removeSavedData, () => services.push.unregister({ userId, installationId })])
      discardTokens()
    })
  }

  async function restoreSession() {
    const userId = await keyValueStorage.getItem(USER_ID_KEY).catch(reportError)
    if (userId) return beginSession(userId)

    // Completes a sign-out that was interrupted.
    closeSession({ hasExpired: false })
    discardTokens()
    return removeSavedData()
  }

  return {
    store,
    getSession: () => session,

    async start() {
      if (stopSubscriptions) return
      isStopped = false
      const setNetworkState = (networkState) => store.dispatch(networkChanged(networkState))
      stopSubscriptions = combineStops(
        network.subscribe(setNetworkState),
        invalidateTokenWhileSignedOut({ services, store }),
      )
      await runTransition(async () => {
        await network.getState().then(setNetworkState, reportError)
        await restoreSession()
      })
    },

    /** Stops all work and keeps everything that is stored, as if the process had been killed. */
    stop() {
      isStopped = true
      stopSubscriptions?.()
      stopSubscriptions = null
      sessionController?.abort()
    },

    signIn(email, password) {
      return runTransition(async () => {
        if (session) return
        const userId = await auth.signIn(email, password)
        if (!isStopped) await keyValueStorage.setItem(USER_ID_KEY, userId).catch(reportError)
        await beginSession(userId)
      })
    },

    signOut: () => endSession({ hasExpired: false }),

    async changePassword(passwords) {
      const { queue } = session
      await auth.changePassword(passwords)
      await queue.clearMustChangePassword()
    },
  }
}
