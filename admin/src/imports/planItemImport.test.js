// Tests how a sheet is matched to, and merged into, the stored items.
import { DateTime } from 'luxon'
import { writeSheet } from '../../../tests/support/sheetFiles.js'
import { readItemSheet } from '../schedule/readItemSheet.js'
import { planItemImport } from './planItemImport.js'

const CALENDAR = { timeZone: 'UTC', firstDate: DateTime.utc(2027, 4, 16) }
const LOCATIONS = [{ id: 'hall', name: 'Hall A', sortOrder: 0 }]
const MEMBERS = [
  { userId: 'jose', displayName: "José O'Neil", email: 'jose@example.test' },
  { userId: 'smith', displayName: 'Smith & Sons, Inc.', email: 'smith@example.test' },
  { userId: 'alex1', displayName: 'Alex Kim', email: 'alex.kim@example.test' },
  { userId: 'alex2', displayName: 'Alex Kim', email: 'akim@example.test' },
]

const getTimeMs = (hour) => Date.UTC(2027, 3, 16, hour)

function createStoredItem(itemNumber, title, fields) {
  const emptyFields = { description: null, locationId: null, startsAt: null, endsAt: null, assigneeIds: [], tags: [] }
  return { id: `item-${itemNumber}`, itemNumber, title, source: 'web', ...emptyFields, ...fields }
}

async function planSheet(storedItems, ...lines) {
  const { items } = await readItemSheet(writeSheet(...lines), CALENDAR)
  return planItemImport(items, { event: CALENDAR, items: storedItems, locations: LOCATIONS, members: MEMBERS })
}

/** Returns the fields that the sheet changes, by item number. */
async function planChanges(storedItems, ...lines) {
  const { updates } = await planSheet(storedItems, ...lines)
  return Object.fromEntries(
    updates.map(({ storedItem, fields: { sheetBaseline, ...fields } }) => [storedItem.itemNumber, fields]),
  )
}

describe('matching', () => {
  const CHANGEOVERS = [8, 9].map((hour) => createStoredItem(String(hour), 'Changeover', { startsAt: getTimeMs(hour) }))

  test('matches by number, whatever the title', async () => {
    expect(await planChanges([createStoredItem('7', 'Unload')], '#,Task', '7,Unload trucks')).toEqual({
      7: { title: 'Unload trucks' },
    })
  })

  test('matches by title and location, whatever the row order', async () => {
    const items = [createStoredItem('1', 'Sweep'), createStoredItem('2', 'Sweep', { locationId: 'hall' })]

    expect(await planChanges(items, 'Task,Room,Tags', 'Sweep,HALL A,late', 'Sweep,,')).toEqual({
      2: { tags: ['late'] },
    })
  })

  test('matches a repeated title by start', async () => {
    const changes = await planChanges(CHANGEOVERS, 'Time,Task,Tags', '09:00,Changeover,audio', '08:00,Changeover,')

    expect(changes).toEqual({ 9: { tags: ['audio'] } })
  })

  test('refuses a repeated title whose start changed', async () => {
    const planning = planSheet(CHANGEOVERS, 'Time,Task', '08:00,Changeover', '09:15,Changeover')

    await expect(planning).rejects.toThrow('Row 3, column "Task", value "Changeover": This could be a new item or #9.')
  })

  test.each([
    ['two identical rows', ['Task', 'Sweep', 'Sweep'], 'Row 2 has the same title, location and start'],
    ['a number used twice', ['#,Task', '5,A', '5,B'], 'Row 2 has the same number'],
    ["a quick item's number", ['#,Task', 'Q1,A'], 'The app gives Q numbers'],
    ['renumbered rows', ['#,Task', '1,Inserted', '2,Unload'], 'This number belongs to "Unload", which is now in row 3'],
  ])('refuses %s', async (_fault, lines, expectedMessage) => {
    await expect(planSheet([createStoredItem('1', 'Unload')], ...lines)).rejects.toThrow(expectedMessage)
  })

  test('numbers new rows after the highest stored or listed number', async () => {
    const { newItems } = await planSheet([createStoredItem('3', 'Unload')], '#,Task', ',A', '10,B', ',C')

    expect(newItems.map(({ number }) => number)).toEqual(['11', '10', '12'])
  })

  test('lists planned items that the sheet lacks, but not quick items', async () => {
    const items = [createStoredItem('1', 'Unload'), createStoredItem('Q1', 'Easels', { source: 'onsite' })]

    expect((await planSheet(items, 'Task', 'Sweep')).missingItems).toMatchObject([{ itemNumber: '1' }])
  })

  test('creates each new location once', async () => {
    const { newLocations } = await planSheet([], 'Task,Room', 'A,Foyer', 'B,foyer', 'C,Hall A')

    expect(newLocations).toMatchObject([{ name: 'Foyer', sortOrder: 1 }])
  })
})

