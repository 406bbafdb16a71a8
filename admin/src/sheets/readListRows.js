// Reads a sheet whose rows do not depend on each other, such as a crew list.
import { AppError } from '@rigday/domain'
import { partition } from 'es-toolkit'
import { describeRow, quoteText } from './cellErrors.js'
import { readTables } from './readTables.js'

/** A heading is alone in the first column or in merged cells. A lone address is an incomplete row. */
function isSectionHeading({ cells, isMergedAcrossFields }) {
  const [text, ...otherTexts] = cells.filter(Boolean)
  return otherTexts.length === 0 && (text === cells[0] || isMergedAcrossFields) && !text.includes('@')
}

/** Returns `{ rows, warnings }` without section headings. The arguments are those of `readTables`. */
export async function readListRows(path, layout, sheetOptions) {
  const { tables, warnings } = await readTables(path, layout, sheetOptions)
  const [headings, rows] = partition(
    tables.flatMap((table) => table.rows),
    isSectionHeading,
  )
  if (rows.length === 0) throw new AppError('invalid_sheet', 'The sheet has no complete row below its header.')

  const describeHeading = (row) => `${describeRow(row)} has only ${quoteText(row.cells.find(Boolean))}. It is skipped.`
  return { rows, warnings: [...warnings, ...headings.map(describeHeading)] }
}
