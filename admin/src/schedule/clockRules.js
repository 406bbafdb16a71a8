// Decides what a clock time means beside its neighbors. Times are seconds from the midnight that begins the row's day.
import { CellError } from '../sheets/cellErrors.js'
import { DAY_SECONDS, HOUR_SECONDS } from './parseTimeCell.js'

const NOON = 12 * HOUR_SECONDS
const NIGHT_END = 6 * HOUR_SECONDS
const EVENING_START = 18 * HOUR_SECONDS

/** The longest interval between two starts that still continue one sequence. */
const MAX_SEQUENCE_GAP = 4 * HOUR_SECONDS
const MAX_INFERRED_LENGTH = 10 * HOUR_SECONDS
const MAX_OVERNIGHT_LENGTH = 16 * HOUR_SECONDS

/** Throws when `time`, on a sheet with no 24-hour time, is more likely p.m. than the a.m. that it literally is. */
export function assertMeridiemKnown({ seconds, clock }, previousStartSeconds) {
  if (clock !== 'either' || seconds >= NOON) return

  const afternoonGap = seconds + NOON - previousStartSeconds
  const continuesAfternoon = previousStartSeconds >= NOON && afternoonGap >= 0 && afternoonGap <= MAX_SEQUENCE_GAP
  if (seconds < NIGHT_END || continuesAfternoon) {
    throw new CellError(
      'start',
      'This could be a.m. or p.m. Add AM or PM, or use 24-hour times such as 05:00 and 17:00.',
    )
  }
}

/** Returns whether a start at `seconds`, in a row with no date of its own, continues the night of the row above. */
export function isAfterMidnight(seconds, previousStartSeconds) {
  if (seconds < NIGHT_END) return previousStartSeconds >= EVENING_START
  return previousStartSeconds >= DAY_SECONDS && seconds + DAY_SECONDS - previousStartSeconds <= MAX_SEQUENCE_GAP
}

/** Returns the interval on the clock from `startTime` to the next `endTime`, in seconds. */
export function getClockInterval({ startTime, endTime, endField }) {
  const literalInterval = (endTime.seconds - startTime.seconds + 2 * DAY_SECONDS) % DAY_SECONDS
  const isTwelveHourEnd = endTime.clock === 'either' && (startTime.clock !== '24h' || startTime.seconds < NOON)
  if (isTwelveHourEnd && literalInterval > NOON && literalInterval - NOON <= MAX_INFERRED_LENGTH) {
    return literalInterval - NOON
  }
  if (endTime.seconds >= startTime.seconds) return endTime.seconds - startTime.seconds
  if (literalInterval <= MAX_OVERNIGHT_LENGTH) return literalInterval

  throw new CellError(endField, 'The end is before the start. If it is on the next day, write its date too.')
}
