// Schedules a local notification while the app is in the background with unsent changes.
import pLimit from 'p-limit'
import { selectUnsentActions } from '../../store/queueSelectors.js'
import { combineStops, watchStore } from '../reads/watchStore.js'

const REMINDER = {
  title: 'Your changes have not been sent',
  body: 'They are saved on this phone. Open Rigday where you have signal so your team can see them.',
  delaySeconds: 120,
}

const selectHasUnsentActions = (state) => selectUnsentActions(state).length > 0

/** Returns the stop function, which leaves a scheduled reminder in place. */
export function watchUnsentReminder({ services: { appState, push }, store, userId, reportError }) {
  const runSerially = pLimit(1)
  const scheduleReminder = () => push.scheduleReminder({ ...REMINDER, data: { type: 'unsent_changes', userId } })
  const cancelReminder = () => push.cancelReminder()
  let isActive = true
  let isScheduled = false

  function updateReminder() {
    const isNeeded = !isActive && selectHasUnsentActions(store.getState())
    if (isNeeded === isScheduled) return
    isScheduled = isNeeded
    runSerially(isNeeded ? scheduleReminder : cancelReminder).catch(reportError)
  }

  function setActive(nextIsActive) {
    isActive = nextIsActive
    updateReminder()
  }

  // A reminder of the previous launch may still be scheduled.
  runSerially(cancelReminder).catch(reportError)
  return combineStops(watchStore(store, selectHasUnsentActions, updateReminder), appState.subscribe(setActive))
}
