// Searches, filters and groups a board's items.
import { ITEM_STATUSES } from '@rigday/domain'
import { filterItems, NO_LOCATION } from './filters.js'
import { groupBySchedule } from './schedule.js'
import { searchItems } from './search.js'

function compareByNewestCompletion(firstItem, secondItem) {
  return (secondItem.completedAt ?? 0) - (firstItem.completedAt ?? 0)
}

/** Returns a group for every status, including those without items. */
function groupByStatus(items) {
  return ITEM_STATUSES.map((status) => {
    const statusItems = items.filter((item) => item.status === status)
    if (status === 'done') statusItems.sort(compareByNewestCompletion)
    return { type: 'status', key: `status:${status}`, status, items: statusItems }
  })
}

/** Returns the locations that have items, in the order of `locations`, then the items without a known location. */
function groupByLocation(items, { locations }) {
  const groupsByLocationId = new Map(
    [...locations, NO_LOCATION].map(({ id, name }) => [
      id,
      { type: 'location', key: `location:${id}`, name, doneCount: 0, items: [] },
    ]),
  )
  for (const item of items) {
    const group = groupsByLocationId.get(item.locationId) ?? groupsByLocationId.get(NO_LOCATION.id)
    group.items.push(item)
    if (item.status === 'done') group.doneCount += 1
  }
  return [...groupsByLocationId.values()].filter((group) => group.items.length > 0)
}

const GROUP_FUNCTIONS = { status: groupByStatus, location: groupByLocation, schedule: groupBySchedule }

/** Returns the items that match `query`: `{ searchText, filters, locations, members, timeZone, nowMs }`. */
export function getMatchingItems(items, query) {
  return searchItems(filterItems(items, query.filters, query), query.searchText)
}

/**
 * Returns the matching items as `{ type, key, items }` groups, by `query.grouping`: 'status', 'location' or 'schedule'.
 * `items` are in card order, which every group keeps except Done.
 */
export function getBoardGroups(items, query) {
  return GROUP_FUNCTIONS[query.grouping](getMatchingItems(items, query), query)
}
