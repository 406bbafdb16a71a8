// Reports the status of one read to the store, and restarts the read after a failure.
import { readClosed, readStatusChanged } from '../../store/readStatusesSlice.js'
import { flushSubscriptions } from './flushSubscriptions.js'

// The SDK reports no error for a lost or hanging connection, so silence for this long counts as offline.
const OFFLINE_AFTER_MS = 5000
const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000
const EXPECTED_REASONS = ['network', 'cancelled', 'no_access', 'not_found', 'unauthenticated', 'session_expired']

/** Reports `error` unless lost connectivity or lost access explains it. */
export function reportUnexpectedError(services, error) {
  if (!EXPECTED_REASONS.includes(error.reason)) services.reportError(error)
}

export function createReadMonitor(context, { name, id }, restartRead) {
  const { store, services, emitter } = context
  const reportError = (error) => reportUnexpectedError(services, error)
  let status = null
  let offlineTimer = null
  let retryTimer = null
  let failureCount = 0

  const hasFailed = () => status === 'offline' || status === 'error'

  function setStatus(nextStatus) {
    clearTimeout(offlineTimer)
    offlineTimer = null
    if (nextStatus === 'live') failureCount = 0
    if (nextStatus === status) return
    status = nextStatus
    store.dispatch(readStatusChanged({ name, id, status }))
  }

  function cancelRetry() {
    clearTimeout(retryTimer)
    retryTimer = null
  }

  function restart() {
    cancelRetry()
    restartRead()
  }

  /** A read that has failed keeps its status during automatic retries, so the indicator does not flicker. */
  function markWaiting() {
    if (hasFailed() || offlineTimer !== null) return
    setStatus('connecting')
    offlineTimer = setTimeout(() => setStatus('offline'), OFFLINE_AFTER_MS)
  }

  function retryNow() {
    if (!hasFailed()) return
    setStatus('connecting')
    // Without a retry timer the subscription is only silent, and it resumes by itself.
    if (retryTimer === null) markWaiting()
    else restart()
  }

  emitter.on('retry', retryNow)
  setStatus('restoring')

  return {
    setStatus,
    restart,
    markWaiting,

    markFailed(error) {
      reportError(error)
      // A denial can arrive without the snapshot of the membership or assignment that explains it.
      if (error.reason === 'no_access') flushSubscriptions(context).catch(reportError)
      cancelRetry()
      retryTimer = setTimeout(restart, Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS))
      failureCount += 1
      setStatus(error.reason === 'network' ? 'offline' : 'error')
    },

    stop() {
      emitter.off('retry', retryNow)
      clearTimeout(offlineTimer)
      cancelRetry()
      store.dispatch(readClosed({ name, id }))
    },
  }
}
