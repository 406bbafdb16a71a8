// Parses the date, start, end and duration cells of one row, without regard to other rows.
import { CellError } from '../sheets/cellErrors.js'
import { parseDayLabel } from './dayLabels.js'
import { DAY_NUMBER_CELL_PATTERN, parseDay } from './parseDay.js'
import { DAY_SECONDS, isUnscheduled, parseTimeCell } from './parseTimeCell.js'

const HALF_DAY_SECONDS = DAY_SECONDS / 2

/** Programs export a plain date as its midnight. */
const MIDNIGHT_SUFFIX_PATTERN = /[ T]0?0:00(:00)?$/

function parseTimeField(row, field) {
  const values = parseTimeCell(row.values[field] ?? '')
  if (!values || (field === 'end' && values.length > 1)) {
    throw new CellError(field, 'This is not a time. Write only the local time, like "14:00" or "2:00 PM", or "tbd".')
  }
  return values
}

/** Returns the `{ day, time }` values of a date cell. A date column may hold times too. */
function parseDateField(row, field) {
  const text = row.values[field] ?? ''
  if (isUnscheduled(text)) return []

  const day = DAY_NUMBER_CELL_PATTERN.test(text)
    ? parseDay(`day ${text}`)
    : parseDayLabel(text.replace(MIDNIGHT_SUFFIX_PATTERN, ''))
  if (day) return [{ day, time: null }]

  const values = parseTimeCell(text)
  if (!values?.[0].day) {
    throw new CellError(field, 'This is not a date. Write it like "2027-03-20", "20 March", "Friday" or "Day 2".')
  }
  return values
}

/** In "9-11am" and "11-1pm", the start is the latest reading that is before the end. */
function inheritMeridiem(startTime, endTime) {
  if (startTime.clock !== 'either' || endTime.clock !== '12h') return startTime

  const lengthSeconds = (endTime.seconds - startTime.seconds + DAY_SECONDS) % HALF_DAY_SECONDS || HALF_DAY_SECONDS
  return { seconds: (endTime.seconds - lengthSeconds + DAY_SECONDS) % DAY_SECONDS, clock: '12h' }
}

function listDays(valuesByField) {
  return Object.entries(valuesByField).flatMap(([field, value]) => (value?.day ? { field, ...value.day } : []))
}

/**
 * Returns what `row` states: `startDays` and `endDays` (results of `parseDay`, each with its `field`), `startTime` and
 * `endTime` (or null), the `endField` that holds the end, `durationSeconds` (or null) and `isDateOpen` ("tbd").
 */
export function parseTimeColumns(row, parseDuration) {
  const dateValues = row.continuedFields.includes('date') ? [] : parseDateField(row, 'date')
  const startValues = parseTimeField(row, 'start')
  const [start, rangeEnd] = 'start' in row.headers ? startValues : dateValues
  const [end = rangeEnd] = parseTimeField(row, 'end')
  const [endDate] = parseDateField(row, 'end-date')
  const endField = end === rangeEnd ? 'start' : 'end'

  if (rangeEnd && end.time?.seconds !== rangeEnd.time.seconds) {
    throw new CellError('end', 'The start cell of this row gives a different end.')
  }
  return {
    startDays: listDays({ date: dateValues[0], start: startValues[0] }),
    endDays: listDays({ 'end-date': endDate, [endField]: end }),
    startTime: rangeEnd ? inheritMeridiem(start.time, rangeEnd.time) : (start?.time ?? null),
    endTime: end?.time ?? null,
    endField,
    durationSeconds: parseDuration(row.values.duration ?? ''),
    isDateOpen: /[a-z?]/i.test(row.values.date ?? '') && isUnscheduled(row.values.date),
  }
}
