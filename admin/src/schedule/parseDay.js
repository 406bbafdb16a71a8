// Parses the ways a sheet names a day: a date, a weekday, "Day 2", or several of them together.
import { memoize } from 'es-toolkit'
import { DateTime, Info } from 'luxon'
import { getComparisonKey } from '../sheets/text.js'

const PARSE_OPTIONS = { zone: 'utc', locale: 'en-US' }
const MONTH_NAMES = ['long', 'short'].flatMap((length) => Info.months(length, PARSE_OPTIONS))

export const DATE_ORDERS = ['dmy', 'mdy']
export const MONTH_NAME_SOURCE = `(?:${MONTH_NAMES.join('|')})`

/** In a date column, "2" means "Day 2". */
export const DAY_NUMBER_CELL_PATTERN = /^\d\d?$/

const MAX_DAY_TEXT_LENGTH = 60
const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']
const WEEKDAY_PATTERN = /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)\b/
const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven']
const DAY_NUMBER_PATTERN = new RegExp(String.raw`\bday ?#?(\d\d?|${NUMBER_WORDS.join('|')})\b`)
const DATE_PARTS_PATTERN = new RegExp(String.raw`^(?:(?:\d+|${MONTH_NAME_SOURCE})(?: |$)){1,3}$`, 'i')

/** "Apr 16-18" is three days, not a day in 2018. */
const DAY_RANGE_PATTERN = new RegExp(String.raw`${MONTH_NAME_SOURCE}\.? \d\d? ?- ?\d\d?$`, 'i')

/** A leap year, so that 29 February is valid until its year is known. */
const PLACEHOLDER_YEAR = 2000

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy']
const FORMATS_BY_ORDER = { dmy: [...UNAMBIGUOUS_FORMATS, 'd M yy'], mdy: [...UNAMBIGUOUS_FORMATS, 'M d yy'] }

const getFormatParser = memoize((format) => DateTime.buildFormatParser(format, PARSE_OPTIONS))

/** Returns a UTC DateTime, which is invalid unless `text` has the Luxon `format`. */
export function parseWithFormat(text, format) {
  return DateTime.fromFormatParser(text, getFormatParser(format), PARSE_OPTIONS)
}

function normalizeDate(text) {
  return text
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|the)\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/(?:[\s,./()|·-]|:(?!\d))+/g, ' ')
    .trim()
}

/** Returns `{ year, month, day }`, where `year` is null if `text` has none, or null if `text` is not a date. */
function parseDate(text, order) {
  const hasYear = text.split(' ').length !== 2
  for (const format of FORMATS_BY_ORDER[order]) {
    const { year, month, day } = parseWithFormat(hasYear ? text : `${text} ${PLACEHOLDER_YEAR}`, format)
    if (year >= 2000 && year < 2100) return { year: hasYear ? year : null, month, day }
  }
  return null
}

function parseDayNumber(text) {
  return NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) : Number(text)
}

/**
 * Returns `{ weekday, dayNumber, dayOfMonth, datesByOrder }`, each null unless `text` states it, or null when `text` is
 * anything but a day. `weekday` is 1 for Monday. `dayOfMonth` is for "Friday 16th", which has no month. `datesByOrder`
 * has the date, or null, for each of DATE_ORDERS.
 */
export const parseDay = memoize((text) => {
  if (text.length > MAX_DAY_TEXT_LENGTH) return null

  const key = getComparisonKey(text)
  const weekdayName = WEEKDAY_PATTERN.exec(key)?.[0]
  const dayNumberText = DAY_NUMBER_PATTERN.exec(key)?.[1]
  const dateText = normalizeDate(key.replace(WEEKDAY_PATTERN, '').replace(DAY_NUMBER_PATTERN, ''))
  const day = {
    weekday: weekdayName ? WEEKDAY_PREFIXES.indexOf(weekdayName.slice(0, 3)) + 1 : null,
    dayNumber: dayNumberText ? parseDayNumber(dayNumberText) : null,
    dayOfMonth: null,
    datesByOrder: null,
  }

  if (!dateText) return weekdayName || dayNumberText ? day : null
  if (weekdayName && /^[0-3]?\d$/.test(dateText)) return { ...day, dayOfMonth: Number(dateText) }
  if (!DATE_PARTS_PATTERN.test(dateText) || DAY_RANGE_PATTERN.test(key)) return null

  const datesByOrder = { dmy: parseDate(dateText, 'dmy'), mdy: parseDate(dateText, 'mdy') }
  return datesByOrder.dmy || datesByOrder.mdy ? { ...day, datesByOrder } : null
})
