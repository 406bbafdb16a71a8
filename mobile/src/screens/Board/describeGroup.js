// The text and icon of a group's header.
import { STATUS_APPEARANCE } from '../../constants/statuses.js'
import { formatDateTime, formatDuration, formatTime, formatZoneName, getDayIndex } from '../../utils/eventTime.js'
import { formatCount } from '../../utils/text.js'

/** Names the zone across a daylight-saving change from `nowMs`, which tells the two 1:00 AM slots of a night apart. */
function getSlotTitle({ startsAt, dayIndex }, { timeZone, nowMs }) {
  const isToday = dayIndex === getDayIndex(nowMs, timeZone)
  const time = isToday ? formatTime(startsAt, timeZone) : formatDateTime(startsAt, timeZone, nowMs)
  const zoneName = formatZoneName(startsAt, timeZone)
  return zoneName === formatZoneName(nowMs, timeZone) ? time : `${time} ${zoneName}`
}

/** Returns `{ title, caption }`, with `spokenCaption`, `icon` and `tone` where the group has them. */
export function describeGroup(group, { timeZone, nowMs }) {
  const itemCountText = formatCount(group.items.length, 'item')
  switch (group.type) {
    case 'status': {
      const { label, icon, tone } = STATUS_APPEARANCE[group.status]
      return { title: label, caption: String(group.items.length), spokenCaption: itemCountText, icon, tone }
    }
    case 'location':
      return { title: group.name, caption: `${group.doneCount} of ${group.items.length} done`, icon: 'map-pin' }
    case 'slot':
      return {
        title: getSlotTitle(group, { timeZone, nowMs }),
        caption: group.isNext ? `in ${formatDuration(group.startsAt - nowMs)}` : itemCountText,
      }
    default:
      return { title: 'No time', caption: itemCountText }
  }
}
