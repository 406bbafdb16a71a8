// Reads one item and its sections, as the server last reported them.
import { createSelector } from '@reduxjs/toolkit'
import { selectBoardLoadState, selectItemSource, selectStoredItems } from './eventSelectors.js'
import {
  selectHasMore,
  selectLoadState,
  selectPendingLoadState,
  selectReadStatus,
  selectRecords,
} from './resultSelectors.js'

export const selectStoredItem = createSelector(
  [selectStoredItems, (state, eventId, itemId) => itemId],
  (items, itemId) => items.find((item) => item.id === itemId),
)

export function selectItemLoadState(state, eventId, itemId) {
  if (selectStoredItem(state, eventId, itemId)) return 'ready'
  const boardLoadState = selectBoardLoadState(state, eventId)
  if (boardLoadState !== 'ready') return boardLoadState

  const itemSource = selectItemSource(state, eventId)
  if (selectReadStatus(state, itemSource, eventId) !== 'live') return selectPendingLoadState(state, itemSource, eventId)
  // A vendor cannot read tombstones, so a deletion looks the same as an unassignment.
  return itemSource === 'board' ? 'deleted' : 'noAccess'
}

export const selectStoredRecords = (state, itemId, section) => selectRecords(state, section, itemId)

export const selectSectionState = createSelector(
  [
    (state, itemId, section) => selectLoadState(state, section, itemId),
    (state, itemId, section) => selectHasMore(state, section, itemId),
  ],
  (loadState, hasMore) => ({ loadState, hasMore }),
)
