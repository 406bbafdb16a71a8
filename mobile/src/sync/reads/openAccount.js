// Opens the reads that last for the whole session: the profile, notifications, and what Event List shows.
import { getEventPhase } from '@rigday/domain'
import { selectEvent, selectItemSource, selectMemberships, selectResult } from '../../store/storedSelectors.js'
import { startPrefetch } from '../downloads/startPrefetch.js'
import { openResult } from './liveResults.js'
import { removeUnreadableData } from './removeUnreadableData.js'
import { trackEventProgress } from './trackEventProgress.js'
import { combineStops, runWhile, watchStore } from './watchStore.js'

const ACCOUNT_RESULT_NAMES = ['profile', 'memberships', 'notifications', 'unreadNotifications']

function openEventSummary(context, eventId) {
  const { store, services } = context

  function selectPhase(state) {
    const event = selectEvent(state, eventId)
    return event && getEventPhase(event, services.clock.getNowMs())
  }

  const selectIsNotPast = (state) => ['ongoing', 'upcoming'].includes(selectPhase(state))
  const selectIsVendor = (state) => selectItemSource(state, eventId) === 'assignedItems'
  const selectNeedsCounts = (state) => selectPhase(state) === 'ongoing' && !selectIsVendor(state)
  const selectVendorItems = (state) => selectIsVendor(state) && selectResult(state, 'assignedItems', eventId)

  return combineStops(
    openResult(context, { name: 'event', eventId }),
    runWhile(store, selectIsNotPast, () => openResult(context, { name: 'assignedItems', eventId })),
    runWhile(store, selectNeedsCounts, () => trackEventProgress(context, eventId)),
    watchStore(store, selectVendorItems, (result) => result && removeUnreadableData(context)),
    startPrefetch(context, eventId),
  )
}

function followMemberships(context) {
  const stopsByEventId = new Map()

  function applyMemberships(memberships) {
    const eventIds = memberships.map((membership) => membership.eventId)
    for (const [eventId, stop] of stopsByEventId) {
      if (eventIds.includes(eventId)) continue
      stopsByEventId.delete(eventId)
      stop()
    }
    for (const eventId of eventIds) {
      if (!stopsByEventId.has(eventId)) stopsByEventId.set(eventId, openEventSummary(context, eventId))
    }
    removeUnreadableData(context)
  }

  const stopWatching = watchStore(context.store, selectMemberships, applyMemberships)
  return () => combineStops(stopWatching, ...stopsByEventId.values())()
}

/** Returns the close function. */
export function openAccount(context) {
  return combineStops(followMemberships(context), ...ACCOUNT_RESULT_NAMES.map((name) => openResult(context, { name })))
}
