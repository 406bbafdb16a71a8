// Creating, numbering and deleting quick items.
import { jest } from '@jest/globals'
import { LIMITS } from '@rigday/domain'
import {
  createQuickItem,
  createTestEvent,
  createTestItem,
  deleteTestItem,
  event,
  firestore,
  lead,
  nonMember,
  otherEvent,
  producer,
  readItem,
  readItemRecords,
  readRecord,
  sendAction,
  updateTestItem,
} from './support/isolatedBackend.js'

const deleteQuickItem = (item) => sendAction(producer, item, { kind: 'deleteQuickItem' })

async function createEmptyEventId() {
  return (await createTestEvent({ members: [{ user: producer, role: 'producer' }] })).id
}

afterEach(() => jest.restoreAllMocks())

describe('createQuickItem', () => {
  test('stores a To do item with the given fields', async () => {
    const fields = {
      title: 'Extra chairs',
      locationId: event.locationIdsByName['Hall A'],
      assigneeIds: [lead.id],
      tags: ['seating'],
    }

    const item = await createQuickItem(fields)

    expect(item).toMatchObject({ ...fields, status: 'todo', source: 'onsite', createdBy: producer.id, version: 1 })
  })

  test('stores the same fields as an item from the web', async () => {
    const webItem = await readItem(await createTestItem(event))

    expect(Object.keys(await createQuickItem()).sort()).toEqual(Object.keys(webItem).sort())
  })

  test('stores the time window as Timestamps', async () => {
    const { id } = await createQuickItem({ startsAt: 1000, endsAt: 2000 })

    const { startsAt, endsAt } = (await firestore.doc(`items/${id}`).get()).data()
    expect([startsAt.toMillis(), endsAt.toMillis()]).toEqual([1000, 2000])
  })

  test('gives concurrent items of an event distinct numbers from Q1', async () => {
    const eventId = await createEmptyEventId()

    const items = await Promise.all([createQuickItem({ eventId }), createQuickItem({ eventId })])

    expect(items.map(({ itemNumber }) => itemNumber).sort()).toEqual(['Q1', 'Q2'])
  })

  test('does not reuse the number of a deleted item', async () => {
    const eventId = await createEmptyEventId()
    await deleteQuickItem(await createQuickItem({ eventId }))

    expect(await createQuickItem({ eventId })).toMatchObject({ itemNumber: 'Q2' })
  })

  test.each([
    ['location', 'unknown_location', { locationId: otherEvent.locationIdsByName.Pier }],
    ['member', 'unknown_member', { assigneeIds: [nonMember.id] }],
  ])('refuses a %s of another event', async (_, reason, fields) => {
    await expect(createQuickItem(fields)).rejects.toMatchObject({ reason })
  })

  test('refuses an item beyond the limit of the event', async () => {
    jest.replaceProperty(LIMITS, 'itemsPerEvent', 1)
    const eventId = await createEmptyEventId()
    await createQuickItem({ eventId })

    await expect(createQuickItem({ eventId })).rejects.toMatchObject({
      reason: 'limit_exceeded',
      details: { limitName: 'itemsPerEvent', limit: 1, value: 2 },
    })
  })

  test("refuses the id of another event's item", async () => {
    const { id } = await createTestItem(otherEvent)

    await expect(createQuickItem({ id })).rejects.toMatchObject({ reason: 'already_exists' })
  })

  test('refuses the id of a deleted item that has no tombstone yet', async () => {
    const item = await createTestItem(otherEvent)
    await deleteTestItem(item)

    await expect(createQuickItem({ id: item.id })).rejects.toMatchObject({ reason: 'already_exists' })
  })

  test('refuses an id that has a tombstone', async () => {
    const { id } = await firestore.collection('itemTombstones').add({ eventId: otherEvent.id })

    await expect(createQuickItem({ id })).rejects.toMatchObject({ reason: 'already_exists' })
  })
})

describe('deleteQuickItem', () => {
  test('replaces the item with a tombstone and keeps both steps in the log', async () => {
    const item = await createQuickItem()

    const { updatedAt } = await deleteQuickItem(item)

    expect(await readItem(item)).toBeNull()
    expect(await readRecord('itemTombstones', item.id)).toMatchObject({ eventId: event.id, deletedAt: updatedAt })
    expect((await readItemRecords(item, 'activity')).map(({ type }) => type).sort()).toEqual(['created', 'deleted'])
  })

  test('refuses an item that was completed and then reopened', async () => {
    const item = await updateTestItem(await createQuickItem(), { status: 'done' })
    await sendAction(producer, item, { kind: 'reopenItem' })

    await expect(deleteQuickItem(item)).rejects.toMatchObject({ reason: 'has_completion' })
  })

  test('refuses an item that the producer created on the web', async () => {
    const item = await createTestItem(event, { createdBy: producer.id })

    await expect(deleteQuickItem(item)).rejects.toMatchObject({ reason: 'not_permitted' })
  })
})
