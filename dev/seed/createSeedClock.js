// Converts the clock times in the sample data to epoch milliseconds relative to now.
import { DateTime, Duration } from 'luxon'

export const TIME_ZONE = 'America/Chicago'

const HALF_HOUR_MS = 1_800_000

/** Today's schedule and history are written as seen at this time. */
const REFERENCE_TIME = '10:40'

/**
 * Returns `getTimeMs(dayOffset, 'HH:mm')`. Other days keep their clock times. Today moves by whole half hours, so that
 * `nowMs` is less than 30 minutes after REFERENCE_TIME.
 */
export function createSeedClock(nowMs) {
  const parseTime = (time) => Duration.fromISOTime(time)
  const todayOriginMs = Math.floor((nowMs - parseTime(REFERENCE_TIME).toMillis()) / HALF_HOUR_MS) * HALF_HOUR_MS
  const today = DateTime.fromMillis(nowMs, { zone: TIME_ZONE }).startOf('day')

  return function getTimeMs(dayOffset, time) {
    if (dayOffset === 0) return todayOriginMs + parseTime(time).toMillis()

    const { hours, minutes } = parseTime(time)
    return today.plus({ days: dayOffset }).set({ hour: hours, minute: minutes }).toMillis()
  }
}
