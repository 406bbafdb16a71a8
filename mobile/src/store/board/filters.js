// The board's filters. An item must satisfy every field that is set, and any one value of a list.
import { getDayIndex } from '../../utils/eventTime.js'
import { getLatenessMs } from './lateness.js'

// Firestore reserves ids of this form, so no location or user has one.
export const NO_LOCATION = { id: '__no_location__', name: 'No location' }
export const UNASSIGNED_ID = '__unassigned__'

export const LIST_FILTER_FIELDS = ['statuses', 'flags', 'locationIds', 'assigneeIds', 'tags']

/** The day indexes are inclusive days of the event's time zone. */
export const NO_DAY_RANGE = { firstDayIndex: null, lastDayIndex: null }

/** `flags` can hold 'late' and 'needsAttention'. */
export const EMPTY_FILTERS = { statuses: [], flags: [], locationIds: [], assigneeIds: [], tags: [], ...NO_DAY_RANGE }

/** Returns `savedFilters` with every field present, and without the locations and members that left the event. */
export function resolveFilters(savedFilters, { locations, members }) {
  const filters = { ...EMPTY_FILTERS, ...savedFilters }
  const knownLocationIds = new Set([NO_LOCATION.id, ...locations.map((location) => location.id)])
  const knownAssigneeIds = new Set([UNASSIGNED_ID, ...members.map((member) => member.userId)])
  return {
    ...filters,
    locationIds: filters.locationIds.filter((id) => knownLocationIds.has(id)),
    assigneeIds: filters.assigneeIds.filter((id) => knownAssigneeIds.has(id)),
  }
}

export function hasDayRange(filters) {
  return filters.firstDayIndex !== null || filters.lastDayIndex !== null
}

/** Returns the number of selected values. The day range counts as one. */
export function countFilters(filters) {
  return LIST_FILTER_FIELDS.flatMap((field) => filters[field]).length + (hasDayRange(filters) ? 1 : 0)
}

/** Sets `field`, one end of the day range. Where that would invert the range, the other end moves to the same day. */
export function setDayRangeEnd(filters, field, dayIndex) {
  const nextFilters = { ...filters, [field]: dayIndex }
  const isInverted = (nextFilters.firstDayIndex ?? -Infinity) > (nextFilters.lastDayIndex ?? Infinity)
  return isInverted ? { ...filters, firstDayIndex: dayIndex, lastDayIndex: dayIndex } : nextFilters
}

function createStatusPredicate(statuses) {
  return (item) => statuses.includes(item.status)
}

function createFlagPredicate(flags, nowMs) {
  const includesLate = flags.includes('late')
  const includesNeedsAttention = flags.includes('needsAttention')
  return (item) => (includesNeedsAttention && item.needsAttention) || (includesLate && getLatenessMs(item, nowMs) > 0)
}

/** An item whose location was deleted has no location. */
function createLocationPredicate(locationIds, locations) {
  const selectedIds = new Set(locationIds)
  const knownIds = new Set(locations.map((location) => location.id))
  return (item) => selectedIds.has(knownIds.has(item.locationId) ? item.locationId : NO_LOCATION.id)
}

/** An item whose assignees have all left the event is unassigned. */
function createAssigneePredicate(assigneeIds, members) {
  const selectedIds = new Set(assigneeIds)
  const memberIds = new Set(members.map((member) => member.userId))
  const includesUnassigned = selectedIds.has(UNASSIGNED_ID)
  return (item) =>
    item.assigneeIds.some((id) => selectedIds.has(id)) ||
    (includesUnassigned && !item.assigneeIds.some((id) => memberIds.has(id)))
}

function createTagPredicate(tags) {
  const selectedTags = new Set(tags)
  return (item) => item.tags.some((tag) => selectedTags.has(tag))
}

/** A window that ends at midnight does not overlap the day that starts then. */
function createDayRangePredicate({ firstDayIndex, lastDayIndex }, timeZone) {
  return (item) => {
    const firstMs = item.startsAt ?? item.endsAt
    if (firstMs == null) return false

    const lastMs = Math.max(firstMs, (item.endsAt ?? firstMs) - 1)
    return (
      (lastDayIndex === null || getDayIndex(firstMs, timeZone) <= lastDayIndex) &&
      (firstDayIndex === null || getDayIndex(lastMs, timeZone) >= firstDayIndex)
    )
  }
}

export function filterItems(items, filters, { locations, members, timeZone, nowMs }) {
  const predicates = [
    filters.statuses.length > 0 && createStatusPredicate(filters.statuses),
    filters.flags.length > 0 && createFlagPredicate(filters.flags, nowMs),
    filters.locationIds.length > 0 && createLocationPredicate(filters.locationIds, locations),
    filters.assigneeIds.length > 0 && createAssigneePredicate(filters.assigneeIds, members),
    filters.tags.length > 0 && createTagPredicate(filters.tags),
    hasDayRange(filters) && createDayRangePredicate(filters, timeZone),
  ].filter(Boolean)
  return predicates.reduce((matchingItems, predicate) => matchingItems.filter(predicate), items)
}
