// Keeps items in card order: start time with none last, then title.
const titleCollator = new Intl.Collator('en', { numeric: true })

export function compareItems(left, right) {
  const leftStartMs = left.startsAt ?? Infinity
  const rightStartMs = right.startsAt ?? Infinity
  if (leftStartMs !== rightStartMs) return leftStartMs < rightStartMs ? -1 : 1
  return titleCollator.compare(left.title, right.title) || (left.id < right.id ? -1 : 1)
}

function findInsertionIndex(items, item) {
  let lowIndex = 0
  let highIndex = items.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (compareItems(items[middleIndex], item) < 0) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex
}

/**
 * Returns a copy of `items`, which is in card order, with `changedItems` added or replaced and without `removedIds`.
 * Removal wins over a change. The other items keep their identity and are not sorted again.
 */
export function mergeItems(items, changedItems, removedIds = []) {
  const removedIdSet = new Set(removedIds)
  const outdatedIds = new Set([...removedIdSet, ...changedItems.map((item) => item.id)])
  const mergedItems = items.filter((item) => !outdatedIds.has(item.id))

  for (const item of changedItems) {
    if (!removedIdSet.has(item.id)) mergedItems.splice(findInsertionIndex(mergedItems, item), 0, item)
  }
  return mergedItems
}
