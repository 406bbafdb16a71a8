// Recognizes heading rows, and the days that they name.
import { CellError } from '../sheets/cellErrors.js'
import { splitList } from '../sheets/text.js'
import { parseDay } from './parseDay.js'
import { parseTimeCell } from './parseTimeCell.js'

const MAX_HEADING_WORD_COUNT = 16
const SEGMENT_SEPARATOR = / - |[–—:|·()\n]/
const REVISION_PATTERN = /\b(rev|revised|revision|version|updated|printed|exported|generated|created|issued|as of)\b/i
const CONTENT_FIELDS = ['description', 'location', 'assignees', 'tags', 'checklist']

function getRowText(row) {
  return row.cells.filter(Boolean).join(' ')
}

/** Returns the day named by the longest run of words in `text`, as in "SATURDAY 17 APRIL LOAD-OUT", or null. */
export function findDayInText(text) {
  const words = splitList(text, /\s+/)
  if (words.length > MAX_HEADING_WORD_COUNT) return null

  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    for (let startIndex = 0; startIndex + wordCount <= words.length; startIndex++) {
      const candidate = words.slice(startIndex, startIndex + wordCount).join(' ')
      // Among other words, "1-2" and "Sun" are more often part of a name: "Halls 1-2", "Sun deck".
      const isDistinctive = wordCount === words.length || /day|[a-z].*\d|\d.*[a-z]|\d\D\d+\D\d/i.test(candidate)
      const day = isDistinctive && parseDay(candidate)
      if (day) return day
    }
  }
  return splitList(text, SEGMENT_SEPARATOR).map(parseDay).find(Boolean) ?? null
}

/** Returns whether `text` is a day, alone or set off from a label: "Saturday – Show day", but not "Friday party". */
export function isDayLabel(text) {
  return splitList(text, SEGMENT_SEPARATOR).some(parseDay)
}

/** Returns whether `row` is a heading, a total or an empty time slot, and so not an item. */
export function isHeading(row) {
  const { title } = row.values
  const filledCells = row.cells.filter(Boolean)
  if (filledCells.length === 1) {
    if (row.isMergedAcrossFields) return true
    if (title) return isDayLabel(title)
    if (row.cells[0]) return true
  }
  if (title) return filledCells.length === 2 && filledCells.every(parseDay)
  return CONTENT_FIELDS.every((field) => !row.values[field] || parseDay(row.values[field]))
}

/** Returns the `text` of a heading row and the `day` that it names, or null. */
export function parseHeading(row) {
  const text = getRowText(row)
  const day = /^\d\d?$/.test(row.values.date) ? parseDay(`day ${row.values.date}`) : findDayInText(text)
  const isEmptyTimeSlot = parseTimeCell(text)?.[0]?.day === null
  if (!day && /\d/.test(row.values.date ?? '') && !/[a-z]{3}/i.test(row.values.date)) {
    throw new CellError('date', 'This is not a date.')
  }
  return { text, day: isEmptyTimeSlot || REVISION_PATTERN.test(text) ? null : day }
}

/** Returns a heading row for the day label just above the header of `table`, or in its sheet's name; else null. */
export function findOpeningHeading({ sheetName, titleRows }) {
  const labels = [
    ...titleRows.slice(-1).map((row) => ({ rowNumber: row.rowNumber, text: getRowText(row) })),
    { rowNumber: null, text: sheetName ?? '' },
  ]
  const { rowNumber, text } = labels.find((label) => isDayLabel(label.text) && !REVISION_PATTERN.test(label.text)) ?? {}
  return text ? { sheetName, rowNumber, headers: {}, heading: { text, day: findDayInText(text) } } : null
}
