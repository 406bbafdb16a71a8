// The current time, for text that changes as time passes.
import { useCallback, useSyncExternalStore } from 'react'
import { millisecondsInMinute } from 'date-fns/constants'
import { useServices } from '../context/ServicesContext.js'

/** Returns the start of the current minute in epoch milliseconds. Re-renders each minute and on foreground. */
export function useNow() {
  const { appState, clock } = useServices()

  const subscribe = useCallback(
    (onChange) => {
      let timerId
      function notifyAndReschedule() {
        clearTimeout(timerId)
        timerId = setTimeout(notifyAndReschedule, millisecondsInMinute - (clock.getNowMs() % millisecondsInMinute))
        onChange()
      }
      notifyAndReschedule()
      const unsubscribeFromAppState = appState.subscribe(notifyAndReschedule)
      return () => {
        clearTimeout(timerId)
        unsubscribeFromAppState()
      }
    },
    [appState, clock],
  )

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNowMs() / millisecondsInMinute) * millisecondsInMinute,
  )
}
