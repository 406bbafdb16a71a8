// Groups notifications by day and formats their times, each in the time zone of its event.
import { formatTime, formatTimestamp, formatZoneName, getDayIndex } from '../../utils/eventTime.js'

/** An event that the user has left is no longer on the phone, so its notifications use `phoneTimeZone`. */
function getTimeZone(notification, { events, phoneTimeZone }) {
  return events.find((event) => event.id === notification.eventId)?.timeZone ?? phoneTimeZone
}

/** `timeContext` is `{ events, phoneTimeZone, nowMs }`. Both sections keep the order of `notifications`. */
export function getNotificationSections(notifications, timeContext) {
  const todaySection = { key: 'today', title: 'Today', records: [] }
  const earlierSection = { key: 'earlier', title: 'Earlier', records: [] }

  for (const notification of notifications) {
    const timeZone = getTimeZone(notification, timeContext)
    const isEarlier = getDayIndex(notification.createdAt, timeZone) < getDayIndex(timeContext.nowMs, timeZone)
    const section = isEarlier ? earlierSection : todaySection
    section.records.push(notification)
  }
  return [todaySection, earlierSection]
}

/** Returns, for example, '10:31 AM', or 'Mar 2, 4:05 PM CST' when the phone's clock showed another time. */
export function formatNotificationTime(notification, timeContext) {
  const { createdAt } = notification
  const timeZone = getTimeZone(notification, timeContext)
  const timestamp = formatTimestamp(createdAt, timeZone, timeContext.nowMs)
  const isPhoneTime = formatTime(createdAt, timeZone) === formatTime(createdAt, timeContext.phoneTimeZone)

  return isPhoneTime ? timestamp : `${timestamp} ${formatZoneName(createdAt, timeZone)}`
}
