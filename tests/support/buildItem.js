// Builds items in memory for tests of the board's logic.

/** Returns a To do item with no time, location, assignee or tag, overridden by `fields`. Its id is its title. */
export function buildItem({ title = 'Item', ...fields } = {}) {
  return {
    id: title,
    title,
    itemNumber: null,
    description: null,
    status: 'todo',
    locationId: null,
    startsAt: null,
    endsAt: null,
    assigneeIds: [],
    tags: [],
    needsAttention: false,
    completedAt: null,
    ...fields,
  }
}

export function getTitles(items) {
  return items.map((item) => item.title)
}
