// Schedules a local notification while the app is in the background with unsent changes.
import pLimit from 'p-limit'
import { selectUnsentActions } from '../../store/queueSelectors.js'

const REMINDER = {
  title: 'Your changes have not been sent',
  body: 'They are saved on this phone. Open Rigday where you have signal so your team can see them.',
  delaySeconds: 120,
}

const selectHasUnsentActions = (state) => selectUnsentActions(state).length > 0

export function watchUnsentReminder({ services: { appState, push }, store, userId, stopSignal, reportError }) {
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

  // A reminder of the previous launch may still be scheduled.
  runSerially(cancelReminder).catch(reportError)
  store.watch(selectHasUnsentActions, updateReminder)
  const unsubscribe = appState.subscribe((nextIsActive) => {
    isActive = nextIsActive
    updateReminder()
  })
  stopSignal.addEventListener('abort', unsubscribe)
}
