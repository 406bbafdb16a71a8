// Quick Item when it is empty, filled in and invalid.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { openBoard, toggleChips } from '../support/browser/boardSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { pressButton } from '../support/browser/itemSteps.js'
import { createLongestBoard, LONGEST_TITLE } from '../support/browser/longestBoard.js'

/** Accepts the picker's own suggestion unless `dateTime` is given. */
async function pickTime(page, rowName, dateTime) {
  await pressButton(page, rowName)
  if (dateTime) await page.getByLabel('Date and time').fill(dateTime)
  await pressButton(page, 'Done')
}

async function pickAssignees(page, names) {
  await pressButton(page, /^Assignees/)
  await toggleChips(page, names)
  await pressButton(page, /^Save ·/)
}

test('Quick Item, empty and filled in', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await openBoard(page, 'Northlight Summit')
  await pressButton(page, 'Quick item')
  await captureScreenshots(page, 'quick-item-empty')

  await page.getByRole('textbox', { name: 'Title' }).fill('Extra chairs')
  await toggleChips(page, ['Hall B', 'stage'])
  await pickTime(page, /^Starts/)
  await pickAssignees(page, [/Priya/, /Dana/])
  await captureScreenshots(page, 'quick-item')
})

test('Quick Item with the longest content and invalid fields', async ({ openDevice }) => {
  const { event, producer } = await createLongestBoard()
  const page = await openDevice(producer)
  await openBoard(page, event.name)
  await pressButton(page, 'Quick item')

  await page.getByRole('textbox', { name: 'Title' }).fill(`${LONGEST_TITLE} today`)
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreenshots(page, 'quick-item-longest')

  await pickTime(page, /^Starts/, '2027-09-29T23:00')
  await pickTime(page, /^Ends/, '2027-09-29T02:00')
  await pickAssignees(page, [/^Bo/, /^Cy/, /^Di/, /^Ed/, /^Flo/])
  await pressButton(page, 'New tag')
  await page.getByRole('textbox', { name: 'New tag' }).fill(LONGEST_TITLE)
  await pressButton(page, 'Add tag')
  await page.getByText(/^The tag has/).scrollIntoViewIfNeeded()
  await captureScreenshots(page, 'quick-item-invalid')
})