describe('merging', () => {
  const FIELDS = {
    description: 'Dock 2',
    locationId: 'hall',
    startsAt: getTimeMs(9),
    endsAt: getTimeMs(11),
    tags: ['a'],
  }
  const sheetBaseline = { assigneeIds: ['jose'], checklistEntryIds: ['entry'] }
  const ITEM = createStoredItem('1', 'Unload', { ...FIELDS, assigneeIds: ['jose'], sheetBaseline })

  test('leaves every field that has no column', async () => {
    expect(await planSheet([ITEM], 'Task', 'Unload')).toMatchObject({ newItems: [], updates: [], unchangedCount: 1 })
  })

  test('clears a field whose cell is blank', async () => {
    expect(await planChanges([ITEM], '#,Task,Room,Notes', '1,Unload,,')).toEqual({
      1: { locationId: null, description: null },
    })
  })

  test('keeps the length when a sheet without ends moves the start past the end', async () => {
    expect(await planChanges([ITEM], 'Time,Task', '14:00,Unload')).toEqual({
      1: { startsAt: getTimeMs(14), endsAt: getTimeMs(16) },
    })
  })

  test('clears the end when the time becomes tbd', async () => {
    expect(await planChanges([ITEM], 'Time,Task', 'tbd,Unload')).toEqual({ 1: { startsAt: null, endsAt: null } })
  })

  test('refuses to move an item to the first day when the sheet has no dates', async () => {
    const item = createStoredItem('1', 'Strike', { startsAt: getTimeMs(24 + 9) })

    await expect(planSheet([item], 'Time,Task', '10:00,Strike')).rejects.toThrow('#1 is on Saturday 17 April 2027')
  })

  test("keeps a producer's reassignment while the sheet's assignees are unchanged", async () => {
    expect(await planChanges([{ ...ITEM, assigneeIds: ['alex1'] }], 'Task,Owner', "Unload,José O'Neil")).toEqual({})
  })

  test("applies the sheet's additions and removals on top of a producer's reassignment", async () => {
    const changes = await planChanges(
      [{ ...ITEM, assigneeIds: ['jose', 'alex1'] }],
      'Task,Owner',
      'Unload,smith@example.test',
    )

    expect(changes).toEqual({ 1: { assigneeIds: ['alex1', 'smith'] } })
  })
})

describe('assignees', () => {
  test.each([
    ['jose o’neil', ['jose']],
    ['Smith & Sons, Inc.', ['smith']],
    ["José O'Neil and AKim@example.test", ['jose', 'alex2']],
    ['Alex Kim <akim@example.test>, Alex Kim <alex.kim@example.test>', ['alex2', 'alex1']],
  ])('resolves %s', async (text, expectedIds) => {
    const { newItems } = await planSheet([], 'Task,Owner', `A,"${text}"`)

    expect(newItems[0].assigneeIds).toEqual(expectedIds)
  })

  test('reports an unknown name once', async () => {
    const { warnings } = await planSheet([], 'Task,Owner', 'A,Stagehands', 'B,Stagehands')

    expect(warnings).toEqual(['Row 2: "Stagehands" is not a member and is assigned to no item.'])
  })

  test('refuses a name that two members share, naming both addresses', async () => {
    await expect(planSheet([], 'Task,Owner', 'A,Alex Kim')).rejects.toThrow(
      'akim@example.test or alex.kim@example.test',
    )
  })
})
