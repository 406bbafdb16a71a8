// Deletes saved data and downloads that were deleted on the server or that the user may no longer read.
import { weakMapMemoize } from '@reduxjs/toolkit'
import {
  selectCurrentMember,
  selectHasAllItems,
  selectItemSource,
  selectRecords,
  selectResult,
  selectStoredItem,
  selectStoredItems,
} from '../../store/storedSelectors.js'
import { BOARD_CACHE_NAMES } from '../cache/boardCache.js'

const WHOLE_EVENT_NAMES = [...BOARD_CACHE_NAMES, 'progress']

/** Compares with the store instead of reacting to one change, so the next call completes an interrupted deletion. */
export function removeUnreadableData({ store, userId, cache, fileDownloads }) {
  const state = store.getState()
  if (!selectResult(state, 'memberships', userId)) return

  // The user's own items can be ahead of a board that is still connecting.
  const getItemIds = weakMapMemoize((eventId) => {
    const items = [...selectStoredItems(state, eventId), ...selectRecords(state, 'assignedItems', eventId)]
    return new Set(items.map((item) => item.id))
  })

  function isUnreadable({ name, eventId, itemId }) {
    if (!eventId) return false
    if (!selectCurrentMember(state, eventId)) return true
    if (itemId) return selectHasAllItems(state, eventId) && !getItemIds(eventId).has(itemId)
    return WHOLE_EVENT_NAMES.includes(name) && selectItemSource(state, eventId) !== 'board'
  }

  cache.removeWhere(isUnreadable)
  fileDownloads.removeWhere(isUnreadable)
}

/** Deletes the item's downloads that are not among `files`, its current file records. */
export function removeDeletedFiles({ store, fileDownloads }, { eventId, itemId }, files) {
  const currentKeys = new Set(files.flatMap((file) => [file.storageKey, file.thumbnailKey]))
  currentKeys.add(selectStoredItem(store.getState(), eventId, itemId)?.completionThumbnailKey)
  fileDownloads.removeWhere((download) => download.itemId === itemId && !currentKeys.has(download.storageKey))
}
