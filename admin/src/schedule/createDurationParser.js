// Parses the duration column.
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
function findDefaultUnit(rows) {
  const header = rows[0]?.headers.duration ?? ''
  if (/min|\(m\)/i.test(header)) return 'minutes'
  if (/hour|hr|\(h\)/i.test(header)) return 'hours'

  const numbers = rows
    .map(({ values }) => values.duration)
    .filter((text) => NUMBER_PATTERN.test(text))
    .map(parseNumber)
  return numbers.every(Number.isInteger) && numbers.some((number) => number >= MIN_EVIDENT_MINUTES) ? 'minutes' : null
}

function parseAmounts(text, defaultUnit) {
  if (NUMBER_PATTERN.test(text)) {
    if (defaultUnit) return { [defaultUnit]: text }
    throw new CellError(
      'duration',
      'This could be hours or minutes. Add the unit here or in the header: "Duration (min)".',
    )
  }

  const amounts = (CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text))?.groups
  if (!amounts)
    throw new CellError('duration', 'This is not a duration. Write it like "45 min", "1.5 hours" or "1:30".')
  if (text.includes(':') && !amounts.seconds && amounts.hours >= MIN_EVIDENT_MINUTES) {
    throw new CellError(
      'duration',
      'This could be hours:minutes or minutes:seconds. Write it like "0:45:00" or "45 min".',
    )
  }
  return amounts
}

/** Returns a function that converts a duration cell of `rows` to whole seconds, or to null when it is blank. */
export function createDurationParser(rows) {
  const defaultUnit = findDefaultUnit(rows)

  return function parseDuration(text) {
    if (isUnscheduled(text)) return null

    const amounts = Object.entries(parseAmounts(getComparisonKey(text).replace(/^~ ?/, ''), defaultUnit))
    const duration = Duration.fromObject(
      Object.fromEntries(amounts.map(([unit, amount]) => [unit, parseNumber(amount)])),
    )
    return Math.round(duration.as('seconds'))
  }
}
