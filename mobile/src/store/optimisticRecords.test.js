// The checklist counts on a card while checklist actions are unsent.
import { setEntryDone } from '../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  buildEntries,
  createWritePathHarness,
  EVENT_ID,
  ITEM_ID,
  REPLY,
} from '../../../tests/support/writePath/createWritePathHarness.js'
import { selectItem } from './optimisticSelectors.js'
import { resultRemoved } from './resultsSlice.js'

let phone

function getCounts() {
  const { checklistDoneCount, checklistTotalCount } = phone.select(selectItem, EVENT_ID, ITEM_ID)
  return `${checklistDoneCount}/${checklistTotalCount}`
}

beforeEach(async () => {
  phone = await createWritePathHarness()
  await phone.enqueue(setEntryDone('entry-1'))
})

test('count a tick after the item is closed', () => {
  phone.store.dispatch(resultRemoved({ name: 'checklist', id: ITEM_ID }))

  expect(getCounts()).toBe('1/3')
})

test('count a tick after a restart', async () => {
  phone = await phone.restart()

  expect(getCounts()).toBe('1/3')
})

test.each([
  ['an untick', setEntryDone('entry-1', false), '0/3'],
  ['the same tick again', setEntryDone('entry-1'), '1/3'],
  [
    'an added entry',
    { kind: 'addChecklistEntry', payload: { entryId: 'entry-4', text: 'Added', sortOrder: 3 } },
    '1/4',
  ],
  ['a deletion of the ticked entry', { kind: 'deleteChecklistEntry', payload: { entryId: 'entry-1' } }, '0/2'],
])('follow %s', async (description, input, expectedCounts) => {
  await phone.enqueue(input)

  expect(getCounts()).toBe(expectedCounts)
})

test('count a tick once when the snapshots precede the reply', async () => {
  phone.receiveItem({ checklistDoneCount: 1, ...REPLY })
  expect(getCounts()).toBe('1/3')

  phone.receiveRecords('checklist', ITEM_ID, buildEntries(['entry-1']))
  expect(getCounts()).toBe('1/3')

  await phone.requests[0].resolve()
  expect(getCounts()).toBe('1/3')
})

test('keep a tick when the reply precedes the snapshot', async () => {
  await phone.requests[0].resolve()

  expect(getCounts()).toBe('1/3')
})

test('keep both ticks when the later one is applied first', async () => {
  await phone.enqueue(setEntryDone('entry-2'))

  await phone.requests[1].resolve()
  phone.receiveItem({ checklistDoneCount: 1, ...REPLY })
  phone.receiveRecords('checklist', ITEM_ID, buildEntries(['entry-2']))
  await advanceTime(10_000)

  expect(getCounts()).toBe('2/3')
})

test("yield to teammates' ticks that the stored entries lack", () => {
  phone.receiveItem({ checklistDoneCount: 3, checklistTotalCount: 4, updatedAt: 1500 })

  expect(getCounts()).toBe('3/4')
})

test("yield to a teammate's untick of a confirmed tick", async () => {
  await phone.requests[0].resolve()

  phone.receiveItem({ checklistDoneCount: 0, updatedAt: REPLY.updatedAt + 1 })

  expect(getCounts()).toBe('0/3')
})

test('leave out a refused tick', async () => {
  await phone.requests[0].reject('not_found')

  expect(getCounts()).toBe('0/3')
})
