// Parses the ways a sheet names a day: a date, a weekday, "Day 2", or several of them together.
import { memoize } from 'es-toolkit'
import { DateTime } from 'luxon'
import { getComparisonKey } from '../sheets/text.js'

export const DATE_ORDERS = ['dmy', 'mdy']

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']
const WEEKDAY_PATTERN = /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)\b/
const DAY_NUMBER_PATTERN = /\bday ?#?(\d{1,2})\b/
const MAX_DAY_TEXT_LENGTH = 60

/** A leap year, so that 29 February is valid until its year is known. */
const PLACEHOLDER_YEAR = 2000

const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy']
const FORMATS_BY_ORDER = { dmy: [...UNAMBIGUOUS_FORMATS, 'd M yy'], mdy: [...UNAMBIGUOUS_FORMATS, 'M d yy'] }

function normalizeDate(text) {
  return text
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|the)\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/(?:[\s,./()|·-]|(?<!\d):)+/g, ' ')
    .trim()
}

/** Returns `{ year, month, day }`, where `year` is null if `text` has none, or null if `text` is not a date. */
function parseDate(text, order) {
  const hasYear = text.split(' ').length !== 2
  for (const format of FORMATS_BY_ORDER[order]) {
    const date = DateTime.fromFormat(hasYear ? text : `${text} ${PLACEHOLDER_YEAR}`, format, {
      zone: 'utc',
      locale: 'en-US',
    })
    if (date.year >= 2000 && date.year < 2100)
      return { year: hasYear ? date.year : null, month: date.month, day: date.day }
  }
  return null
}

/**
 * Returns `{ weekday, dayNumber, datesByOrder }`, each null unless `text` states it, or null when `text` is anything
 * but a day. `weekday` is 1 for Monday. `datesByOrder` has the date, or null, for each of DATE_ORDERS.
 */
export const parseDay = memoize((text) => {
  if (text.length > MAX_DAY_TEXT_LENGTH) return null

  const key = getComparisonKey(text)
  const weekdayName = WEEKDAY_PATTERN.exec(key)?.[0]
  const dayNumberText = DAY_NUMBER_PATTERN.exec(key)?.[1]
  const dateText = normalizeDate(key.replace(WEEKDAY_PATTERN, '').replace(DAY_NUMBER_PATTERN, ''))
  const datesByOrder = dateText ? { dmy: parseDate(dateText, 'dmy'), mdy: parseDate(dateText, 'mdy') } : null

  const isDay = datesByOrder ? datesByOrder.dmy || datesByOrder.mdy : weekdayName || dayNumberText
  if (!isDay) return null
  return {
    weekday: weekdayName ? WEEKDAY_PREFIXES.indexOf(weekdayName.slice(0, 3)) + 1 : null,
    dayNumber: dayNumberText ? Number(dayNumberText) : null,
    datesByOrder,
  }
})
