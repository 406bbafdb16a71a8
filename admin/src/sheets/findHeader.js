// Finds a sheet's header row and maps its columns to fields.
//
// A `layout` has `headersByField` (the accepted headers of each field, best first) and `requiredFields`.
import { maxBy } from 'es-toolkit'
import { HEADER_SEARCH_ROW_COUNT } from './limits.js'
import { getComparisonKey } from './text.js'

const NUMBER_PATTERN = /^#?\d+(\.\d*)?[a-z]?$/i

/** "Start time (CST)", "start_time" and "StartTime:" have one key, as do "Room" and "Room / Area". */
function getHeaderKey(header) {
  return getComparisonKey(header).replace(/\([^()]*\)|\/(?! ?time).*|[^\p{L}\p{N}#]/gu, '')
}

/** Returns a Map from field to column index. A column serves one field, and earlier fields choose first. */
function mapColumns(headers, { headersByField, headerOverrides = {} }) {
  const columnIndexes = new Map()
  const unusedKeys = Array.from(headers, (header = '') => getHeaderKey(header))

  function assignColumn(field, columnIndex = -1) {
    if (columnIndex < 0) return
    columnIndexes.set(field, columnIndex)
    unusedKeys[columnIndex] = null
  }

  for (const [field, override] of Object.entries(headerOverrides)) {
    const isOverride = (header) => header && getComparisonKey(header) === getComparisonKey(override)
    assignColumn(field, headers.findIndex(isOverride))
  }
  for (const [field, acceptedHeaders] of Object.entries(headersByField)) {
    if (field in headerOverrides) continue
    const candidateIndexes = acceptedHeaders.map((header) => unusedKeys.indexOf(getHeaderKey(header)))
    assignColumn(
      field,
      candidateIndexes.find((index) => index >= 0),
    )
  }
  return columnIndexes
}

/** Returns `{ row, fields, score }` for the row near the top that names the most fields, or undefined. */
export function findHeader(rows, layout) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row) => {
    const columnIndexes = mapColumns(row.cells, layout)
    if (!layout.requiredFields.every((field) => columnIndexes.has(field))) return []

    const recognizedFraction = columnIndexes.size / row.cells.filter(Boolean).length
    return { row, fields: [...columnIndexes.keys()], score: columnIndexes.size + recognizedFraction }
  })
  return maxBy(candidates, ({ score }) => score)
}

/** Returns a Map from field to column index. A column such as "Item" that holds numbers counts as "Item number". */
export function mapTableColumns(headers, dataRows, layout) {
  const numberKeys = layout.headersByField.number?.map(getHeaderKey) ?? []
  const overrideKeys = Object.values(layout.headerOverrides ?? {}).map(getHeaderKey)

  function isNumberColumn(header, columnIndex) {
    if (!header || overrideKeys.includes(getHeaderKey(header))) return false
    if (!numberKeys.includes(getHeaderKey(`${header} number`))) return false

    const values = dataRows.map(({ cells }) => cells[columnIndex]).filter(Boolean)
    return values.filter((value) => NUMBER_PATTERN.test(value)).length > values.length / 2
  }

  return mapColumns(
    headers.map((header, columnIndex) => (isNumberColumn(header, columnIndex) ? `${header} number` : header)),
    layout,
  )
}
