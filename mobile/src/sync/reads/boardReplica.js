// The phone's copy of every item of an event: it changes the store and the cache together.
import { boardChanged, boardRemoved, boardReplaced } from '../../store/boardsSlice.js'
import { mergeItems } from '../../store/itemOrder.js'
import { createBoardCache } from '../cache/boardCache.js'
import { normalizeItem } from './normalizeRecords.js'
import { removeUnreadableData } from './removeUnreadableData.js'

export function createBoardReplica(context, eventId) {
  const { store } = context
  const boardCache = createBoardCache(context, eventId)
  let lastSyncAt = null

  const getBoard = () => store.getState().boards[eventId]

  /** Each new subscription delivers its tombstones again, after their items are gone. */
  function findStoredIds(tombstones) {
    if (tombstones.length === 0) return []
    const storedIds = new Set(getBoard().items.map(({ id }) => id))
    return tombstones.map(({ id }) => id).filter((id) => storedIds.has(id))
  }

  return {
    /** Returns the server time up to which the copy has every change, or null before the first fetch has finished. */
    getLastSyncAt: () => lastSyncAt,

    async restore(signal) {
      const board = await boardCache.load()
      if (!board || signal.aborted) return
      lastSyncAt = board.lastSyncAt
      store.dispatch(boardReplaced({ eventId, items: board.items, isComplete: true }))
    },

    addFirstFetchPage(records) {
      const items = mergeItems(getBoard()?.items ?? [], records.map(normalizeItem))
      store.dispatch(boardReplaced({ eventId, items, isComplete: false }))
    },

    finishFirstFetch(syncedAt) {
      lastSyncAt = syncedAt
      const { items } = getBoard()
      boardCache.saveSnapshot({ items, lastSyncAt })
      store.dispatch(boardReplaced({ eventId, items, isComplete: true }))
      removeUnreadableData(context)
    },

    applyChanges({ records = [], tombstones = [], syncedAt = lastSyncAt }) {
      const changes = { changedItems: records.map(normalizeItem), removedIds: findStoredIds(tombstones) }
      const hasChanges = changes.changedItems.length + changes.removedIds.length > 0
      if (!hasChanges && syncedAt === lastSyncAt) return

      lastSyncAt = syncedAt
      if (hasChanges) store.dispatch(boardChanged({ eventId, ...changes }))
      boardCache.saveChanges({ items: getBoard().items, lastSyncAt }, changes)
      if (tombstones.length > 0) removeUnreadableData(context)
    },

    unload() {
      store.dispatch(boardRemoved({ eventId }))
    },
  }
}
