// Hands each change over from its action to the stored record, without a moment in which neither shows it.
import {
  filterByCollection,
  getTarget,
  groupByItemId,
  isConfirmed,
  isCreation,
  isEventAction,
  isIncludedIn,
} from '../../store/queuedActions.js'
import { getStableArray } from '../../store/queueSelectors.js'
import { confirmedActionsRemoved, selectConfirmedActions, selectQueuedActions } from '../../store/queueSlice.js'
import { selectAccountConnection, selectStoredItem, selectStoredRecords } from '../../store/storedSelectors.js'
import { reportUnexpectedError } from '../reads/readMonitor.js'
import { combineStops, watchStore } from '../reads/watchStore.js'

const SNAPSHOT_TIMEOUT_MS = 3000

function selectStoredTarget(state, action) {
  const { collection, id } = getTarget(action)
  if (collection === 'items') return selectStoredItem(state, action.eventId, id)
  return selectStoredRecords(state, action.itemId, collection).find((record) => record.id === id)
}

function selectStoredCreations(state) {
  const actions = [...selectConfirmedActions(state), ...selectQueuedActions(state)]
  return getStableArray(...actions.filter((action) => isCreation(action) && selectStoredTarget(state, action)))
}

/**
 * A stored record with an id that this phone generated confirms its creation, even without a reply. The action leaves
 * at once, because it would restore the record if a teammate deleted it.
 */
export function watchCreatedRecords({ store, reportError }, confirmAction) {
  async function removeCreation(action) {
    if (!isConfirmed(action)) await confirmAction(action, {})
    store.dispatch(confirmedActionsRemoved([action.id]))
  }

  const handledActionIds = new Set()
  return watchStore(store, selectStoredCreations, (actions) => {
    for (const action of actions) {
      if (handledActionIds.has(action.id)) continue
      handledActionIds.add(action.id)
      removeCreation(action).catch(reportError)
    }
  })
}

/** A card's counts span all of its checklist actions, so the confirmed ones stay while another is pending. */
function isNeededForCounts(state, action) {
  if (getTarget(action).collection !== 'checklist') return false
  const checklistActions = filterByCollection(selectQueuedActions(state), 'checklist')
  return checklistActions.some(({ itemId, failure }) => itemId === action.itemId && !failure)
}

/**
 * Removes confirmed actions once stored data includes them. If no listener delivers a record within
 * SNAPSHOT_TIMEOUT_MS, because its screen is closed or it was deleted, one read of the server does.
 */
export function watchConfirmedActions({ services, store, stopSignal, refreshItem }) {
  let timer = null

  async function removeItemActions(actions) {
    const state = store.getState()
    const missingActions = actions.filter(
      (action) => isEventAction(action) && !isIncludedIn(selectStoredTarget(state, action), action),
    )
    if (missingActions.length > 0) {
      const [{ eventId, itemId }] = missingActions
      const sections = new Set(missingActions.map((action) => getTarget(action).collection))
      sections.delete('items')
      await refreshItem(eventId, itemId, [...sections])
    }
    store.dispatch(confirmedActionsRemoved(actions.map(({ id }) => id)))
  }

  // Concurrent reads share one load of the board. After a failed read, the actions stay for the next run.
  async function removeActions(confirmedActions) {
    const state = store.getState()
    if (selectAccountConnection(state) !== 'live') return

    const actionsByItemId = groupByItemId(confirmedActions.filter((action) => !isNeededForCounts(state, action)))
    const removals = [...actionsByItemId.values()].map(removeItemActions)
    await Promise.all(removals.map((removal) => removal.catch((error) => reportUnexpectedError(services, error))))
  }

  function scheduleRemoval() {
    const confirmedActions = selectConfirmedActions(store.getState())
    if (timer !== null || confirmedActions.length === 0 || stopSignal.aborted) return
    timer = setTimeout(async () => {
      await removeActions(confirmedActions)
      timer = null
      scheduleRemoval()
    }, SNAPSHOT_TIMEOUT_MS)
  }

  return combineStops(watchStore(store, selectConfirmedActions, scheduleRemoval), () => clearTimeout(timer))
}
