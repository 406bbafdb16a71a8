// Whether the phone has a network connection. A connection does not imply that the server is reachable.
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network'
import { appState } from './appState.js'

/**
 * Reads only `type`. On Android, `isConnected` is false for an unlisted transport, and `isInternetReachable` is false
 * on a network that blocks the system's own probe.
 */
function toNetworkState({ type }) {
  return { isOnline: type !== NetworkStateType.NONE, isWifi: type === NetworkStateType.WIFI }
}

export const network = {
  getState: async () => toNetworkState(await getNetworkStateAsync()),

  subscribe(listener) {
    let previousState = null

    /** Skips repeated states: Android emits an event for every change in signal strength. */
    function reportChange(nativeState) {
      const state = toNetworkState(nativeState)
      if (state.isOnline === previousState?.isOnline && state.isWifi === previousState?.isWifi) return
      previousState = state
      listener(state)
    }

    const subscription = addNetworkStateListener(reportChange)
    // Android reports no network to an app that it restricts in the background, and no event when it stops doing so.
    const unsubscribeFromAppState = appState.subscribe(async (isActive) => {
      if (isActive) reportChange(await getNetworkStateAsync())
    })
    return () => {
      subscription.remove()
      unsubscribeFromAppState()
    }
  },
}
