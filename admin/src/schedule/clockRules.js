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

/** Returns whether `time` shows that its sheet uses the 24-hour clock. "09:00" does not: "01:30" may follow "12:00". */
export function isOutsideTwelveHourClock(time) {
  return time?.clock === '24h' && (time.seconds < HOUR_SECONDS || time.seconds >= NOON + HOUR_SECONDS)
}

/** Throws when a start without AM or PM is more likely p.m. than the a.m. that it literally is. */
export function assertMeridiemKnown({ seconds, clock }, previousStartSeconds) {
  if (clock === '12h' || seconds >= NOON) return

  const afternoonGap = seconds + NOON - previousStartSeconds
  const continuesAfternoon = afternoonGap >= 0 && afternoonGap <= MAX_SEQUENCE_GAP
  if (continuesAfternoon || (clock === 'either' && seconds < NIGHT_END)) {
    throw new CellError('start', 'This could be a.m. or p.m. Add AM or PM.')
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
