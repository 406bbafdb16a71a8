// Reads CSV and TSV files.
import { AppError } from '@rigday/domain'
import { parse } from 'csv-parse/sync'
import { maxBy, trimEnd } from 'es-toolkit'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import { findHeader } from './findHeader.js'
import { assertRowNumber, HEADER_SEARCH_ROW_COUNT, MAX_SHEET_BYTES } from './limits.js'
import { cleanCell } from './text.js'

const DELIMITERS = [',', ';', '\t']
const DETECTION_OPTIONS = {
  maxBytes: MAX_SHEET_BYTES,
  includeEncodings: ['ascii', 'utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252'],
}
const LEGACY_ENCODING_WARNING = 'The file is read as Windows-1252. If its letters look wrong, pass --encoding.'
const MAX_ROW_LENGTH = 200_000
const PARSER_OPTIONS = {
  max_record_size: MAX_ROW_LENGTH,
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
  // Spreadsheet programs may write a million empty rows after the data.
  parse(trimEnd(text, [...DELIMITERS, ' ', '\r', '\n']), {
    ...PARSER_OPTIONS,
    ...options,
    on_record(record, { records: rowNumber }) {
      assertRowNumber(rowNumber)
      const cells = record.map(cleanCell)
      if (cells.some(hasUnclosedQuote)) result.malformedRowNumber ??= rowNumber
      if (cells.some(Boolean)) result.rows.push({ rowNumber, cells, merges: [] })
    },
    on_skip(error) {
      const rowNumber = error.records + 1
      if (error.code === 'CSV_MAX_RECORD_SIZE') {
        throw new AppError('invalid_sheet', `Row ${rowNumber} is too long, or has a quotation mark that is not closed.`)
      }
      result.malformedRowNumber ??= rowNumber
    },
  })
  return result
}

/** Returns the sheet in `bytes`, split at the delimiter that gives the best header for `layout`. */
export function readDelimitedText(bytes, layout, encoding) {
  const detectedEncoding = encoding ? null : chardet.detect(bytes, DETECTION_OPTIONS).encoding
  const text = iconv.decode(bytes, encoding ?? detectedEncoding ?? 'utf-8')
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const { rows } = parseRows(text, { delimiter: candidate, to: HEADER_SEARCH_ROW_COUNT })
    return findHeader(rows, layout)?.score ?? 0
  })

  const { rows, malformedRowNumber } = parseRows(text, { delimiter })
  if (malformedRowNumber && findHeader(rows, layout)) {
    throw new AppError('invalid_sheet', `Row ${malformedRowNumber} opens a quotation mark (") that is not closed.`)
  }
  return { name: null, rows, warnings: detectedEncoding === 'Windows-1252' ? [LEGACY_ENCODING_WARNING] : [] }
}
