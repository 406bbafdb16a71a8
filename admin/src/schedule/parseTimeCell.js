// Parses a start or end cell: a time or a range of times, each with an optional day.
import { memoize } from 'es-toolkit'
import { DateTime } from 'luxon'
import { getComparisonKey } from '../sheets/text.js'
import { parseDay, parseWithFormat } from './parseDay.js'

export const HOUR_SECONDS = 3600
export const DAY_SECONDS = 24 * HOUR_SECONDS

const MAX_CELL_LENGTH = 100
const UNSCHEDULED_PATTERN = /^(t\.?b\.?[acd]\.?|n\/?a|-*|\?+|all[ -]day|ongoing|asap|any ?time|various|late|close|end)$/
const RANGE_SEPARATOR_PATTERN = /->?|→|(?<=\S ?)~|\b(?:to|until|till?)\b/g

/** After a space, an offset needs seconds before it: "2027-03-20 09:00-11:00" is a range. */
const ISO_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d(?:t| \d\d:\d\d:)[\d:.]+(z|[+-]\d\d:?\d\d)?$/
const TWELVE_HOUR_FORMATS = ['h:mma', 'ha', 'h:mm:ssa', 'hmma']
const TWENTY_FOUR_HOUR_FORMATS = ['H:mm', 'H:mm:ss', 'H', 'Hmm']

/** A time from 1 to 12 o'clock with no leading zero, which could be on either clock. */
const UNMARKED_TIME_PATTERN = /^([1-9]|1[0-2])((:\d\d){0,2}|\d\d)$/

/** Returns whether `text` is blank or says that the time is open, such as "tbd". */
export function isUnscheduled(text) {
  return UNSCHEDULED_PATTERN.test(getComparisonKey(text))
}

function normalizeTime(text) {
  return text
    .replace(/^(~|@|approx\.?|ca\.|from|at) ?| (sharp|onwards?|\(?(approx\.?|tbc)\)?)$/g, '')
    .replace(/^(12(:00)? ?)?(noon|midday)$/, '12pm')
    .replace(/^(12(:00)? ?)?midnight$/, '24:00')
    .replace(/(?<=\d) ?([ap])(\.? ?m)?\.?$/, '$1m')
    .replace(/(?<=\d) ?(h|hrs?|uhr)$/, '')
    .replace(/(?<=^\d\d|^[1-9])[.h](?=\d\d(?!\d))/, ':')
}

/** Returns `{ seconds, clock }` or null. `seconds` counts from midnight; `clock` is '12h', '24h' or 'either'. */
const parseTime = memoize((text) => {
  const time = normalizeTime(text)
  const hasMeridiem = /[ap]m$/.test(time)
  const unmarkedClock = UNMARKED_TIME_PATTERN.test(time) ? 'either' : '24h'

  for (const format of hasMeridiem ? TWELVE_HOUR_FORMATS : TWENTY_FOUR_HOUR_FORMATS) {
    // On the first day of 1970, epoch seconds are seconds from midnight, also for "24:00".
    const parsed = parseWithFormat(`1970 ${time}`, `yyyy ${format}`)
    const isContradictory = time.endsWith('am') && parsed.hour > 11
    if (parsed.isValid && !isContradictory)
      return { seconds: parsed.toSeconds(), clock: hasMeridiem ? '12h' : unmarkedClock }
  }
  return null
})

function parseIsoDateTime(text, hasOffset) {
  const parsed = DateTime.fromISO(text.replace(' ', 't').toUpperCase(), { zone: 'utc', setZone: true })
  const day = parsed.isValid && parseDay(parsed.toISODate())
  if (!day) return null

  const seconds = parsed.hour * HOUR_SECONDS + parsed.minute * 60 + parsed.second
  return { day, time: { seconds, clock: '24h', exactMs: hasOffset ? parsed.toMillis() : undefined } }
}

/** Returns `{ day, time }` for "9:00", "Fri 9:00" or "2027-03-20T09:00Z", where `day` may be null; otherwise null. */
function parseDayAndTime(text) {
  const isoMatch = ISO_DATE_TIME_PATTERN.exec(text)
  if (isoMatch) return parseIsoDateTime(text, Boolean(isoMatch[1]))
  if (parseTime(text)) return { day: null, time: parseTime(text) }

  for (const { index } of text.matchAll(/ /g)) {
    const time = parseTime(text.slice(index + 1))
    const day = time && parseDay(text.slice(0, index))
    // In "20 March 2027" and "Fri 16", the last number is not a time.
    if (day && !/ (\d\d?|20\d\d)$/.test(text)) return { day, time }
  }
  return null
}

function parseRange(text) {
  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR_PATTERN)) {
    const start = parseDayAndTime(text.slice(0, index).trim())
    const endText = text.slice(index + separator.length).trim()
    const end = start && parseDayAndTime(endText)
    if (end || (start && isUnscheduled(endText))) return [start, end]
  }
  return null
}

/**
 * Returns the `{ day, time }` values in `text`: none for "tbd", one, or two for a range, whose end is null when it is
 * open. `time` is null when the cell has only a day. Returns null when `text` is none of these.
 */
export const parseTimeCell = memoize((text) => {
  if (text.length > MAX_CELL_LENGTH) return null
  if (isUnscheduled(text)) return []

  const key = getComparisonKey(text)
  const dayAndTime = parseDayAndTime(key)
  if (dayAndTime) return [dayAndTime]
  return parseRange(key) ?? (parseDay(key) && [{ day: parseDay(key), time: null }])
})
