// Reads a list of vendor services.
import { descriptionSchema, LIMITS } from '@rigday/domain'
import * as v from 'valibot'
import { ITEM_NUMBER_HEADERS } from '../schedule/itemLayout.js'
import { normalizeItemNumber } from '../schedule/parseItemFields.js'
import { CellError, mapRows, parseCellValue } from '../sheets/cellErrors.js'
import { assertCount } from '../sheets/limits.js'
import { readListRows } from '../sheets/readListRows.js'
import { joinLines } from '../sheets/text.js'

const MAX_SERVICE_COUNT = 10_000
const QUANTITY_PATTERN = /^[x×]? ?(\d{1,9})(?:[.,]00?)? ?(?:[x×]|pcs?\.?|ea\.?)?$/i

export const SERVICE_LAYOUT = {
  requiredFields: ['number', 'name'],
  headersByField: {
    name: ['Service', 'Service name', 'Name', 'Equipment', 'Product', 'Description', 'Item'],
    number: [...ITEM_NUMBER_HEADERS, 'Item'],
    provider: ['Provider', 'Vendor', 'Supplier', 'Company'],
    quantity: ['Quantity', 'Qty', 'Count', 'Units'],
    notes: ['Notes', 'Note', 'Comments', 'Remarks', 'Details', 'Description'],
  },
}

const lineSchema = v.pipe(
  v.string(),
  v.transform(joinLines),
  v.maxLength(LIMITS.titleLength, `This has more than ${LIMITS.titleLength} characters.`),
)

function parseQuantity(text) {
  const digits = QUANTITY_PATTERN.exec(text || '1')?.[1]
  if (!digits) throw new CellError('quantity', 'This is not a whole number. Write it without separators, like 1200.')
  return Number(digits)
}

function parseService(row) {
  const { number, name, provider, quantity, notes } = row.values
  if (!number) throw new CellError('number', 'The row has no item number.')
  if (!name) throw new CellError('name', 'The row has no service name.')

  const fields = {
    name: parseCellValue('name', lineSchema, name),
    ...(provider !== undefined && { provider: parseCellValue('provider', lineSchema, provider) }),
    ...(quantity !== undefined && { quantity: parseQuantity(quantity) }),
    ...(notes !== undefined && { notes: parseCellValue('notes', descriptionSchema, notes) }),
  }
  return { itemNumber: normalizeItemNumber(number), fields, row }
}

/** Returns `{ services, warnings }`. A service has `itemNumber`, its `row`, and the `fields` that have a column. */
export async function readServiceSheet(path, sheetOptions) {
  const { rows, warnings } = await readListRows(path, SERVICE_LAYOUT, sheetOptions)
  assertCount({ subject: 'The sheet', count: rows.length, unit: 'services', limit: MAX_SERVICE_COUNT })
  return { services: mapRows(rows, parseService), warnings }
}
