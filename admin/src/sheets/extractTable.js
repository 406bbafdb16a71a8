// Turns the rows below a header into rows of named values.
import { utils } from '@e965/xlsx'
import { AppError } from '@rigday/domain'
import { CellError, describeRow, mapRows, quoteText } from './cellErrors.js'
import { mapTableColumns } from './findHeader.js'

const DITTO_PATTERN = /^(["”〃]|''|ditto)$/i
const FORMULA_ERROR_PATTERN = /^#(REF!|VALUE!|N\/A|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!)$/

function assertUsableColumns(sheet, headerRow, columnIndexes, { requiredFields }) {
  const location = describeRow({ sheetName: sheet.name, rowNumber: headerRow.rowNumber })

  const missingField = requiredFields.find((field) => !columnIndexes.has(field))
  if (missingField) {
    throw new AppError(
      'invalid_sheet',
      `${location} has no ${missingField} column. Pass --column ${missingField}=HEADER.`,
    )
  }
  for (const columnIndex of columnIndexes.values()) {
    const header = headerRow.cells[columnIndex]
    if (headerRow.cells.filter((cell) => cell.toLowerCase() === header.toLowerCase()).length > 1) {
      throw new AppError('invalid_sheet', `${location} has two columns named ${quoteText(header)}. Rename one.`)
    }
  }
}

function describeUnusedColumns(sheet, headerRow, dataRows, usedColumnIndexes) {
  const warningsByColumnIndex = []
  for (const { rowNumber, cells } of dataRows) {
    cells.forEach((value, columnIndex) => {
      if (!value || usedColumnIndexes.includes(columnIndex) || warningsByColumnIndex[columnIndex]) return

      const header = headerRow.cells[columnIndex]
      warningsByColumnIndex[columnIndex] = header
        ? `Column ${quoteText(header)} is not used. To use it, pass --column FIELD=HEADER.`
        : `${describeRow({ sheetName: sheet.name, rowNumber })}, column ${utils.encode_col(columnIndex)}, ` +
          `value ${quoteText(value)}: The column has no header and is not used.`
    })
  }
  return warningsByColumnIndex.filter(Boolean)
}

function assertReadableValues({ values }) {
  for (const [field, value] of Object.entries(values)) {
    if (FORMULA_ERROR_PATTERN.test(value)) {
      throw new CellError(field, 'The formula has no result. Correct it in a spreadsheet program and save again.')
    }
    if (value.includes('\ufffd')) {
      throw new CellError(field, 'Some characters cannot be decoded. Save the sheet as UTF-8, or pass --encoding.')
    }
  }
}

/**
 * Returns `{ sheetName, titleRows, rows, warnings }`. `titleRows` are those above the header. Repeated headers are
 * left out of `rows`, each of which has:
 * - `headers` and `values`, by field, for the fields that have a column;
 * - `cells`, every cell by column index;
 * - `isMergedAcrossFields`, and `continuedFields`, whose cells are merged with the row above.
 */
export function extractTable(sheet, headerRow, layout) {
  const rowsBelowHeader = sheet.rows.slice(sheet.rows.indexOf(headerRow) + 1)
  const columnIndexes = mapTableColumns(headerRow.cells, rowsBelowHeader, layout)
  assertUsableColumns(sheet, headerRow, columnIndexes, layout)

  const fields = [...columnIndexes.keys()]
  const getCell = (row, field) => row.cells[columnIndexes.get(field)] ?? ''
  const headers = Object.fromEntries(fields.map((field) => [field, getCell(headerRow, field)]))
  const isHeader = (row) => fields.every((field) => getCell(row, field).toLowerCase() === headers[field].toLowerCase())
  const dataRows = rowsBelowHeader.filter((row) => !isHeader(row))

  function getMergedFields({ firstColumnIndex, lastColumnIndex }) {
    return fields.filter(
      (field) => columnIndexes.get(field) >= firstColumnIndex && columnIndexes.get(field) <= lastColumnIndex,
    )
  }

  const values = {}
  const rows = dataRows.map((row) => {
    for (const field of fields) {
      const value = getCell(row, field)
      values[field] = DITTO_PATTERN.test(value) ? (values[field] ?? '') : value
    }
    return {
      sheetName: sheet.name,
      rowNumber: row.rowNumber,
      headers,
      values: { ...values },
      cells: row.cells,
      isMergedAcrossFields: row.merges.some((merge) => getMergedFields(merge).length > 1),
      continuedFields: row.merges.filter((merge) => merge.isContinuation).flatMap(getMergedFields),
    }
  })
  mapRows(rows, assertReadableValues)

  const warnings = describeUnusedColumns(sheet, headerRow, dataRows, [...columnIndexes.values()])
  return { sheetName: sheet.name, titleRows: sheet.rows.slice(0, sheet.rows.indexOf(headerRow)), rows, warnings }
}
