// Orders the tags or assignees of a board by how many items have them.

/** Returns the distinct values in the array `field` of `items`, the most frequent first. */
export function rankByUsage(items, field) {
  const countsByValue = new Map()
  for (const item of items) {
    for (const value of item[field]) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1)
  }
  return [...countsByValue.keys()].sort((first, second) => countsByValue.get(second) - countsByValue.get(first))
}
