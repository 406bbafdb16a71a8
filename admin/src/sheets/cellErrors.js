// Errors and warnings that name the row, column and value that caused them.
import { AppError } from '@rigday/domain'
import * as v from 'valibot'
import { formatCount, joinLines } from './text.js'

const MAX_LISTED_ERROR_COUNT = 20
const MAX_QUOTED_LENGTH = 60

/** A problem with the cell of `field` in the row that `mapRows` is reading. */
export class CellError extends Error {
  constructor(field, message) {
    super(message)
    this.field = field
  }
}

export function quoteText(text) {
  const line = joinLines(text)
  return `"${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}"`
}

export function describeRow({ sheetName, rowNumber }) {
  if (!sheetName) return `Row ${rowNumber}`
  return rowNumber ? `Sheet "${sheetName}", row ${rowNumber}` : `Sheet "${sheetName}"`
}

export function describeCell(row, field) {
  if (row.heading) return `${describeRow(row)}, heading ${quoteText(row.heading.text)}`
  if (!(field in row.headers)) return describeRow(row)
  return `${describeRow(row)}, column ${quoteText(row.headers[field])}, value ${quoteText(row.values[field])}`
}

/** Returns the output of `schema` for `value`, or throws a CellError for `field`. */
export function parseCellValue(field, schema, value) {
  const result = v.safeParse(schema, value)
  if (!result.success) throw new CellError(field, result.issues[0].message)
  return result.output
}

/** Returns `rows.map(readRow)`. When calls throw CellError, throws one `invalid_sheet` error that lists them. */
export function mapRows(rows, readRow) {
  const problems = []
  const results = rows.map((row, index) => {
    try {
      return readRow(row, index)
    } catch (error) {
      if (!(error instanceof CellError)) throw error
      problems.push(`${describeCell(row, error.field)}: ${error.message}`)
    }
  })
  if (problems.length === 0) return results

  const unlistedCount = problems.splice(MAX_LISTED_ERROR_COUNT).length
  if (unlistedCount > 0) problems.push(`…and ${formatCount(unlistedCount, 'more row')}.`)
  throw new AppError('invalid_sheet', problems.join('\n'))
}

/** Like `mapRows`, for `records` that each have the `row` that they were read from. */
export function mapRecords(records, readRecord) {
  const rows = records.map(({ row }) => row)
  return mapRows(rows, (_row, index) => readRecord(records[index]))
}
