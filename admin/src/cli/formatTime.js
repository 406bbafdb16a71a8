// Formats times for the terminal.
import { DateTime } from 'luxon'

/** Returns `timeMs` in `timeZone`, such as "Sat 2027-03-20 15:00", or "no time" for null. */
export function formatTime(timeMs, timeZone) {
  if (timeMs === null) return 'no time'
  return DateTime.fromMillis(timeMs, { zone: timeZone, locale: 'en-US' }).toFormat('ccc yyyy-MM-dd HH:mm')
}
