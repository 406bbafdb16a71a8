// Limits on the files that the importers read.
import { AppError } from '@rigday/domain'

export const MAX_SHEET_BYTES = 20_000_000
export const MAX_ROW_NUMBER = 50_000
export const HEADER_SEARCH_ROW_COUNT = 50

/** Throws `limit_exceeded` when `count` is greater than `limit`, as "`subject` has `count` `unit`". */
export function assertCount({ subject, count, unit, limit }) {
  if (count <= limit) return

  const [countText, limitText] = [count, limit].map((value) => value.toLocaleString('en-US'))
  throw new AppError('limit_exceeded', `${subject} has ${countText} ${unit}. The limit is ${limitText} ${unit}.`)
}

export function assertRowNumber(rowNumber) {
  if (rowNumber <= MAX_ROW_NUMBER) return

  const limitText = MAX_ROW_NUMBER.toLocaleString('en-US')
  throw new AppError('limit_exceeded', `The sheet has values in row ${rowNumber}. The limit is ${limitText} rows.`)
}
