// The store as one session's write path sees it, so that work that outlives the session never touches the next user's.

/** Once `stopSignal` is aborted, `getState` returns the last state, `dispatch` does nothing and no listener runs. */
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

    /** Calls `listener(value)` whenever the result of `selectValue` changes. */
    watch(selectValue, listener) {
      let value = selectValue(store.getState())
      const unsubscribe = store.subscribe(() => {
        const previousValue = value
        value = selectValue(store.getState())
        if (value !== previousValue && !stopSignal.aborted) listener(value)
      })
      stopSignal.addEventListener('abort', unsubscribe)
    },
  }
}
