// Converts a wall-clock time in a time zone to an instant.
import { memoize } from 'es-toolkit'
import { DateTime, IANAZone } from 'luxon'
import { CellError } from '../sheets/cellErrors.js'
import { formatDate } from './createDayResolver.js'

/** Luxon asks Intl for every offset, which would otherwise be most of the time spent on a long sheet. */
class CachingZone extends IANAZone {
  offset = memoize((timeMs) => super.offset(timeMs))
}

const getZone = memoize((timeZone) => new CachingZone(timeZone))

/**
 * Returns the instant at which clocks in `timeZone` show `seconds` after the midnight that begins `date`. Throws a
 * CellError for `field` when a daylight saving change skips or repeats that time.
 */
export function toEpochMs({ date, seconds, timeZone, field }) {
  const wallTime = DateTime.fromMillis(date.toMillis() + seconds * 1000, { zone: 'utc' })
  const instant = wallTime.setZone(getZone(timeZone), { keepLocalTime: true })
  const describeTime = () => `${wallTime.toFormat('HH:mm')} on ${formatDate(wallTime)}`

  if (instant.hour !== wallTime.hour || instant.minute !== wallTime.minute) {
    throw new CellError(field, `${describeTime()} does not exist in ${timeZone}: daylight saving skips it.`)
  }
  const candidates = instant.getPossibleOffsets()
  if (candidates.length > 1) {
    const choices = candidates.map((candidate) =>
      candidate.toISO({ suppressSeconds: true, suppressMilliseconds: true }),
    )
    throw new CellError(
      field,
      `${describeTime()} occurs twice in ${timeZone}, where daylight saving ends. Write ${choices.join(' or ')}.`,
    )
  }
  return instant.toMillis()
}
