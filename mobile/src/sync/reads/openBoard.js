// Opens the reads behind a board, and follows the user's membership and role.
import { selectCurrentMember, selectItemSource } from '../../store/storedSelectors.js'
import { openResult } from './liveResults.js'
import { startBoardSync } from './syncBoard.js'
import { combineStops, runWhile, watchStore } from './watchStore.js'

function runWhileMember({ store }, eventId, startEffect) {
  return runWhile(store, (state) => selectCurrentMember(state, eventId), startEffect)
}

/** Keeps the items that the user can read in the store. Returns the close function. */
export function openItems(context, eventId) {
  function openItemSource(name) {
    if (name === 'assignedItems') return openResult(context, { name, eventId })
    return context.resources.acquire(`board/${eventId}`, () => startBoardSync(context, eventId))
  }

  return runWhileMember(context, eventId, () =>
    watchStore(context.store, (state) => selectItemSource(state, eventId), openItemSource),
  )
}

/** Keeps the event's locations, members and items in the store. Returns the close function. */
export function openBoard(context, eventId) {
  function openLocationsAndMembers() {
    context.cache.markEventOpened(eventId)
    return combineStops(...['locations', 'members'].map((name) => openResult(context, { name, eventId })))
  }

  return combineStops(runWhileMember(context, eventId, openLocationsAndMembers), openItems(context, eventId))
}
