// Recognizes rows that are not items, and the days that they name.
import { CellError } from '../sheets/cellErrors.js'
import { findDayInText, parseDayLabel, resemblesDay, splitSegments } from './dayLabels.js'
import { DAY_NUMBER_CELL_PATTERN, parseDay } from './parseDay.js'
import { parseTimeCell } from './parseTimeCell.js'

const CONTENT_FIELDS = ['description', 'location', 'assignees', 'tags', 'checklist']

/** A day in such a row is not the day of the rows below it. */
const REMARK_PATTERN = /^\*|\b(notes?|draft|rev|revised|revision|version|updated|printed|exported|generated|as of)\b/i

function getFilledCells(row) {
  return row.cells.filter(Boolean)
}

/** Returns whether `row` is a heading, a remark, a total or an empty time slot. */
export function isHeading(row) {
  const { values } = row
  const cells = getFilledCells(row)
  if (!values.title)
    return cells.length === 1 || CONTENT_FIELDS.every((field) => !values[field] || parseDay(values[field]))
  if (cells.length > 1) return cells.length === 2 && cells.every(parseDay)

  const startsWithDay = parseDay(splitSegments(values.title)[0] ?? '') !== null
  return row.isMergedAcrossFields || ('start' in values && startsWithDay)
}

/** Throws for a title that is typed like a heading and names a day: as an item, it may misdate the rows below. */
export function assertNotDayHeading(row) {
  const { values } = row
  if (getFilledCells(row).length > 1 || !('start' in values) || 'date' in values) return

  const isTypedLikeHeading = values.title === row.cells[0] || values.title === values.title.toUpperCase()
  if (isTypedLikeHeading && findDayInText(values.title)) {
    throw new CellError(
      'title',
      'This could be an item or a day heading. Give an item a time or "tbd". Write a heading like "Friday: load-in".',
    )
  }
}

/** Returns the `text` of a heading row and the `day` that it names, or null. */
export function parseHeading(row) {
  const { values } = row
  const text = getFilledCells(row).join(' ')
  if (DAY_NUMBER_CELL_PATTERN.test(values.date)) return { text, day: parseDay(`day ${values.date}`) }

  const isNumberOrTime = (cell) => /^\d{1,5}$/.test(cell) || parseTimeCell(cell)?.[0]?.day === null
  const label = getFilledCells(row)
    .filter((cell) => cell === values.date || !isNumberOrTime(cell))
    .join(' ')
  if (REMARK_PATTERN.test(label)) return { text, day: parseDay(splitSegments(label)[0]) }
  if (label === values.description) return { text, day: parseDayLabel(label) }

  const day = findDayInText(label)
  if (!day && resemblesDay(label)) {
    const field = Object.keys(values).find((name) => values[name])
    throw new CellError(
      field,
      'This is not a date. Write a day heading like "Friday 16 April", and a remark like "Note: …".',
    )
  }
  return { text, day }
}

/** A weekday inside a title, as in "Black Friday Gala", is not the day of the sheet. */
function findDayInTitle(text) {
  const day = REMARK_PATTERN.test(text) ? null : findDayInText(text)
  const isInsideName = day?.weekday && !day.datesByOrder && !parseDayLabel(text) && !parseDay(text.split(' ')[0])
  return isInsideName ? null : day
}

/** Returns a heading row for the day in the name of the sheet, or else just above its header; or null. */
export function findOpeningHeading({ sheetName, titleRows }) {
  const candidates = [
    ...titleRows.slice(-1).map((row) => ({ rowNumber: row.rowNumber, text: getFilledCells(row).join(' ') })),
    { rowNumber: null, text: sheetName ?? '' },
  ]
  const { rowNumber, text } = candidates.findLast((candidate) => findDayInTitle(candidate.text)) ?? {}
  return text ? { sheetName, rowNumber, headers: {}, heading: { text, day: findDayInTitle(text) } } : null
}
