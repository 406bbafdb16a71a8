// Opens the reads behind an item's sections, for as long as the user can read the item.
import { selectItem } from '../../store/optimisticSelectors.js'
import { resultReceived, resultRemoved } from '../../store/resultsSlice.js'
import { selectReadStatus, selectRecords, selectStoredItem } from '../../store/storedSelectors.js'
import { openResult } from './liveResults.js'
import { openBoard } from './openBoard.js'
import { removeDeletedFiles } from './removeUnreadableData.js'
import { ITEM_SECTIONS } from './resultDefinitions.js'
import { combineStops, runWhile, watchStore } from './watchStore.js'

/** Returns the close function. The rules deny the sections of an item that is not on the server. */
export function openSections(context, { eventId, itemId }, sections) {
  return runWhile(
    context.store,
    (state) => selectStoredItem(state, eventId, itemId),
    () => combineStops(...sections.map((name) => openResult(context, { name, eventId, itemId }))),
  )
}

/** An unsent quick item has nothing to read, so its sections are ready and empty until a read takes them over. */
function showEmptySectionsWhileUnsent({ store }, { eventId, itemId }) {
  function removeEmptySections() {
    if (selectStoredItem(store.getState(), eventId, itemId)) return
    for (const name of ITEM_SECTIONS) store.dispatch(resultRemoved({ name, id: itemId }))
  }

  function addEmptySections() {
    for (const name of ITEM_SECTIONS) store.dispatch(resultReceived({ name, id: itemId, records: [] }))
    return removeEmptySections
  }

  const selectIsUnsent = (state) => !selectStoredItem(state, eventId, itemId) && selectItem(state, eventId, itemId)
  return runWhile(store, selectIsUnsent, addEmptySections)
}

function watchDeletedFiles(context, { eventId, itemId }) {
  const selectLiveFiles = (state) =>
    selectReadStatus(state, 'files', itemId) === 'live' ? selectRecords(state, 'files', itemId) : null

  return watchStore(context.store, selectLiveFiles, (files) => {
    if (files) removeDeletedFiles(context, { eventId, itemId }, files)
  })
}

/** Keeps the item, its board and all its sections in the store. Returns the close function. */
export function openItem(context, ids) {
  return combineStops(
    openBoard(context, ids.eventId),
    openSections(context, ids, ITEM_SECTIONS),
    showEmptySectionsWhileUnsent(context, ids),
    watchDeletedFiles(context, ids),
  )
}
