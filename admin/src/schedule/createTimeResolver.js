// Resolves each row's start and end, reading a table from top to bottom.
import { CellError, describeCell, describeRow, quoteText } from '../sheets/cellErrors.js'
import { assertMeridiemKnown, getClockInterval, isAfterMidnight } from './clockRules.js'
import { formatDate, isNearEvent } from './createDayResolver.js'
import { DAY_SECONDS } from './parseTimeCell.js'
import { toEpochMs } from './toEpochMs.js'

/**
 * Returns `{ applyHeading, resolveTimes }`, to be called in row order: a day applies to the rows below it.
 * `hasTwentyFourHourTimes` is whether any time in the sheet can only be on the 24-hour clock.
 */
export function createTimeResolver({ calendar, resolveDay, hasTwentyFourHourTimes, warnings }) {
  const { timeZone, firstDate } = calendar
  let statedDate = null
  let isDateOpen = false
  let previousStartSeconds = 0

  function setDate(row, date) {
    if (firstDate && !statedDate?.equals(date) && !isNearEvent(date, calendar)) {
      warnings.push(`${describeRow(row)}: ${formatDate(date)} is far from the event's dates.`)
    }
    if (!statedDate?.equals(date)) previousStartSeconds = 0
    statedDate = date
    isDateOpen = false
  }

  /** A start cell may name the day after the row's date, for work after midnight. */
  function applyRowDays(row, startDays) {
    const [date, startCellDate = date] = startDays.map(resolveDay)
    const offsetSeconds = (startCellDate - date) / 1000
    if (offsetSeconds !== 0 && offsetSeconds !== DAY_SECONDS) {
      throw new CellError('start', `The date column of this row says ${formatDate(date)}.`)
    }
    setDate(row, startCellDate)
  }

  function getCurrentDate(field) {
    const date = statedDate ?? firstDate
    if (!date) throw new CellError(field, "This time has no date. Pass the event's first day as --date YYYY-MM-DD.")
    return date
  }

  function resolveStart(row, { startDays, startTime }) {
    const date = getCurrentDate('start')
    if (!hasTwentyFourHourTimes) assertMeridiemKnown(startTime, previousStartSeconds)

    const continuesNight = isAfterMidnight(startTime.seconds, previousStartSeconds)
    const isNextDay = continuesNight && startDays.length === 0
    if (continuesNight && previousStartSeconds < DAY_SECONDS) {
      const dateText = formatDate(date.plus({ days: isNextDay ? 1 : 0 }))
      warnings.push(`${describeCell(row, 'start')}: This follows an evening row. It is read as early on ${dateText}.`)
    }
    previousStartSeconds = startTime.seconds + (isNextDay ? DAY_SECONDS : 0)
    return { date, seconds: previousStartSeconds }
  }

  function resolveEnd(row, columns, start) {
    const { endDays, endTime } = columns
    if (endDays.length > 0) return { date: resolveDay(endDays.at(-1)), seconds: endTime.seconds }
    if (!start) return { date: getCurrentDate('end'), seconds: endTime.seconds }

    const intervalSeconds = getClockInterval(columns)
    if (endTime.seconds < columns.startTime.seconds && intervalSeconds > DAY_SECONDS / 2) {
      warnings.push(`${describeCell(row, columns.endField)}: This ends on the next day, after more than 12 hours.`)
    }
    return { date: start.date, seconds: start.seconds + intervalSeconds }
  }

  /** `heading` has the `text` of `row` and the `day` that it names, or null. */
  function applyHeading(row, { text, day }) {
    if (day) setDate(row, resolveDay(day))
    const effect = day ? `The rows below it are on ${formatDate(statedDate)}.` : 'It is skipped.'
    warnings.push(`${describeRow(row)}: ${quoteText(text)} is not an item. ${effect}`)
  }

  /** `columns` is the result of `parseTimeColumns`. `isDateAssumed` means that nothing above `row` names a day. */
  function resolveTimes(row, columns) {
    const { startDays, startTime, endTime, endField, durationSeconds } = columns
    if (startDays.length > 0) applyRowDays(row, startDays)
    else isDateOpen ||= columns.isDateOpen
    if (isDateOpen) return { startsAt: null, endsAt: null, isDateAssumed: false }

    const start = startTime && resolveStart(row, columns)
    const startsAt = start && (startTime.exactMs ?? toEpochMs({ ...start, timeZone, field: 'start' }))
    const statedEndMs =
      endTime && (endTime.exactMs ?? toEpochMs({ ...resolveEnd(row, columns, start), timeZone, field: endField }))
    const durationEndMs = startsAt && durationSeconds ? startsAt + durationSeconds * 1000 : null

    if (statedEndMs && statedEndMs < startsAt) throw new CellError(endField, 'The end is before the start.')
    if (statedEndMs && durationEndMs && statedEndMs !== durationEndMs) {
      warnings.push(`${describeCell(row, 'duration')}: This differs from the row's start and end, which are used.`)
    }
    return { startsAt, endsAt: statedEndMs ?? durationEndMs, isDateAssumed: statedDate === null }
  }

  return { applyHeading, resolveTimes }
}
