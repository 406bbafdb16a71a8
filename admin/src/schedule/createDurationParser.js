// Parses the duration column.
import { mapValues } from 'es-toolkit'
import { Duration } from 'luxon'
import { CellError } from '../sheets/cellErrors.js'
import { getComparisonKey } from '../sheets/text.js'
import { isUnscheduled } from './parseTimeCell.js'

const NUMBER = String.raw`\d*[.,]\d{1,2}|\d{1,5}`
const NUMBER_PATTERN = new RegExp(`^(?:${NUMBER})$`)
const CLOCK_PATTERN = /^(?<hours>\d{0,3}):(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d))?(?: ?h(?:rs?)?)?$/
const UNITS_PATTERN = new RegExp(
  `^(?:(?<days>${NUMBER}) ?d(?:ays?)?,? ?)?` +
    `(?:(?<hours>${NUMBER}) ?h(?:ours?|rs?)?[.,]? ?)?` +
    `(?:(?<minutes>${NUMBER}) ?(?:m(?:inutes?|ins?)?\\.?|'|$) ?)?` +
    `(?:(?<seconds>${NUMBER}) ?s(?:econds?|ecs?)?)?$`,
)

/** No task is planned as this many hours, so a column with such a number is in minutes. */
const MIN_EVIDENT_MINUTES = 15

function parseNumber(text) {
  return Number(text?.replace(',', '.') ?? 0)
}

/** Returns the unit of a bare number in the duration column of `rows`, or null when nothing decides it. */
function findDefaultUnit(rows, header) {
  if (/min|\(m\)/i.test(header)) return 'minutes'
  if (/hour|hr|\(h\)/i.test(header)) return 'hours'

  const numbers = rows
    .map(({ values }) => values.duration)
    .filter((text) => NUMBER_PATTERN.test(text))
    .map(parseNumber)
  return numbers.every(Number.isInteger) && numbers.some((number) => number >= MIN_EVIDENT_MINUTES) ? 'minutes' : null
}

/** Returns the text of each amount in `text`, by unit. */
function parseAmounts(text, { defaultUnit, header }) {
  if (NUMBER_PATTERN.test(text)) {
    if (defaultUnit) return { [defaultUnit]: text }
    throw new CellError('duration', 'This could be hours or minutes. Add the unit, or name it in the header.')
  }

  const amounts = (CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text))?.groups
  if (!amounts) throw new CellError('duration', 'This is not a duration. Write "45 min", "1.5 hours" or "1:30".')

  const suggestsSeconds = amounts.hours >= MIN_EVIDENT_MINUTES || /^[^h]*(min|sec|ss)/i.test(header)
  if (text.includes(':') && !amounts.seconds && suggestsSeconds) {
    throw new CellError('duration', 'This could be hours:minutes or minutes:seconds. Write "0:45:00" or "45 min".')
  }
  return amounts
}

/** Returns a function that converts a duration cell of `rows` to whole seconds, or to null when it is blank. */
export function createDurationParser(rows) {
  const header = rows[0]?.headers.duration ?? ''
  const column = { header, defaultUnit: findDefaultUnit(rows, header) }

  return function parseDuration(text) {
    if (isUnscheduled(text)) return null

    const amounts = parseAmounts(getComparisonKey(text).replace(/^~ ?/, ''), column)
    return Math.round(Duration.fromObject(mapValues(amounts, parseNumber)).as('seconds'))
  }
}
