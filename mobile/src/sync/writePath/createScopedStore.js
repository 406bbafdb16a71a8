// The store as one session's write path sees it, so that work that outlives the session never touches the next user's.

/** Once `stopSignal` is aborted, `getState` returns the session's last state and `dispatch` does nothing. */
export function createScopedStore(store, stopSignal) {
  let finalState
  stopSignal.addEventListener('abort', () => {
    finalState = store.getState()
  })

  return {
    getState: () => finalState ?? store.getState(),

    dispatch(action) {
      if (!stopSignal.aborted) store.dispatch(action)
    },

    subscribe: store.subscribe,
  }
}
