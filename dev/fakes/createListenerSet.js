// Listeners of one event, with the subscribe signature that every service uses.
export function createListenerSet() {
  const listeners = new Set()

  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },

    /** Returns whether any listener received `value`. */
    emit(value) {
      const currentListeners = [...listeners]
      for (const listener of currentListeners) listener(value)
      return currentListeners.length > 0
    },
  }
}
