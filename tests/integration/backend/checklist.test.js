// Checklist actions, and the trigger that recounts after other writers.
import { jest } from '@jest/globals'
import { handleChecklistEntryWritten } from '../../../backend/src/triggers/handleChecklistEntryWritten.js'
import {
  captureWrite,
  createTestItem,
  deleteTestItem,
  event,
  firestore,
  lead,
  producer,
  readItem,
  readItemRecords,
  readRecord,
  sendAction,
  updateTestItem,
} from './support/isolatedBackend.js'

const ADD_ENTRY = { kind: 'addChecklistEntry', payload: { entryId: 'added', text: 'Safeties', sortOrder: 2 } }

let item
let entryId

beforeEach(async () => {
  item = await createTestItem(event, { checklist: ['Motors', 'Truss'] })
  entryId = item.checklist[0].id
})

afterEach(() => jest.restoreAllMocks())

const setDone = (user, done) => sendAction(user, item, { kind: 'setChecklistEntryDone', payload: { entryId, done } })
const readEntry = (id = entryId) => readRecord(`items/${item.id}/checklist`, id)

async function readProgress() {
  const { checklistDoneCount, checklistTotalCount } = await readItem(item)
  return `${checklistDoneCount}/${checklistTotalCount}`
}

async function readLoggedChanges() {
  return (await readItemRecords(item, 'activity', { type: 'checklist' })).map(({ data }) => data)
}

describe('actions', () => {
  test('a tick writes one updatedAt to the entry and the item, and leaves the version', async () => {
    const { updatedAt } = await setDone(lead, true)

    expect(await readEntry()).toMatchObject({ done: true, doneBy: lead.id, doneByName: 'Diego Ruiz', updatedAt })
    expect(await readItem(item)).toMatchObject({ checklistDoneCount: 1, version: 1, updatedBy: lead.id, updatedAt })
    expect(await readLoggedChanges()).toEqual([{ change: 'ticked', text: 'Motors' }])
  })

  test('two ticks of one entry count once', async () => {
    await setDone(lead, true)
    await setDone(producer, true)

    expect(await readProgress()).toBe('1/2')
  })

  test('the last write wins', async () => {
    await setDone(lead, true)
    await setDone(producer, false)

    expect(await readEntry()).toMatchObject({ done: false, doneBy: null, doneByName: null })
    expect(await readProgress()).toBe('0/2')
  })

  test('an added entry is stored, counted and logged', async () => {
    await sendAction(lead, item, ADD_ENTRY)

    expect(await readEntry('added')).toMatchObject({ text: 'Safeties', sortOrder: 2, done: false })
    expect(await readProgress()).toBe('0/3')
    expect(await readLoggedChanges()).toEqual([{ change: 'added', text: 'Safeties' }])
  })

  test('an entry cannot be added under an id in use', async () => {
    await sendAction(lead, item, ADD_ENTRY)

    await expect(sendAction(producer, item, ADD_ENTRY)).rejects.toMatchObject({ reason: 'already_exists' })
    expect(await readProgress()).toBe('0/3')
  })

  test('an entry beyond the limit is refused', async () => {
    await updateTestItem(item, { checklistTotalCount: 200 })

    await expect(sendAction(lead, item, ADD_ENTRY)).rejects.toMatchObject({
      reason: 'limit_exceeded',
      details: { limitName: 'checklistEntriesPerItem', limit: 200, value: 201 },
    })
  })

  test('a renamed entry keeps its tick', async () => {
    await setDone(lead, true)

    await sendAction(lead, item, { kind: 'renameChecklistEntry', payload: { entryId, text: 'Chain motors' } })

    expect(await readEntry()).toMatchObject({ text: 'Chain motors', done: true })
  })

  test('deleting a ticked entry lowers both counts', async () => {
    await setDone(lead, true)

    await sendAction(lead, item, { kind: 'deleteChecklistEntry', payload: { entryId } })

    expect(await readEntry()).toBeNull()
    expect(await readProgress()).toBe('0/1')
  })
})

describe('trigger', () => {
  const captureEntryWrite = (write, id = entryId) =>
    captureWrite(`items/${item.id}/checklist/${id}`, { itemId: item.id }, write)
  const tickOnWeb = (entry) => entry.update({ done: true })

  test.each([
    ['tick', '1/2', () => captureEntryWrite(tickOnWeb)],
    ['addition', '0/3', () => captureEntryWrite((entry) => entry.create({ text: 'Trim', done: false }), 'web')],
    ['deletion', '0/1', () => captureEntryWrite((entry) => entry.delete())],
  ])('counts a %s on the web once, even if delivered twice', async (_, expectedProgress, captureEvent) => {
    const triggerEvent = await captureEvent()

    await handleChecklistEntryWritten(triggerEvent)
    await handleChecklistEntryWritten(triggerEvent)

    expect(await readProgress()).toBe(expectedProgress)
  })

  test('advances updatedAt and leaves the version', async () => {
    await handleChecklistEntryWritten(await captureEntryWrite(tickOnWeb))

    const { updatedAt, version } = await readItem(item)
    expect(updatedAt).toBeGreaterThan(item.updatedAt)
    expect(version).toBe(item.version)
  })

  test('recounts when the web unticks an entry that an action ticked', async () => {
    await setDone(lead, true)

    await handleChecklistEntryWritten(await captureEntryWrite((entry) => entry.update({ done: false })))

    expect(await readProgress()).toBe('0/2')
  })

  test('reaches the right counts when an action overtakes it', async () => {
    const triggerEvent = await captureEntryWrite(tickOnWeb, item.checklist[1].id)
    await setDone(lead, true)

    await handleChecklistEntryWritten(triggerEvent)

    expect(await readProgress()).toBe('2/2')
  })

  test('starts no transaction for a write that an action counted', async () => {
    const triggerEvent = await captureEntryWrite(() => setDone(lead, true))
    const runTransaction = jest.spyOn(firestore, 'runTransaction')

    await handleChecklistEntryWritten(triggerEvent)

    expect(runTransaction).not.toHaveBeenCalled()
  })

  test('does not restore a deleted item', async () => {
    await deleteTestItem(item)

    await handleChecklistEntryWritten(await captureEntryWrite((entry) => entry.delete()))

    expect(await readItem(item)).toBeNull()
  })
})
