// The labels of filter values, for the Filters sheet and the chips of active filters.
import { ITEM_STATUSES } from '@rigday/domain'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import {
  hasDayRange,
  LIST_FILTER_FIELDS,
  NO_DAY_RANGE,
  NO_LOCATION,
  UNASSIGNED_ID,
} from '../../../store/board/filters.js'
import { formatDay, formatDayRange } from '../../../utils/eventTime.js'
import { toggleValue } from '../../../utils/toggleValue.js'

const FLAG_LABELS = { late: 'Late', needsAttention: 'Needs attention' }

export const STATUS_OPTIONS = ITEM_STATUSES.map((status) => ({ value: status, label: STATUS_APPEARANCE[status].label }))
export const FLAG_OPTIONS = Object.entries(FLAG_LABELS).map(([value, label]) => ({ value, label }))

export function getAssigneeLabel(assigneeId, { userId, membersById }) {
  if (assigneeId === UNASSIGNED_ID) return 'Unassigned'
  return assigneeId === userId ? 'Me' : membersById[assigneeId].displayName
}

const LABEL_GETTERS = {
  statuses: (status) => STATUS_APPEARANCE[status].label,
  flags: (flag) => FLAG_LABELS[flag],
  locationIds: (locationId, { locationsById }) => (locationsById[locationId] ?? NO_LOCATION).name,
  assigneeIds: getAssigneeLabel,
  tags: (tag) => tag,
}

function getDayRangeLabel({ firstDayIndex, lastDayIndex }) {
  if (lastDayIndex === null) return `From ${formatDay(firstDayIndex)}`
  if (firstDayIndex === null) return `Until ${formatDay(lastDayIndex)}`
  return firstDayIndex === lastDayIndex ? formatDay(firstDayIndex) : formatDayRange(firstDayIndex, lastDayIndex)
}

/**
 * Returns `{ key, label, remainingFilters }` for each active filter, where `remainingFilters` are those without it.
 * `labelSources` is `{ userId, membersById, locationsById }`.
 */
export function getActiveFilters(filters, labelSources) {
  const listFilters = LIST_FILTER_FIELDS.flatMap((field) =>
    filters[field].map((value) => ({
      key: `${field}:${value}`,
      label: LABEL_GETTERS[field](value, labelSources),
      remainingFilters: { ...filters, [field]: toggleValue(filters[field], value) },
    })),
  )
  if (!hasDayRange(filters)) return listFilters
  return [
    ...listFilters,
    { key: 'dayRange', label: getDayRangeLabel(filters), remainingFilters: { ...filters, ...NO_DAY_RANGE } },
  ]
}
