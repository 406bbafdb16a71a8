// Chooses which cache entries to delete when the cache is full.

// Event List needs these for every event, however long ago it was opened.
const EVENT_LIST_NAMES = ['event', 'assignedItems', 'progress']

const isEvictable = ({ address }) => address.eventId !== undefined && !EVENT_LIST_NAMES.includes(address.name)

/**
 * Returns entries that hold at least `excessBytes`: the least recently opened event first, and within an event, item
 * details before the board and older writes first. `openedEventIds` ends with the most recently opened event.
 */
export function chooseEvictions(entries, { excessBytes, openedEventIds }) {
  const getEventRank = ({ address }) => openedEventIds.indexOf(address.eventId)
  const getKindRank = ({ address }) => (address.itemId ? 0 : 1)
  const candidates = entries
    .filter(isEvictable)
    .sort(
      (left, right) =>
        getEventRank(left) - getEventRank(right) ||
        getKindRank(left) - getKindRank(right) ||
        left.writeNumber - right.writeNumber,
    )

  const evictions = []
  let freedBytes = 0
  for (const entry of candidates) {
    if (freedBytes >= excessBytes) break
    evictions.push(entry)
    freedBytes += entry.sizeBytes
  }
  return evictions
}
