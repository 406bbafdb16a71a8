// In-memory network, app state and clock.
import { createListenerSet } from './createListenerSet.js'

export function createMemoryNetwork() {
  const listeners = createListenerSet()
  let state = { isOnline: true, isWifi: true }

  return {
    getState: async () => state,
    subscribe: listeners.subscribe,
    setState(changes) {
      state = { ...state, ...changes }
      listeners.emit(state)
    },
  }
}

export function createMemoryAppState() {
  const listeners = createListenerSet()

  return {
    subscribe: listeners.subscribe,
    setActive(isActive) {
      listeners.emit(isActive)
    },
  }
}

export function createMemoryClock() {
  let offsetMs = 0

  return {
    getNowMs: () => Date.now() + offsetMs,
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs
    },
  }
}
