// Replies and snapshots that arrive in either order, or not at all.
import { EventEmitter, once } from 'node:events'
import { randomUUID } from 'node:crypto'
import { addComment, changeStatus, createQuickItem, setEntryDone } from '../../support/writePath/actionInputs.js'
import { selectComments, selectItem } from '../../../mobile/src/store/optimisticSelectors.js'
import { selectConfirmedActions } from '../../../mobile/src/store/queueSlice.js'
import { selectStoredItem } from '../../../mobile/src/store/storedSelectors.js'
import { deleteTestItem } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { createEventClients } from './createEventClients.js'

/** Delays the next reply until the returned function is called. */
function delayNextReply(phone) {
  const emitter = new EventEmitter()
  const release = once(emitter, 'release')
  phone.nextInterceptors.push(async (request, sendRequest) => {
    const [reply] = await Promise.all([sendRequest(request), release])
    return reply
  })
  return () => emitter.emit('release')
}

test('a snapshot that arrives before the reply never counts a tick twice', async () => {
  const { phone, item, entryId } = await createEventClients()
  const releaseReply = delayNextReply(phone)
  await phone.enqueue(setEntryDone(entryId))
  const shownCounts = new Set()
  phone.client.store.subscribe(() => shownCounts.add(phone.getItem()?.checklistDoneCount))

  await waitUntil(() => expect(phone.select(selectStoredItem, item.eventId, item.id).checklistDoneCount).toBe(1))
  releaseReply()
  await phone.waitUntilSent()

  expect([...shownCounts]).toEqual([1])
})

test.each([
  ['a status change', () => changeStatus('in_progress'), 2],
  ['its creation', () => createQuickItem(randomUUID()), 1],
])('a late reply to %s never restores a deleted item', async (description, createInput, expectedVersion) => {
  const phone = await (await createEventClients()).openTeammatePhone()
  const releaseReply = delayNextReply(phone)
  const { eventId, itemId } = await phone.enqueue(createInput())
  await waitUntil(() => expect(phone.select(selectStoredItem, eventId, itemId)?.version).toBe(expectedVersion))
  await deleteTestItem(phone.select(selectStoredItem, eventId, itemId))
  await waitUntil(() => expect(phone.select(selectStoredItem, eventId, itemId)).toBeUndefined())

  releaseReply()
  await phone.waitUntilSent()

  expect(phone.select(selectItem, eventId, itemId)).toBeUndefined()
})

test('changes confirmed while their item is closed still show after a restart without a network', async () => {
  const { phone, item, entryId } = await createEventClients()
  phone.setOnline(false)
  await phone.enqueue(setEntryDone(entryId))
  await phone.enqueue(addComment('comment-1'))
  phone.closeItem()
  phone.setOnline(true)
  await phone.waitUntilSent()
  await waitUntil(() => expect(phone.select(selectConfirmedActions)).toEqual([]))

  phone.setOnline(false)
  await phone.restart()

  expect(phone.getItem().checklistDoneCount).toBe(1)
  expect(phone.select(selectComments, item.id)).toMatchObject([{ id: 'comment-1' }])
})
