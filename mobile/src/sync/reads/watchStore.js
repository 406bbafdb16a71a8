// Runs effects while a selected value holds, as React's useEffect does for a dependency.

/**
 * Calls `startEffect(value)` now and whenever `selectValue(state)` changes. If it returns a function, that is called
 * before the next effect and when the returned stop function is called.
 */
export function watchStore(store, selectValue, startEffect) {
  let current = null
  let isSuspended = false

  function stopEffect() {
    if (typeof current?.stop === 'function') current.stop()
    current = null
  }

  function updateEffect() {
    // Effects dispatch, which calls `updateEffect` again. The loop picks those changes up.
    if (isSuspended) return
    isSuspended = true
    try {
      while (!current || current.value !== selectValue(store.getState())) {
        stopEffect()
        const value = selectValue(store.getState())
        current = { value, stop: startEffect(value) }
      }
    } finally {
      isSuspended = false
    }
  }

  updateEffect()
  const unsubscribe = store.subscribe(updateEffect)
  return () => {
    isSuspended = true
    unsubscribe()
    stopEffect()
  }
}

/** Keeps the effect running only while `selectCondition(state)` is truthy. */
export function runWhile(store, selectCondition, startEffect) {
  return watchStore(
    store,
    (state) => Boolean(selectCondition(state)),
    (isMet) => isMet && startEffect(),
  )
}

/** Returns one function that calls every function of `stops`. */
export function combineStops(...stops) {
  return () => stops.forEach((stop) => stop())
}
