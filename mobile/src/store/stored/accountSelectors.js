// Reads the session and the user's profile, memberships, events and notifications.
import { createSelector } from '@reduxjs/toolkit'
import { selectConnection, selectHasMore, selectLoadState, selectRecords } from './resultSelectors.js'

export const selectSessionStatus = (state) => state.session.status
export const selectHasSessionExpired = (state) => state.session.hasExpired
export const selectUserId = (state) => state.session.userId

const selectOwnRecords = (state, name) => selectRecords(state, name, selectUserId(state))
const selectOwnLoadState = (state, name) => selectLoadState(state, name, selectUserId(state))

export const selectAccountConnection = (state) => selectConnection(state, 'memberships', selectUserId(state))
export const selectStoredProfile = (state) => selectOwnRecords(state, 'profile')[0] ?? null
export const selectProfileLoadState = (state) => selectOwnLoadState(state, 'profile')
export const selectMemberships = (state) => selectOwnRecords(state, 'memberships')
export const selectEvent = (state, eventId) => selectRecords(state, 'event', eventId)[0]

export function selectCurrentMember(state, eventId) {
  return selectMemberships(state).find((membership) => membership.eventId === eventId)
}

export const selectEvents = createSelector(
  [selectMemberships, (state) => state.results.event],
  (memberships, resultsByEventId) => memberships.flatMap(({ eventId }) => resultsByEventId?.[eventId]?.records ?? []),
)

export function selectEventsLoadState(state) {
  if (selectEvents(state).length > 0) return 'ready'
  const [membership] = selectMemberships(state)
  return membership ? selectLoadState(state, 'event', membership.eventId) : selectOwnLoadState(state, 'memberships')
}

export const selectStoredNotifications = (state) => selectOwnRecords(state, 'notifications')
export const selectStoredUnreadNotifications = (state) => selectOwnRecords(state, 'unreadNotifications')

export const selectNotificationsState = createSelector(
  [
    (state) => selectOwnLoadState(state, 'notifications'),
    (state) => selectHasMore(state, 'notifications', selectUserId(state)),
  ],
  (loadState, hasMore) => ({ loadState, hasMore }),
)
