// The handover of a change from its action to the stored record.
import { addComment, changeStatus, createQuickItem } from '../../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  createWritePathHarness,
  EVENT_ID,
  ITEM_ID,
  REPLY,
} from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectComments, selectItem } from '../../store/optimisticSelectors.js'
import { selectConfirmedActions } from '../../store/queueSlice.js'

const SNAPSHOT_TIMEOUT_MS = 3000

async function createPhoneWithConfirmedAction(input) {
  const phone = await createWritePathHarness()
  await phone.enqueue(input)
  await phone.requests[0].resolve()
  return phone
}

test('a confirmed action is removed without a read once a listener has delivered it', async () => {
  const phone = await createPhoneWithConfirmedAction(changeStatus('in_progress'))

  phone.receiveItem({ status: 'in_progress', version: 4, ...REPLY })
  await advanceTime(SNAPSHOT_TIMEOUT_MS)

  expect(phone.select(selectConfirmedActions)).toEqual([])
  expect(phone.refreshes).toEqual([])
})

test('a confirmed comment that no listener delivers shows until a read of the server succeeds', async () => {
  const phone = await createPhoneWithConfirmedAction(addComment('comment-1'))

  await advanceTime(SNAPSHOT_TIMEOUT_MS)
  expect(phone.refreshes).toMatchObject([{ eventId: EVENT_ID, itemId: ITEM_ID, sections: ['comments'] }])
  await phone.refreshes[0].reject('network')
  expect(phone.select(selectComments, ITEM_ID)).toHaveLength(1)

  await advanceTime(SNAPSHOT_TIMEOUT_MS)
  await phone.refreshes[1].resolve()
  expect(phone.select(selectConfirmedActions)).toEqual([])
})

test('a confirmed action stays visible while the listeners are offline', async () => {
  const phone = await createPhoneWithConfirmedAction(changeStatus('in_progress'))

  await phone.setListenerStatus('offline')
  await advanceTime(10 * SNAPSHOT_TIMEOUT_MS)

  expect(phone.select(selectItem, EVENT_ID, ITEM_ID).status).toBe('in_progress')
  expect(phone.refreshes).toEqual([])
})

test('a snapshot of a created comment confirms it without a reply', async () => {
  const phone = await createWritePathHarness()
  await phone.enqueue(addComment('comment-1'))
  const storedComment = { id: 'comment-1', body: 'Check rigging', ...REPLY }

  phone.receiveRecords('comments', ITEM_ID, [storedComment])
  await advanceTime()

  expect(phone.select(selectComments, ITEM_ID)).toEqual([storedComment])
  expect(await phone.readStoredActions()).toEqual([])
})

test.each([
  ['a status change', changeStatus('in_progress'), ITEM_ID],
  ['its creation', createQuickItem('quick-1'), 'quick-1'],
])('a late reply to %s does not restore a deleted item', async (description, input, itemId) => {
  const phone = await createWritePathHarness()
  await phone.enqueue(input)
  phone.receiveItem({ id: itemId, ...REPLY })
  await advanceTime()
  phone.receiveDeletion(itemId)

  await phone.requests[0].resolve()

  expect(phone.select(selectItem, EVENT_ID, itemId)).toBeUndefined()
})

test('a confirmed creation does not restore its item after a deletion', async () => {
  const phone = await createPhoneWithConfirmedAction(createQuickItem('quick-1'))

  phone.receiveItem({ id: 'quick-1', ...REPLY })
  phone.receiveDeletion('quick-1')

  expect(phone.select(selectItem, EVENT_ID, 'quick-1')).toBeUndefined()
})
