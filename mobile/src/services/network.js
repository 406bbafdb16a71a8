// Whether the phone has a network connection. A connection does not imply that the server is reachable.
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network'

/** Ignores `isInternetReachable`, which is false on an Android network that only blocks the system's own probe. */
function toNetworkState({ isConnected, type }) {
  return { isOnline: isConnected !== false, isWifi: type === NetworkStateType.WIFI }
}

export const network = {
  getState: async () => toNetworkState(await getNetworkStateAsync()),

  /** Skips repeated states: Android emits an event for every change in signal strength. */
  subscribe(listener) {
    let previousState = null
    const subscription = addNetworkStateListener((event) => {
      const state = toNetworkState(event)
      if (state.isOnline === previousState?.isOnline && state.isWifi === previousState?.isWifi) return
      previousState = state
      listener(state)
    })
    return () => subscription.remove()
  },
}
