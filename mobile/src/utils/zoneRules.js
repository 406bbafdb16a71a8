// UTC offsets and names of time zones, cached because each Intl call crosses into native code on a phone.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'

// Offsets change only on a quarter hour of UTC.
const TRANSITION_STEP_MS = 15 * millisecondsInMinute

const zonesByName = new Map()

function roundDown(value, step) {
  return Math.floor(value / step) * step
}

function createZone(timeZone) {
  const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' }
  return {
    timeZone,
    wallClockFormatter: new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...fields }),
    nameFormatter: new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'short' }),
    rulesByTimeMs: new Map(),
  }
}

function getZone(timeZone) {
  if (!zonesByName.has(timeZone)) {
    try {
      zonesByName.set(timeZone, createZone(timeZone))
    } catch (error) {
      if (error.name !== 'RangeError') throw error
      zonesByName.set(timeZone, createZone('UTC'))
    }
  }
  return zonesByName.get(timeZone)
}

/** Returns `timeZone`, or 'UTC' when the phone's zone database lacks it. Times then show in UTC and say so. */
export function getSupportedZone(timeZone) {
  return getZone(timeZone).timeZone
}

function computeRule(zone, timeMs) {
  const parts = zone.wallClockFormatter.formatToParts(timeMs)
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, Number(part.value)]))
  return {
    offsetMs: Date.UTC(year, month - 1, day, hour, minute) - timeMs,
    // On iOS, formatToParts splits a name such as 'GMT+5:30' into several parts.
    name: zone.nameFormatter.format(timeMs).split(/\s/).at(-1),
  }
}

function getCachedRule(zone, timeMs) {
  if (!zone.rulesByTimeMs.has(timeMs)) zone.rulesByTimeMs.set(timeMs, computeRule(zone, timeMs))
  return zone.rulesByTimeMs.get(timeMs)
}

/** Returns the `{ offsetMs, name }` in force in the IANA zone `timeZone` at the instant `timeMs`. */
export function getZoneRule(timeMs, timeZone) {
  const zone = getZone(timeZone)
  const utcMidnightMs = roundDown(timeMs, millisecondsInDay)
  const rule = getCachedRule(zone, utcMidnightMs)
  const hasTransition = rule.offsetMs !== getCachedRule(zone, utcMidnightMs + millisecondsInDay).offsetMs
  return hasTransition ? getCachedRule(zone, roundDown(timeMs, TRANSITION_STEP_MS)) : rule
}
