// Saves a board as a snapshot plus a short journal of later changes, so that one change does not rewrite every item.
import { mergeItems } from '../../store/itemOrder.js'

export const BOARD_CACHE_NAMES = ['boardSnapshot', 'boardJournal']
const MAX_JOURNAL_LENGTH = 200

/**
 * A board is `{ items, lastSyncAt }`. The cursor `lastSyncAt` is always written in one value with the changes that
 * precede it, so no interruption or failed write can leave a cursor that is ahead of the saved items.
 */
export function createBoardCache({ cache, services }, eventId) {
  const [snapshotAddress, journalAddress] = BOARD_CACHE_NAMES.map((name) => ({ name, eventId }))
  let snapshotId = null
  // The items that changed after the snapshot, by id.
  let journal = new Map()

  async function load() {
    const snapshot = await cache.read(snapshotAddress)
    if (!snapshot) return undefined
    snapshotId = snapshot.snapshotId

    const savedJournal = await cache.read(journalAddress)
    if (savedJournal?.snapshotId !== snapshotId) return { items: snapshot.records, lastSyncAt: snapshot.lastSyncAt }

    journal = new Map(savedJournal.records.map((item) => [item.id, item]))
    return { items: mergeItems(snapshot.records, savedJournal.records), lastSyncAt: savedJournal.lastSyncAt }
  }

  function saveSnapshot({ items, lastSyncAt }) {
    snapshotId = services.createId()
    journal = new Map()
    cache.write(snapshotAddress, { snapshotId, lastSyncAt, records: items })
    return saveJournal(lastSyncAt)
  }

  function saveJournal(lastSyncAt) {
    return cache.write(journalAddress, { snapshotId, lastSyncAt, records: [...journal.values()] })
  }

  /** `board` already includes the changes. A deletion replaces the snapshot, so the item's text leaves the phone. */
  function saveChanges(board, { changedItems, removedIds }) {
    for (const item of changedItems) journal.set(item.id, item)
    const needsSnapshot = removedIds.length > 0 || journal.size > MAX_JOURNAL_LENGTH
    return needsSnapshot ? saveSnapshot(board) : saveJournal(board.lastSyncAt)
  }

  return { load, saveSnapshot, saveChanges }
}
