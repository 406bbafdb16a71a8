// Reads CSV and TSV files.
import { AppError } from '@rigday/domain'
import { parse } from 'csv-parse/sync'
import { maxBy } from 'es-toolkit'
import iconv from 'iconv-lite'
import { detect } from 'jschardet'
import { findHeader } from './findHeader.js'
import { assertRowNumber, HEADER_SEARCH_ROW_COUNT } from './limits.js'
import { cleanCell } from './text.js'

const DELIMITERS = [',', ';', '\t']
const DETECTED_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252']
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_records_with_error: true,
}

/** An opening quotation mark without a partner makes the parser read the following lines as part of its cell. */
function hasUnclosedQuote(cell) {
  return cell.startsWith('"') && cell.includes('\n') && cell.match(/"/g).length % 2 === 1
}

/** Returns the non-blank `rows`, and the number of the first row with an unclosed quotation mark, if there is one. */
function parseRows(text, options) {
  const result = { rows: [], malformedRowNumber: null }
  parse(text, {
    ...PARSER_OPTIONS,
    ...options,
    on_record(record, { records: rowNumber }) {
      const cells = record.map(cleanCell)
      if (!cells.some(Boolean)) return

      assertRowNumber(rowNumber)
      if (cells.some(hasUnclosedQuote)) result.malformedRowNumber ??= rowNumber
      result.rows.push({ rowNumber, cells, merges: [] })
    },
    on_skip(error) {
      result.malformedRowNumber ??= error.records + 1
    },
  })
  return result
}

/** Returns the sheet in `bytes`, split at the delimiter that gives the best header for `layout`. */
export function readDelimitedText(bytes, layout, encoding) {
  const text = iconv.decode(
    bytes,
    encoding ?? detect(bytes, { detectEncodings: DETECTED_ENCODINGS }).encoding ?? 'utf-8',
  )
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const { rows } = parseRows(text, { delimiter: candidate, to: HEADER_SEARCH_ROW_COUNT })
    return findHeader(rows, layout)?.score ?? 0
  })

  const { rows, malformedRowNumber } = parseRows(text, { delimiter })
  if (malformedRowNumber) {
    throw new AppError('invalid_sheet', `Row ${malformedRowNumber} opens a quotation mark (") that is not closed.`)
  }
  return { name: null, rows }
}
