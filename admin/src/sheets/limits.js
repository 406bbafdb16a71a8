// Limits on the files that the importers read.
import { AppError, LIMITS } from '@rigday/domain'

export const MAX_SHEET_BYTES = 20_000_000
export const MAX_ROW_NUMBER = 50_000
export const HEADER_SEARCH_ROW_COUNT = 50

function formatNumber(value) {
  return value.toLocaleString('en-US')
}

/** Throws `limit_exceeded` when `count` is greater than `limit`, as "`subject` has `count` `unit`". */
export function assertCount({ subject, count, unit, limit }) {
  if (count <= limit) return

  const [countText, limitText] = [count, limit].map(formatNumber)
  throw new AppError('limit_exceeded', `${subject} has ${countText} ${unit}. The limit is ${limitText} ${unit}.`)
}

export function assertRowNumber(rowNumber) {
  if (rowNumber <= MAX_ROW_NUMBER) return

  const [limitText, itemLimitText] = [MAX_ROW_NUMBER, LIMITS.itemsPerEvent].map(formatNumber)
  throw new AppError(
    'limit_exceeded',
    `The sheet has more than ${limitText} rows. The limit is ${itemLimitText} items in ${limitText} rows.`,
  )
}
