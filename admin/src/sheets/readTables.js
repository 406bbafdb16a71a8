// Reads the tables of a CSV, TSV or XLSX file.
import { AppError } from '@rigday/domain'
import { isSubset } from 'es-toolkit'
import { quoteText } from './cellErrors.js'
import { extractTable } from './extractTable.js'
import { findHeader } from './findHeader.js'
import { HEADER_SEARCH_ROW_COUNT, MAX_SHEET_BYTES } from './limits.js'
import { readDelimitedText } from './readDelimitedText.js'
import { readInputFile } from './readInputFile.js'
import { hasWorkbookSignature, readWorkbook } from './readWorkbook.js'
import { getComparisonKey } from './text.js'

const LISTED_HEADER_COUNT = 4

function listSheetNames(sheets) {
  return sheets.map(({ name }) => quoteText(name)).join(', ')
}

/** A field with an override is required, unless the override is empty, which turns the field off. */
function applyHeaderOverrides(layout, headerOverrides) {
  const overriddenFields = Object.keys(headerOverrides).filter((field) => headerOverrides[field])
  return { ...layout, headerOverrides, requiredFields: [...new Set([...layout.requiredFields, ...overriddenFields])] }
}

function createMissingHeaderError(sheet, { requiredFields, headersByField, headerOverrides }) {
  const expectations = requiredFields.map((field) => {
    const headers = field in headerOverrides ? [headerOverrides[field]] : headersByField[field]
    return `${field} (${headers.slice(0, LISTED_HEADER_COUNT).map(quoteText).join(', ')})`
  })
  return new AppError(
    'invalid_sheet',
    `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows${sheet ? ` of sheet "${sheet.name}"` : ''} has a column ` +
      `for ${expectations.join(' and ')}. Use a CSV, TSV or XLSX file, or pass --column FIELD=HEADER.`,
  )
}

function findNamedSheet(sheets, name) {
  const sheet = sheets.find((candidate) => getComparisonKey(candidate.name) === getComparisonKey(name))
  if (!sheet) {
    throw new AppError(
      'invalid_input',
      `There is no sheet "${name}". The visible sheets are ${listSheetNames(sheets)}.`,
    )
  }
  return sheet
}

/** A sheet with the layout's `typicalFields` is preferred to a cover or a contact list with a known header. */
function findDefaultSheets(sheets, layout) {
  const sheetsWithHeader = sheets.filter(({ rows }) => findHeader(rows, layout))
  if (sheetsWithHeader.length === 0) throw createMissingHeaderError(null, layout)

  const typicalSheets = sheetsWithHeader.filter(({ rows }) =>
    isSubset(findHeader(rows, layout).fields, layout.typicalFields ?? []),
  )
  const candidates = typicalSheets.length > 0 ? typicalSheets : sheetsWithHeader
  if (candidates.length === 1 || candidates.every(({ name }) => layout.isCombinableSheet?.(name))) return candidates

  throw new AppError(
    'invalid_sheet',
    `Several sheets could hold the table: ${listSheetNames(candidates)}. Pass --sheet NAME for each one to read.`,
  )
}

/**
 * Returns `{ tables, warnings }` for the file at `path`; `extractTable` describes a table. Without `sheetNames`,
 * several sheets are read only if `layout.isCombinableSheet(name)` holds for each.
 */
export async function readTables(path, defaultLayout, { headerOverrides = {}, sheetNames = [], encoding } = {}) {
  const layout = applyHeaderOverrides(defaultLayout, headerOverrides)
  const bytes = await readInputFile(path, MAX_SHEET_BYTES)
  const isWorkbook = hasWorkbookSignature(bytes)
  const sheets = isWorkbook ? readWorkbook(bytes) : [readDelimitedText(bytes, layout, encoding)]
  const selectedSheets = new Set(
    isWorkbook && sheetNames.length > 0
      ? sheetNames.map((name) => findNamedSheet(sheets, name))
      : findDefaultSheets(sheets, layout),
  )

  const tables = [...selectedSheets].map((sheet) => {
    const header = findHeader(sheet.rows, layout)
    if (!header) throw createMissingHeaderError(sheet, layout)
    return extractTable(sheet, header.row, layout)
  })
  const skippedSheets = sheets.filter((sheet) => sheet.rows.length > 0 && !selectedSheets.has(sheet))
  const warnings = [
    ...sheets.flatMap((sheet) => sheet.warnings ?? []),
    ...skippedSheets.map(({ name }) => `Sheet "${name}" is not used.`),
    ...new Set(tables.flatMap((table) => table.warnings)),
  ]
  return { tables, warnings }
}
