// What a card says about its item, on screen and through a screen reader.
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import { formatLateness } from '../../../store/board/lateness.js'
import { formatTime, formatTimestamp } from '../../../utils/eventTime.js'
import { formatCount, formatList } from '../../../utils/text.js'

const MAX_SPOKEN_NAME_COUNT = 3

function getTimeText({ startsAt, endsAt }, { grouping, timeZone, nowMs }) {
  if (startsAt == null) return endsAt == null ? null : `Ends ${formatTimestamp(endsAt, timeZone, nowMs)}`
  // The header of a time slot already names the day.
  return grouping === 'schedule' ? formatTime(startsAt, timeZone) : formatTimestamp(startsAt, timeZone, nowMs)
}

/** Returns the location, time and checklist progress that `item` has, each as `{ icon, text, spokenText? }`. */
export function getCardDetails(item, { locationName, grouping, timeZone, nowMs }) {
  const { checklistDoneCount: doneCount, checklistTotalCount: totalCount } = item
  return [
    { icon: 'map-pin', text: locationName },
    { icon: 'clock', text: getTimeText(item, { grouping, timeZone, nowMs }) },
    {
      icon: 'check-square',
      text: totalCount > 0 && `${doneCount}/${totalCount}`,
      spokenText: `${doneCount} of ${totalCount} ticked`,
    },
  ].filter((detail) => detail.text)
}

/** Returns the Label props for the unsent changes of `item`, or null when it has none. */
export function getSyncLabel(item) {
  if (item.syncState === 'failed') return { text: 'Not sent', icon: 'alert-circle', tone: 'error' }
  if (item.syncState !== 'pending') return null
  return { text: item.pendingCompletion ? 'Completion pending' : 'Pending', icon: 'upload-cloud', tone: 'warning' }
}

function formatNames(names) {
  const omittedCount = names.length - MAX_SPOKEN_NAME_COUNT
  if (omittedCount <= 0) return formatList(names)
  return formatList([...names.slice(0, MAX_SPOKEN_NAME_COUNT), formatCount(omittedCount, 'other')])
}

/** Returns the whole card as one sentence, with what is most urgent first. */
export function getCardSentence(item, { details, assignees, nowMs }) {
  const clauses = [
    item.title,
    item.itemNumber && `item ${item.itemNumber}`,
    STATUS_APPEARANCE[item.status].label,
    item.status === 'blocked' && item.blockedReason,
    getSyncLabel(item)?.text,
    formatLateness(item, nowMs),
    item.needsAttention && 'needs attention',
    ...details.map((detail) => detail.spokenText ?? detail.text),
    assignees.length > 0 && `assigned to ${formatNames(assignees.map((member) => member.displayName))}`,
    item.tags.length > 0 && `tagged ${formatNames(item.tags)}`,
  ]
  return clauses.filter(Boolean).join(', ')
}
