// The network service for the browser preview. A computer with no network at all still reaches its own backend.
import { network } from '@rigday/mobile/src/services/network.js'
import { PORTS } from '../../config.js'

const POLL_INTERVAL_MS = 2000

function isBackendReachable() {
  return fetch(`http://${window.location.hostname}:${PORTS.auth}`, { cache: 'no-store' }).then(
    () => true,
    () => false,
  )
}

async function getState() {
  const isOnline = navigator.onLine || (await isBackendReachable())
  // The local backend costs no mobile data, so it counts as Wi-Fi and files are prefetched.
  return { isOnline, isWifi: isOnline }
}

export const browserNetwork = {
  getState,

  /** Also polls, because the browser fires no event for its offline switch when it has no network anyway. */
  subscribe(listener) {
    let wasOnline = null

    async function reportChange() {
      const state = await getState()
      if (state.isOnline === wasOnline) return
      wasOnline = state.isOnline
      listener(state)
    }

    const timer = setInterval(reportChange, POLL_INTERVAL_MS)
    const unsubscribe = network.subscribe(reportChange)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  },
}
