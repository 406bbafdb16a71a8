// Converts between an event's stored times and its first and last calendar dates (DateTimes at midnight UTC).
import { DateTime } from 'luxon'

export function getEventDates({ startsAt, endsAt, timeZone }) {
  const toCalendarDate = (timeMs) =>
    DateTime.fromMillis(timeMs, { zone: timeZone }).setZone('utc', { keepLocalTime: true }).startOf('day')
  return { firstDate: toCalendarDate(startsAt), lastDate: toCalendarDate(endsAt) }
}

/** An event runs from the start of its first day to the end of its last, in its own time zone. */
export function getEventTimes({ firstDate, lastDate, timeZone }) {
  const toLocalDate = (date) => date.setZone(timeZone, { keepLocalTime: true })
  return { startsAt: toLocalDate(firstDate).toMillis(), endsAt: toLocalDate(lastDate).endOf('day').toMillis() }
}
