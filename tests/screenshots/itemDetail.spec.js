// Every tab and sheet of Item Detail for each role, on the development data, which these tests leave unchanged.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import {
  chooseStatus,
  closeSheet,
  getCommentField,
  openItem,
  openItemFromBoard,
  pressButton,
  selectTab,
} from '../support/browser/itemSteps.js'

const TAB_NAMES = ['Services', 'Checklist', 'Files', 'Activity', 'Comments']

async function switchToItem(page, itemNumber, tabName) {
  await pressButton(page, 'Back')
  await openItemFromBoard(page, { itemNumber }, tabName)
}

async function captureTabs(page, namePrefix) {
  for (const tabName of TAB_NAMES) {
    await selectTab(page, tabName)
    await captureScreenshots(page, `${namePrefix}-${tabName.toLowerCase()}`)
  }
}

async function captureSheet(page, buttonName, screenshotName) {
  await page.getByRole('button', { name: buttonName }).first().click()
  await captureScreenshots(page, screenshotName)
  await closeSheet(page)
}

test('Item Detail tabs, as a producer', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await openItem(page, { itemNumber: '14' })
  await captureTabs(page, 'item-tab')

  await page.getByText('#14 · Northlight Summit').click()
  await getCommentField(page).pressSequentially('@D')
  await captureScreenshots(page, 'item-mention-suggestions')

  await page.getByRole('button', { name: 'Options for your comment' }).click()
  await captureScreenshots(page, 'item-sheet-comment')
  await pressButton(page, 'Edit comment')
  await captureScreenshots(page, 'item-comment-edit')
})

test('Item Detail sheets, as a producer', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await openItem(page, { itemNumber: 'Q1' })
  await captureSheet(page, 'More actions', 'item-sheet-more')
  await captureSheet(page, 'Change status', 'item-sheet-status-forbidden')

  await switchToItem(page, '14')
  await captureSheet(page, 'Reassign', 'item-sheet-reassign')
  await captureSheet(page, 'Options for', 'item-sheet-entry')
  await chooseStatus(page, 'Blocked')
  await page.getByLabel('What is it waiting for? (optional)').fill('Lift is still in Hall B')
  await captureScreenshots(page, 'item-sheet-status')
})

test('Item Detail when done, flagged and in the viewer, as a producer', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await openItem(page, { itemNumber: '17' })
  await captureScreenshots(page, 'item-attention')

  await switchToItem(page, '8')
  await captureScreenshots(page, 'item-done')
  await pressButton(page, 'Open the completion photo')
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible()
  await captureScreenshots(page, 'item-viewer')
  await pressButton(page, 'Zoom in')
  await captureScreenshots(page, 'item-viewer-zoomed')
})

test('Item Detail when blocked, done and empty, as a crew lead', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.lead)
  await openItem(page, { itemNumber: '9' })
  await captureScreenshots(page, 'item-lead-blocked')
  await switchToItem(page, '8', 'Activity')
  await captureScreenshots(page, 'item-lead-done')
  await switchToItem(page, '45')
  await captureTabs(page, 'item-empty')
})

test('Item Detail with and without access, as a vendor', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.vendor)
  await openItem(page, { itemNumber: '22' })
  await captureScreenshots(page, 'item-vendor-checklist')
  await selectTab(page, 'Files')
  await page.getByText('Hall A floor plan.png').click()
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible()
  await pressButton(page, 'Close')
  await captureScreenshots(page, 'item-vendor-files')

  await page.goto('/events/northlight/items/northlight-14')
  await expect(page.getByText('You no longer have access')).toBeVisible()
  await captureScreenshots(page, 'item-no-access')
})
