// Reads a production schedule. It needs no server.
import { AppError, LIMITS } from '@rigday/domain'
import { CellError, describeCell, mapRows } from '../sheets/cellErrors.js'
import { assertCount } from '../sheets/limits.js'
import { readTables } from '../sheets/readTables.js'
import { isOutsideTwelveHourClock } from './clockRules.js'
import { createDayResolver, mayBeEventDay } from './createDayResolver.js'
import { createDurationParser } from './createDurationParser.js'
import { createTimeResolver } from './createTimeResolver.js'
import { assertNotDayHeading, findOpeningHeading, isHeading, parseHeading } from './headings.js'
import { ITEM_LAYOUT } from './itemLayout.js'
import { DAY_NUMBER_CELL_PATTERN } from './parseDay.js'
import { parseItemFields } from './parseItemFields.js'
import { parseTimeColumns } from './parseTimeColumns.js'

/** Bare numbers in the date column are day numbers only if they count from 0 or 1. */
function assertDayNumbers(rows) {
  const numberedRows = rows.filter(({ values }) => DAY_NUMBER_CELL_PATTERN.test(values.date))
  if (numberedRows.some(({ values }) => Number(values.date) <= 1)) return

  mapRows(numberedRows, ({ values }) => {
    throw new CellError(
      'date',
      `This could be a day of the month or of the event. Write a date or "Day ${values.date}".`,
    )
  })
}

/** Beside a date column, a Day column only shows where a new date is due. */
function assertDatesFollowDays(rows) {
  const dayRows = rows.filter(({ values }) => values.day)
  mapRows(dayRows, ({ values }, index) => {
    if (!values.date && values.day.toLowerCase() !== dayRows[index - 1]?.values.day.toLowerCase()) {
      throw new CellError('day', 'A new day starts here, but the date is blank. Fill it in.')
    }
  })
}

/** Returns the rows of `table`, each with either its `heading`, or its item `fields` and time `columns`. */
function parseRows(table, calendar) {
  const parseDuration = createDurationParser(table.rows)
  const rows = mapRows(table.rows, (row) => {
    if (isHeading(row)) return { ...row, heading: parseHeading(row) }

    assertNotDayHeading(row)
    return { ...row, fields: parseItemFields(row), columns: parseTimeColumns(row, parseDuration) }
  })

  const isFirstRowDated = rows[0]?.heading?.day || rows[0]?.columns?.startDays.length > 0
  const openingRow = isFirstRowDated ? null : findOpeningHeading(table)
  return openingRow && mayBeEventDay(openingRow.heading.day, calendar) ? [openingRow, ...rows] : rows
}

function resolveItems(rows, context) {
  const { applyHeading, resolveTimes } = createTimeResolver(context)
  const items = mapRows(rows, (row) => {
    if (row.heading) applyHeading(row, row.heading)
    return row.heading ? null : { ...row.fields, ...resolveTimes(row, row.columns), row }
  })
  return items.filter(Boolean)
}

/**
 * Returns `{ items, warnings }`. An item has the fields of `parseItemFields`, `startsAt` and `endsAt` in epoch
 * milliseconds or null, `isDateAssumed` and its `row`. `calendar` has `timeZone` and the optional `firstDate`,
 * `lastDate` and `dateOrder`. `sheetOptions` are those of `readTables`.
 */
export async function readItemSheet(path, calendar, sheetOptions) {
  const { tables, warnings } = await readTables(path, ITEM_LAYOUT, sheetOptions)
  const tableRows = tables.flatMap((table) => table.rows)
  const itemRows = tableRows.filter((row) => !isHeading(row))
  if (itemRows.length === 0) throw new AppError('invalid_sheet', 'The sheet has no row with a title below its header.')
  assertCount({ subject: 'The sheet', count: itemRows.length, unit: 'items', limit: LIMITS.itemsPerEvent })
  assertDayNumbers(tableRows)
  assertDatesFollowDays(itemRows)

  const rowsByTable = tables.map((table) => parseRows(table, calendar))
  const rows = rowsByTable.flat()
  const days = rows.flatMap(({ heading, columns }) =>
    heading ? (heading.day ?? []) : [...columns.startDays, ...columns.endDays],
  )
  const hasTwentyFourHourTimes = rows.some(({ columns }) =>
    [columns?.startTime, columns?.endTime].some(isOutsideTwelveHourClock),
  )

  const timedRows = rows.filter(({ columns }) => columns?.startTime)
  const unmarkedRow = timedRows.find(({ columns }) => columns.startTime.clock === 'either')
  if (unmarkedRow && !hasTwentyFourHourTimes && timedRows.every(({ columns }) => columns.startTime.clock !== '24h')) {
    warnings.push(`${describeCell(unmarkedRow, 'start')}: Starts without AM or PM are read as 24-hour times.`)
  }

  const context = { calendar, resolveDay: createDayResolver(days, calendar), hasTwentyFourHourTimes, warnings }
  return { items: rowsByTable.flatMap((parsedRows) => resolveItems(parsedRows, context)), warnings }
}
