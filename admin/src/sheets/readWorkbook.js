// Reads XLSX workbooks.
import { read, SSF } from '@e965/xlsx'
import { AppError } from '@rigday/domain'
import { DateTime, Duration } from 'luxon'
import { assertRowNumber, MAX_ROW_NUMBER } from './limits.js'
import { cleanCell } from './text.js'

const SECONDS_PER_DAY = 86_400
const EPOCH_1900_MS = Date.UTC(1899, 11, 30)
const EPOCH_1904_MS = Date.UTC(1904, 0, 1)

/** A smaller serial number is a time of day, possibly one that a formula carried past midnight. */
const MIN_DATE_SERIAL = 366

/** Returns the value of a date or time cell as text that has one meaning in every locale. */
function formatSerial(serial, numberFormat, epochMs) {
  const seconds = Math.round(serial * SECONDS_PER_DAY)
  const isElapsedTime = /\[(h+|m+|s+)\]/i.test(numberFormat)
  if (isElapsedTime) return Duration.fromObject({ seconds }).toFormat('hh:mm:ss')

  const dateTime = DateTime.fromMillis(epochMs + seconds * 1000, { zone: 'utc' })
  const time = dateTime.toISOTime({ includeOffset: false, suppressMilliseconds: true })
  if (serial < MIN_DATE_SERIAL) return time
  return /h/i.test(numberFormat) ? `${dateTime.toISODate()} ${time}` : dateTime.toISODate()
}

function formatCell(cell, epochMs) {
  if (!cell) return ''

  const { t: type, v: value, w: displayedText, z: numberFormat, f: formula } = cell
  if (formula && (type === 'z' || value === undefined)) return '#N/A'
  if (type === 'n' && numberFormat && SSF.is_date(numberFormat)) return formatSerial(value, numberFormat, epochMs)
  if (type === 'n' && numberFormat?.includes('#,##')) return String(value)
  return cleanCell(displayedText ?? String(value ?? ''))
}

/** Records each merged range on the rows that it covers, and repeats its value in them. */
function applyMerges(rowsByIndex, ranges) {
  for (const { s: start, e: end } of ranges) {
    const firstRow = rowsByIndex[start.r]
    for (const row of rowsByIndex.slice(start.r, end.r + 1).filter(Boolean)) {
      row.cells[start.c] = firstRow?.cells[start.c] ?? ''
      row.merges.push({ firstColumnIndex: start.c, lastColumnIndex: end.c, isContinuation: row !== firstRow })
    }
  }
}

function readRows(worksheet, epochMs) {
  const rowsByIndex = Array.from(worksheet['!data'] ?? [], (rowCells = [], rowIndex) => {
    const cells = Array.from(rowCells, (cell) => formatCell(cell, epochMs))
    return cells.some(Boolean) ? { rowNumber: rowIndex + 1, cells, merges: [] } : null
  })
  applyMerges(rowsByIndex, worksheet['!merges'] ?? [])

  const rows = rowsByIndex.filter(Boolean)
  assertRowNumber(rows.at(-1)?.rowNumber ?? 0)
  return rows
}

function parseWorkbook(bytes) {
  try {
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellHTML: false,
      sheetStubs: true,
      sheetRows: MAX_ROW_NUMBER + 1,
    })
  } catch (cause) {
    const message = `The workbook cannot be read (${cause.message}). Save it again as XLSX, without a password.`
    throw new AppError('invalid_sheet', message, {}, { cause })
  }
}

/** Returns whether `bytes` are a ZIP file, as XLSX is, or an OLE file, as XLS and encrypted XLSX are. */
export function hasWorkbookSignature(bytes) {
  return ['504b0304', 'd0cf11e0'].includes(bytes.toString('hex', 0, 4))
}

/** Returns the visible sheets in `bytes`, each with its non-blank rows. */
export function readWorkbook(bytes) {
  const { SheetNames: names, Sheets: worksheets, Workbook: properties } = parseWorkbook(bytes)
  const epochMs = properties?.WBProps?.date1904 ? EPOCH_1904_MS : EPOCH_1900_MS
  return names
    .filter((_name, index) => !properties?.Sheets?.[index]?.Hidden)
    .map((name) => ({ name, rows: readRows(worksheets[name], epochMs) }))
}
