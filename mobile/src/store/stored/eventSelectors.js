// Reads an event's items, locations, members and progress, as the server last reported them.
import { createSelector } from '@reduxjs/toolkit'
import { canReadAllItems } from '@rigday/domain'
import { selectCurrentMember, selectEvent, selectUserId } from './accountSelectors.js'
import {
  selectConnection,
  selectLoadState,
  selectPendingLoadState,
  selectReadStatus,
  selectRecords,
  selectResult,
} from './resultSelectors.js'

const NO_ITEMS = Object.freeze([])
const NO_SETTINGS = Object.freeze({})

/** Returns the name of the read that supplies the event's items: 'assignedItems' for a vendor, otherwise 'board'. */
export function selectItemSource(state, eventId) {
  const member = selectCurrentMember(state, eventId)
  return member && !canReadAllItems(member) ? 'assignedItems' : 'board'
}

function selectLoadedItems(state, eventId) {
  if (!selectCurrentMember(state, eventId)) return undefined
  const assignedItems = selectResult(state, 'assignedItems', eventId)?.records
  if (selectItemSource(state, eventId) === 'assignedItems') return assignedItems
  if (state.boards[eventId]) return state.boards[eventId].items

  // The user's own items are prefetched, so they can stand in for a board that was never saved.
  const isBoardUnavailable = selectPendingLoadState(state, 'board', eventId) === 'unavailable'
  return isBoardUnavailable && assignedItems?.length > 0 ? assignedItems : undefined
}

/** Returns the items that the user can read, in card order. */
export const selectStoredItems = (state, eventId) => selectLoadedItems(state, eventId) ?? NO_ITEMS

export const selectStoredOpenItems = createSelector(
  [(state, eventId) => selectRecords(state, 'assignedItems', eventId)],
  (assignedItems) => assignedItems.filter((item) => item.status !== 'done'),
)

export function selectBoardConnection(state, eventId) {
  return selectConnection(state, selectItemSource(state, eventId), eventId)
}

export function selectBoardLoadState(state, eventId) {
  if (!selectCurrentMember(state, eventId)) {
    // Saved memberships can predate an invitation, so only live ones prove that there is no access.
    const userId = selectUserId(state)
    const isLive = selectReadStatus(state, 'memberships', userId) === 'live'
    return isLive ? 'noAccess' : selectPendingLoadState(state, 'memberships', userId)
  }
  if (!selectEvent(state, eventId)) {
    const isEventDeleted = selectResult(state, 'event', eventId) !== undefined
    return isEventDeleted ? 'noAccess' : selectPendingLoadState(state, 'event', eventId)
  }
  if (!selectLoadedItems(state, eventId)) {
    return selectPendingLoadState(state, selectItemSource(state, eventId), eventId)
  }
  // Offline, saved items are worth showing even without the names of their locations and assignees.
  const loadStates = ['locations', 'members'].map((name) => selectLoadState(state, name, eventId))
  return loadStates.find((loadState) => loadState === 'loading' || loadState === 'error') ?? 'ready'
}

export const selectBoardSettings = (state, eventId) => state.boardSettings[eventId] ?? NO_SETTINGS
export const selectLocations = (state, eventId) => selectRecords(state, 'locations', eventId)
export const selectMembers = (state, eventId) => selectRecords(state, 'members', eventId)

export const selectLocationsById = createSelector([selectLocations], (locations) =>
  Object.fromEntries(locations.map((location) => [location.id, location])),
)

export const selectMembersById = createSelector([selectMembers], (members) =>
  Object.fromEntries(members.map((member) => [member.userId, member])),
)

const selectItemProgress = createSelector([selectStoredItems], (items) => ({
  doneCount: items.filter((item) => item.status === 'done').length,
  totalCount: items.length,
}))

/** Returns whether `selectStoredItems` holds every item that the user can read. */
export function selectHasAllItems(state, eventId) {
  if (selectItemSource(state, eventId) === 'assignedItems') return selectLoadedItems(state, eventId) !== undefined
  return selectCurrentMember(state, eventId) !== undefined && state.boards[eventId]?.isComplete === true
}

/** Returns `{ doneCount, totalCount }` from the items if all are loaded, otherwise the last known counts or null. */
export function selectEventProgress(state, eventId) {
  if (selectHasAllItems(state, eventId)) return selectItemProgress(state, eventId)
  return selectRecords(state, 'progress', eventId)[0] ?? null
}
