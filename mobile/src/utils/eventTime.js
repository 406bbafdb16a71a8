// Formatting and day arithmetic in an event's time zone. Instants are epoch milliseconds.
// A `dayIndex` is a calendar day of that zone, counted from 1970-01-01. Nothing here reads the phone's own zone.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import { getSupportedZone, getZoneRule } from './zoneRules.js'

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const RELATIVE_DAY_NAMES = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

function getWallClockMs(timeMs, timeZone) {
  return timeMs + getZoneRule(timeMs, timeZone).offsetMs
}

export function getDayIndex(timeMs, timeZone) {
  return Math.floor(getWallClockMs(timeMs, timeZone) / millisecondsInDay)
}

/** Returns the instant of 12:00 on `dayIndex`. Unlike midnight, no daylight-saving change skips it. */
export function getNoonMs(dayIndex, timeZone) {
  const isoDate = new Date(dayIndex * millisecondsInDay).toISOString().slice(0, 10)
  return fromZonedTime(`${isoDate}T12:00:00`, getSupportedZone(timeZone)).getTime()
}

/** Returns the instant at which the clock hour that contains `timeMs` starts. */
export function getHourStartMs(timeMs, timeZone) {
  return timeMs - (getWallClockMs(timeMs, timeZone) % millisecondsInHour)
}

/** Returns, for example, `{ weekday: 'Tue', month: 'Mar', day: 9, year: 2027 }`. */
export function getDayParts(dayIndex) {
  const date = new Date(dayIndex * millisecondsInDay)
  return {
    weekday: WEEKDAY_NAMES[date.getUTCDay()],
    month: MONTH_NAMES[date.getUTCMonth()],
    day: date.getUTCDate(),
    year: date.getUTCFullYear(),
  }
}

/** Returns, for example, 'CST'. */
export function formatZoneName(timeMs, timeZone) {
  return getZoneRule(timeMs, timeZone).name
}

/** Returns, for example, '10:42 AM'. */
export function formatTime(timeMs, timeZone) {
  const wallClock = new Date(getWallClockMs(timeMs, timeZone))
  const hours = wallClock.getUTCHours()
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0')
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`
}

/** Returns, for example, 'Mar 9'. */
export function formatMonthDay(dayIndex) {
  const { month, day } = getDayParts(dayIndex)
  return `${month} ${day}`
}

/** Returns, for example, 'Tue, Mar 9'. */
export function formatDay(dayIndex) {
  return `${getDayParts(dayIndex).weekday}, ${formatMonthDay(dayIndex)}`
}

/** Returns 'Yesterday', 'Today' or 'Tomorrow' where one applies, otherwise `formatDay(dayIndex)`. */
export function formatRelativeDay(dayIndex, todayIndex) {
  return RELATIVE_DAY_NAMES[dayIndex - todayIndex] ?? formatDay(dayIndex)
}

/** Returns, for example, 'Today, 9:31 AM'. */
export function formatDateTime(timeMs, timeZone, nowMs) {
  const day = formatRelativeDay(getDayIndex(timeMs, timeZone), getDayIndex(nowMs, timeZone))
  return `${day}, ${formatTime(timeMs, timeZone)}`
}

/** Returns '9:31 AM' for today and 'Mar 8, 9:31 AM' for any other day. */
export function formatTimestamp(timeMs, timeZone, nowMs) {
  const dayIndex = getDayIndex(timeMs, timeZone)
  const time = formatTime(timeMs, timeZone)
  return dayIndex === getDayIndex(nowMs, timeZone) ? time : `${formatMonthDay(dayIndex)}, ${time}`
}

/** Returns, for example, 'Today, 10:00 – 11:30 AM CST', or null when `startsAt` and `endsAt` are both null. */
export function formatTimeWindow({ startsAt, endsAt }, timeZone, nowMs) {
  const formatWithZone = (timeMs) => `${formatDateTime(timeMs, timeZone, nowMs)} ${formatZoneName(timeMs, timeZone)}`
  if (startsAt == null) return endsAt == null ? null : `Ends ${formatWithZone(endsAt)}`
  if (endsAt == null) return formatWithZone(startsAt)

  const zoneName = formatZoneName(endsAt, timeZone)
  if (zoneName !== formatZoneName(startsAt, timeZone)) return `${formatWithZone(startsAt)} – ${formatWithZone(endsAt)}`

  const start = formatDateTime(startsAt, timeZone, nowMs)
  if (getDayIndex(startsAt, timeZone) !== getDayIndex(endsAt, timeZone)) return `${start} – ${formatWithZone(endsAt)}`

  const end = formatTime(endsAt, timeZone)
  const endMeridiem = end.slice(-3)
  return `${start.replace(endMeridiem, '')} – ${end} ${zoneName}`
}

/** Returns the first and last day of an event. One that ends at midnight does not include the day that starts then. */
export function getEventDays({ startsAt, endsAt, timeZone }) {
  return {
    firstDayIndex: getDayIndex(startsAt, timeZone),
    lastDayIndex: getDayIndex(Math.max(startsAt, endsAt - 1), timeZone),
  }
}

/** Returns, for example, 'Mar 9', 'Mar 9 – 11' or 'Mar 30 – Apr 2'. */
export function formatDayRange(firstDayIndex, lastDayIndex) {
  if (firstDayIndex === lastDayIndex) return formatMonthDay(firstDayIndex)

  const firstDay = getDayParts(firstDayIndex)
  const lastDay = getDayParts(lastDayIndex)
  const isSameMonth = firstDay.month === lastDay.month && firstDay.year === lastDay.year
  return `${formatMonthDay(firstDayIndex)} – ${isSameMonth ? lastDay.day : formatMonthDay(lastDayIndex)}`
}

/** Returns, for example, '42 min', '1 h 5 min' or '2 days', rounded down. */
export function formatDuration(durationMs) {
  const hours = Math.floor(durationMs / millisecondsInHour)
  const minutes = Math.floor(durationMs / millisecondsInMinute) % 60
  if (hours >= 48) return `${Math.floor(hours / 24)} days`
  if (hours === 0) return `${minutes} min`
  return minutes === 0 || hours >= 10 ? `${hours} h` : `${hours} h ${minutes} min`
}
