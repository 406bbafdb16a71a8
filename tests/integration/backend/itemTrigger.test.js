// The trigger on items: notifications, `updatedAt` and deletion.
import { randomUUID } from 'node:crypto'
import { FieldValue } from 'firebase-admin/firestore'
import { handleItemWritten } from '../../../backend/src/triggers/handleItemWritten.js'
import {
  attachFile,
  captureWrite,
  createQuickItem,
  createTestItem,
  deleteTestItem,
  event,
  firestore,
  lead,
  nonMember,
  producer,
  readItem,
  readRecord,
  readRecords,
  secondProducer,
  sendAction,
  updateTestItem,
  vendor,
} from './support/isolatedBackend.js'

let item

beforeEach(async () => {
  item = await createTestItem(event, {
    title: 'Tie in feeder',
    status: 'in_progress',
    assigneeIds: [vendor.id],
    checklist: ['Cams'],
  })
})

const captureItemWrite = (write, { id } = item) => captureWrite(`items/${id}`, { itemId: id }, write)
const captureAction = (kind, payload) => captureItemWrite(() => sendAction(producer, item, { kind, payload }))
const captureWebEdit = (fields) => captureItemWrite(() => updateTestItem(item, fields))
const readNotifications = ({ id } = item) => readRecords('notifications', { itemId: id })

describe('notifications', () => {
  test('flagging notifies the assignees', async () => {
    await handleItemWritten(await captureAction('setNeedsAttention', { needsAttention: true }))

    expect(await readNotifications()).toMatchObject([
      {
        userId: vendor.id,
        type: 'attention',
        attentionReason: 'flagged',
        title: 'Needs your attention',
        text: 'Tie in feeder',
        context: 'Northlight Summit',
      },
    ])
  })

  test('blocking notifies the producers other than the actor, with the reason', async () => {
    await handleItemWritten(await captureAction('changeStatus', { status: 'blocked', blockedReason: 'No power' }))

    expect(await readNotifications()).toMatchObject([
      {
        userId: secondProducer.id,
        attentionReason: 'blocked',
        title: 'Tie in feeder is blocked',
        text: 'Maya Okafor: No power',
      },
    ])
  })

  test('reassigning notifies the added assignees other than the actor', async () => {
    await handleItemWritten(await captureAction('assignItem', { assigneeIds: [vendor.id, lead.id, producer.id] }))

    expect(await readNotifications()).toMatchObject([
      { userId: lead.id, type: 'assigned_item', title: 'Maya Okafor assigned you an item' },
    ])
  })

  test('reassigning on the web notifies only members', async () => {
    await handleItemWritten(await captureWebEdit({ assigneeIds: [lead.id, nonMember.id] }))

    expect(await readNotifications()).toMatchObject([{ userId: lead.id, title: 'You were assigned an item' }])
  })

  test.each([
    ['a quick item notifies', 1, createQuickItem],
    ['an imported item does not notify', 0, (fields) => createTestItem(event, fields)],
  ])('%s its assignees', async (_, expectedCount, createItem) => {
    const newItem = { id: randomUUID(), assigneeIds: [lead.id] }

    await handleItemWritten(await captureItemWrite(() => createItem(newItem), newItem))

    expect(await readNotifications(newItem)).toHaveLength(expectedCount)
  })

  test('an edit of an item that is already flagged and blocked notifies nobody', async () => {
    await updateTestItem(item, { needsAttention: true, status: 'blocked' })

    await handleItemWritten(await captureWebEdit({ title: 'Tie in 200 A feeder' }))

    expect(await readNotifications()).toEqual([])
  })

  test('a console edit notifies the assignee who made the previous change', async () => {
    await sendAction(vendor, item, { kind: 'changeStatus', payload: { status: 'todo' } })

    await handleItemWritten(await captureItemWrite((reference) => reference.update({ needsAttention: true })))

    expect(await readNotifications()).toMatchObject([{ userId: vendor.id }])
  })

  test('a second delivery neither repeats a notification nor marks it unread', async () => {
    const triggerEvent = await captureWebEdit({ needsAttention: true })
    await handleItemWritten(triggerEvent)
    const [{ id }] = await readNotifications()
    await firestore.doc(`notifications/${id}`).update({ read: true })

    await handleItemWritten(triggerEvent)

    expect(await readNotifications()).toMatchObject([{ id, read: true }])
  })

  test('flagging a second time notifies again', async () => {
    for (const needsAttention of [true, false, true]) await handleItemWritten(await captureWebEdit({ needsAttention }))

    expect(await readNotifications()).toHaveLength(2)
  })

  test.each([
    ['the vendor was unassigned', () => updateTestItem(item, { assigneeIds: [] })],
    ['the item was deleted', () => deleteTestItem(item)],
  ])('a delivery after %s notifies nobody', async (_, makeLaterChange) => {
    const triggerEvent = await captureWebEdit({ needsAttention: true })
    await makeLaterChange()

    await handleItemWritten(triggerEvent)

    expect(await readNotifications()).toEqual([])
  })
})

describe('updatedAt', () => {
  const captureConsoleEdit = (fields) => captureItemWrite((reference) => reference.update(fields))

  test.each([
    ['unchanged', { title: 'Edited in the console' }],
    ['missing', { updatedAt: FieldValue.delete() }],
    ['not a Timestamp', { updatedAt: 'today' }],
  ])('is set, without a new version, when a write leaves it %s', async (_, fields) => {
    await handleItemWritten(await captureConsoleEdit(fields))

    const storedItem = await readItem(item)
    expect(storedItem.updatedAt).toBeGreaterThan(item.updatedAt)
    expect(storedItem.version).toBe(item.version)
  })

  test("the trigger's own write causes no further write", async () => {
    const consoleEdit = await captureConsoleEdit({ title: 'Edited in the console' })
    const triggerWrite = await captureItemWrite(() => handleItemWritten(consoleEdit))

    const { data } = await captureItemWrite(() => handleItemWritten(triggerWrite))

    expect(data.after.updateTime).toEqual(data.before.updateTime)
  })

  test('a late delivery does not restore a deleted item', async () => {
    const consoleEdit = await captureConsoleEdit({ title: 'Edited in the console' })
    await deleteTestItem(item)

    await handleItemWritten(consoleEdit)

    expect(await readItem(item)).toBeNull()
  })
})

describe('deletion', () => {
  const captureDeletion = () => captureItemWrite(() => deleteTestItem(item))
  const readTombstone = () => readRecord('itemTombstones', item.id)

  test('writes a tombstone that a second delivery leaves unchanged', async () => {
    const triggerEvent = await captureDeletion()
    await handleItemWritten(triggerEvent)
    const { deletedAt } = await readTombstone()

    await handleItemWritten(triggerEvent)

    expect(await readTombstone()).toEqual({ id: item.id, eventId: event.id, deletedAt })
  })

  test("deletes the item's records except its Activity log", async () => {
    const itemReference = firestore.doc(`items/${item.id}`)
    await attachFile(lead, item)
    for (const name of ['services', 'comments']) await itemReference.collection(name).add({ itemId: item.id })

    await handleItemWritten(await captureDeletion())

    expect((await itemReference.listCollections()).map(({ id }) => id)).toEqual(['activity'])
  })

  test('leaves an item alone that was restored before the trigger ran', async () => {
    const triggerEvent = await captureDeletion()
    await createTestItem(event, { id: item.id })

    await handleItemWritten(triggerEvent)

    expect(await readTombstone()).toBeNull()
  })
})
