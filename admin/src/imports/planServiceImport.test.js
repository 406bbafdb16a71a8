// Tests reading and matching vendor services.
import { writeSheet } from '../../../tests/support/sheetFiles.js'
import { planServiceImport } from './planServiceImport.js'
import { readServiceSheet } from './readServiceSheet.js'

const FORKLIFT = {
  id: 'forklift',
  itemId: 'item',
  name: 'Forklift',
  provider: 'Apex',
  quantity: 1,
  notes: 'With driver',
}
const ITEM = { id: 'item', itemNumber: '14', vendorServices: [FORKLIFT] }

async function planSheet(...lines) {
  const { services } = await readServiceSheet(writeSheet(...lines))
  return planServiceImport(services, [ITEM])
}

test('changes only the fields that have a column', async () => {
  const { changes } = await planSheet('Item,Service,Qty', '#14,Forklift,x2')

  expect(changes).toEqual([expect.objectContaining({ service: { ...FORKLIFT, quantity: 2 } })])
})

test('adds the same service from another provider, and lists the stored one', async () => {
  const { changes, missingServices } = await planSheet('Number,Service,Vendor', '14,Forklift,Lakeside')

  expect(changes[0].service).toEqual({
    itemId: 'item',
    name: 'Forklift',
    provider: 'Lakeside',
    quantity: 1,
    notes: null,
  })
  expect(missingServices).toMatchObject([{ service: FORKLIFT }])
})

test.each([
  ['99,Lift,1', 'column "Number", value "99": The event has no item with this number.'],
  ['14,Lift,1.200', 'column "Qty", value "1.200": This is not a whole number.'],
  ['14,Lift,1\n14,lift,2', 'Row 2 has the same service.'],
])('refuses %j', async (line, expectedMessage) => {
  await expect(planSheet('Number,Service,Qty', line)).rejects.toThrow(expectedMessage)
})
