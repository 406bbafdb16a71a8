// The Board, Filters and Quick Item against the emulators.
import { applyFilters, getCards, getRowTitles, openBoard, selectGrouping } from '../support/browser/boardSteps.js'
import { openCard } from '../support/browser/completionSteps.js'
import { expect, test } from '../support/browser/fixtures.js'
import { chooseStatus, createEventWithCrew, pressButton } from '../support/browser/itemSteps.js'
import { createTestItem } from '../support/fixtures.js'
import { readRecords } from '../../admin/src/records/documents.js'

const LIVE_UPDATE_TIMEOUT_MS = 2000

let crew

async function openBoardAs(user, openDevice) {
  const page = await openDevice(user)
  await openBoard(page, crew.event.name)
  return page
}

function createItems(itemFields) {
  return Promise.all(itemFields.map((fields) => createTestItem(crew.event, fields)))
}

test.beforeEach(async () => {
  crew = await createEventWithCrew()
})

test('acceptance 2: a status change on one device appears on another within 2 seconds', async ({ openDevice }) => {
  await createItems([{ title: 'Fly truss' }])
  const [pageA, pageB] = await Promise.all([openBoardAs(crew.lead, openDevice), openBoardAs(crew.producer, openDevice)])
  await expect(getCards(pageB)).toHaveAccessibleName(/To do/)
  await openCard(pageA, 'Fly truss')
  await chooseStatus(pageA, 'In progress')

  await pressButton(pageA, 'Save')

  await expect(getCards(pageB)).toHaveAccessibleName(/In progress/, { timeout: LIVE_UPDATE_TIMEOUT_MS })
  expect(await getRowTitles(pageB)).toEqual(['In progress', 'Fly truss'])
})

test('acceptance 3: searching "stage" with the Hall B filter shows exactly one card', async ({ openDevice }) => {
  const { 'Hall A': hallAId, 'Hall B': hallBId } = crew.event.locationIdsByName
  await createItems([
    { title: 'Fly truss', tags: ['stage'], locationId: hallAId },
    { title: 'Skirt the risers', tags: ['stage'], locationId: hallBId },
    { title: 'Tape the edges', tags: ['stage'] },
    { title: 'Set chairs', locationId: hallBId },
  ])
  const page = await openBoardAs(crew.lead, openDevice)

  await page.getByRole('textbox', { name: 'Search items' }).fill('stage')
  await expect(getCards(page)).toHaveCount(3)
  await applyFilters(page, ['Hall B'])

  await expect(getCards(page)).toHaveText([/Skirt the risers/])
})

test('acceptance 4: grouping by Location puts items without one under "No location"', async ({ openDevice }) => {
  const { 'Hall A': hallAId, 'Hall B': hallBId } = crew.event.locationIdsByName
  await createItems([
    { title: 'Charge radios' },
    { title: 'Fly truss', locationId: hallBId },
    { title: 'Set chairs', locationId: hallAId },
  ])
  const page = await openBoardAs(crew.lead, openDevice)
  await expect.poll(() => getRowTitles(page)).toEqual(['To do', 'Charge radios', 'Fly truss', 'Set chairs'])

  await selectGrouping(page, 'Location')

  await expect
    .poll(() => getRowTitles(page))
    .toEqual(['Hall A', 'Set chairs', 'Hall B', 'Fly truss', 'No location', 'Charge radios'])
})

test('acceptance 8: a vendor assigned 2 of 10 items sees only those 2', async ({ openDevice }) => {
  await createItems(
    Array.from({ length: 10 }, (_, index) => ({
      title: `Booth ${index}`,
      assigneeIds: [[3, 7].includes(index) ? crew.vendor.id : crew.lead.id],
    })),
  )

  const page = await openBoardAs(crew.vendor, openDevice)

  await expect.poll(() => getRowTitles(page)).toEqual(['To do', 'Booth 3', 'Booth 7'])
})

test('acceptance 9: a quick item appears, is deleted, and both steps are logged', async ({ openDevice }) => {
  const page = await openBoardAs(crew.producer, openDevice)

  await pressButton(page, 'Add quick item')
  await page.getByRole('textbox', { name: 'Title' }).fill('Extra chairs')
  await pressButton(page, 'Save item')
  await expect(getCards(page)).toHaveAccessibleName('Extra chairs, item Q1, To do')
  const [item] = await readRecords('items', { eventId: crew.event.id })

  await openCard(page, 'Extra chairs')
  await pressButton(page, 'More actions')
  await pressButton(page, /^Delete item/)

  await expect(page.getByText('No items yet.')).toBeVisible()
  const readActivityTypes = async () => (await readRecords(`items/${item.id}/activity`)).map(({ type }) => type).sort()
  await expect.poll(readActivityTypes).toEqual(['created', 'deleted'])
  expect(await readRecords('items', { eventId: crew.event.id })).toEqual([])
})

test("a phone in another time zone shows the schedule in the event's", async ({ openDevice }) => {
  await createItems([
    { title: 'Strike', startsAt: Date.parse('2025-03-11T23:00-05:00'), endsAt: Date.parse('2025-03-12T02:00-05:00') },
  ])
  const page = await openBoardAs(crew.lead, openDevice)

  await selectGrouping(page, 'Schedule')

  await expect(page.getByRole('tab')).toHaveText(['Tue, Mar 11'])
  await expect(getCards(page)).toContainText('11:00 PM')
})

test('a long schedule opens at the Now line', async ({ openDevice }) => {
  await createItems(Array.from({ length: 24 }, (_, index) => ({ startsAt: Date.now() + (index - 16) * 3_600_000 })))
  const page = await openBoardAs(crew.lead, openDevice)

  await selectGrouping(page, 'Schedule')

  await expect(page.getByText(/^Now \d/)).toBeInViewport()
})
