// The Board of the seeded event for each role, with Filters and Save for offline.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { PORTS } from '../../dev/config.js'
import { openBoard, selectGrouping, toggleChips } from '../support/browser/boardSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { pressButton } from '../support/browser/itemSteps.js'
import { stallRequests } from '../support/browser/stallRequests.js'

async function openSeededBoard(login, openDevice) {
  const page = await openDevice(login)
  await openBoard(page, 'Northlight Summit')
  return page
}

test('the three groupings, as a producer', async ({ openDevice }) => {
  const page = await openSeededBoard(TEST_LOGINS.producer, openDevice)

  for (const grouping of ['Status', 'Location', 'Schedule']) {
    await selectGrouping(page, grouping)
    await captureScreenshots(page, `board-${grouping.toLowerCase()}`)
  }
})

test('Filters, the filtered Board and No matches, as a crew lead', async ({ openDevice }) => {
  const page = await openSeededBoard(TEST_LOGINS.lead, openDevice)

  await pressButton(page, 'Filters')
  await pressButton(page, 'Today only')
  await toggleChips(page, ['Me', 'Hall A', 'Done', 'In progress'])
  await captureScreenshots(page, 'filters')

  await pressButton(page, /^Apply/)
  await captureScreenshots(page, 'board-filtered')

  await page.getByRole('textbox', { name: 'Search items' }).fill('confetti')
  await expect(page.getByText('No matches')).toBeVisible()
  await captureScreenshots(page, 'board-no-matches')
})

test('the Board, as a vendor', async ({ openDevice }) => {
  const page = await openSeededBoard(TEST_LOGINS.vendor, openDevice)
  await captureScreenshots(page, 'board-vendor')
})

test('Save for offline', async ({ openDevice }) => {
  const page = await openSeededBoard(TEST_LOGINS.team, openDevice)

  await pressButton(page, 'Save for offline')
  await expect(page.getByText('Saved', { exact: true }).first()).toBeVisible()
  await captureScreenshots(page, 'board-save-offline')

  await stallRequests(page, PORTS.objectStore)
  await pressButton(page, /^Download/)
  await expect(page.getByText(/^Saving files/)).toBeVisible()
  await captureScreenshots(page, 'board-save-offline-progress')
})
