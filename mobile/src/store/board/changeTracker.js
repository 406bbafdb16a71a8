// Remembers which items a teammate has just changed.
const RECENT_CHANGE_MS = 2000

/** Compares `updatedAt` only with other server times, so the result does not depend on the phone's clock being right. */
export function createChangeTracker({ userId, clock }) {
  const receivedAtByItemId = new Map()
  let newestUpdatedAt = null

  /** The first call sets the baseline. Later calls record the items that someone else has written since. */
  function recordItems(storedItems) {
    const baselineUpdatedAt = newestUpdatedAt ?? Infinity
    newestUpdatedAt ??= 0
    for (const { id, updatedAt, updatedBy } of storedItems) {
      if (updatedAt > newestUpdatedAt) newestUpdatedAt = updatedAt
      if (updatedAt > baselineUpdatedAt && updatedBy !== userId) receivedAtByItemId.set(id, clock.getNowMs())
    }
  }

  function isRecentlyChanged(itemId) {
    return clock.getNowMs() - (receivedAtByItemId.get(itemId) ?? -Infinity) < RECENT_CHANGE_MS
  }

  return { recordItems, isRecentlyChanged }
}
