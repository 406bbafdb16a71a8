// Tests the commands that write events, items, services and files.
import { randomUUID } from 'node:crypto'
import { addActivity } from '../../../admin/src/records/activity.js'
import { commitBatch, readRecord, readRecords } from '../../../admin/src/records/documents.js'
import { createTestEvent, createTestItem, firestore, updateTestItem } from '../../support/fixtures.js'
import { writeSheet, writeTestFile } from '../../support/sheetFiles.js'
import { runEventCommand } from './commands.js'

let event

beforeEach(async () => {
  event = await createTestEvent()
})

const readItems = () => readRecords('items', { eventId: event.id })
const importItems = (line, ...options) =>
  runEventCommand(event, 'import-items', writeSheet('#,Task,Room,Checklist', line), ...options)

describe('save-event', () => {
  test('changes only the given fields', async () => {
    const storedEvent = await readRecord('events', event.id)

    await runEventCommand(event, 'save-event', '--no-require-photo')
    await runEventCommand(event, 'save-event', '--venue', 'The Foundry')

    expect(await readRecord('events', event.id)).toEqual({
      ...storedEvent,
      venue: 'The Foundry',
      requirePhotoOnComplete: false,
    })
  })

  test('names the options that a new event lacks', async () => {
    const saving = runEventCommand({ id: randomUUID() }, 'save-event', '--name', 'Gala')

    await expect(saving).rejects.toThrow('needs --venue, --time-zone, --start')
  })
})

describe('import-items', () => {
  test('changes nothing when the same sheet is imported again', async () => {
    await importItems(',Fly truss,Hall A,Inspect; Fly')
    const items = await readItems()

    const output = await importItems(',Fly truss,Hall A,Inspect; Fly')

    expect(output).toBe('Items: 0 new, 0 changed, 1 unchanged, 0 not in the sheet.\n')
    expect(await readItems()).toEqual(items)
  })

  test("updates the plan from a revised sheet and keeps the crew's work", async () => {
    await importItems('14,Fly truss,Hall A,Inspect; Level; Fly')
    const [item] = await readItems()
    const [entry] = await readRecords(`items/${item.id}/checklist`, { text: 'Inspect' })
    await firestore.doc(`items/${item.id}/checklist/${entry.id}`).update({ done: true })
    const crewFields = { status: 'done', completionPhotoFileId: 'photo', assigneeIds: ['diego'] }
    await updateTestItem(item, crewFields)

    await importItems('14,Fly truss to trim,Hall A,Clear deck; Inspect; Fly')

    expect(await readItems()).toMatchObject([
      { ...crewFields, title: 'Fly truss to trim', checklistDoneCount: 1, checklistTotalCount: 3 },
    ])
    const entries = await readRecords(`items/${item.id}/checklist`)
    expect(entries.sort((left, right) => left.sortOrder - right.sortOrder)).toMatchObject([
      { text: 'Clear deck', done: false },
      { text: 'Inspect', done: true },
      { text: 'Fly', done: false },
    ])
  })

  test("follows the web platform's contract when it changes an item", async () => {
    const item = await createTestItem(event, { updatedAt: 0, updatedBy: 'diego' })

    await importItems('1,Retitled')

    const [storedItem] = await readItems()
    expect(storedItem).toMatchObject({ version: 2, updatedBy: 'organizer' })
    expect(await readRecords(`items/${item.id}/activity`, { version: 2 })).toMatchObject([
      { type: 'updated', data: { fields: ['title'] }, createdAt: storedItem.updatedAt },
    ])
  })

  test('shows the changes and writes nothing with --dry-run', async () => {
    const output = await importItems('14,Fly truss,Hall A', '--dry-run')

    expect(output).toMatch(/New location: Hall A\nNew +#14 Fly truss/)
    expect([await readItems(), await readRecords('locations', { eventId: event.id })]).toEqual([[], []])
  })

  test('writes nothing when one row is wrong', async () => {
    await expect(importItems('1,Unload\n1,Sweep')).rejects.toThrow('Row 3, column "#", value "1"')

    expect(await readItems()).toEqual([])
  })
})

test('import-services changes nothing when the same sheet is imported again', async () => {
  const item = await createTestItem(event)
  const path = writeSheet('Number,Service,Provider,Qty', '1,Chain motors,Apex,6')
  await runEventCommand(event, 'import-services', path)

  expect(await runEventCommand(event, 'import-services', path)).toContain('0 new, 0 changed, 1 unchanged')
  expect(await readRecords(`items/${item.id}/services`)).toMatchObject([{ name: 'Chain motors', quantity: 6 }])
})

test("attach-file replaces the organizer's file of the same name", async () => {
  const item = await createTestItem(event)

  await runEventCommand(event, 'attach-file', '1', writeTestFile('Plot.pdf', 'v1'))
  await runEventCommand(event, 'attach-file', '#1', writeTestFile('Plot.pdf', 'version 2'))

  expect(await readRecords(`items/${item.id}/files`)).toMatchObject([{ name: 'Plot.pdf', sizeBytes: 9 }])
})

describe('delete-item', () => {
  test('deletes an item and logs it', async () => {
    const item = await createTestItem(event)

    await runEventCommand(event, 'delete-item', '1')

    expect(await readItems()).toEqual([])
    expect(await readRecords(`items/${item.id}/activity`, { type: 'deleted' })).toHaveLength(1)
  })

  test('needs --force once the crew has worked on the item', async () => {
    const item = await createTestItem(event)
    const actor = { id: 'diego', displayName: 'Diego Ruiz' }
    await commitBatch((batch) => addActivity(batch, item, { type: 'commented', data: {}, actor }))

    await expect(runEventCommand(event, 'delete-item', '1')).rejects.toThrow('Diego Ruiz has worked on #1')
    await expect(runEventCommand(event, 'delete-item', '1', '--force')).resolves.toContain('Deleted #1')
  })

  test('names a number that does not exist', async () => {
    await expect(runEventCommand(event, 'delete-item', '7')).rejects.toThrow('has no item #7')
  })
})
