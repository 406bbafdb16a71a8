// Every tab and sheet of Item Detail for each role, on the development data, which these tests leave unchanged.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { getCards, openBoard } from '../support/browser/boardSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import {
  chooseStatus,
  closeSheet,
  getCommentField,
  openItemCard,
  pressButton,
  selectTab,
} from '../support/browser/itemSteps.js'

const TAB_NAMES = ['Services', 'Checklist', 'Files', 'Activity', 'Comments']

async function openSeededBoard(openDevice, user) {
  const page = await openDevice(user)
  await openBoard(page, 'Northlight Summit')
  return page
}

/** Starts on the Board. It searches, because most cards are outside the rendered part of the list. */
async function openSeededItem(page, itemNumber, tabName) {
  await page.getByLabel('Search items').fill(`#${itemNumber}`)
  await expect(getCards(page)).toHaveCount(1)
  await openItemCard(page, { itemNumber }, tabName)
}

async function switchToItem(page, itemNumber, tabName) {
  await pressButton(page, 'Back')
  await openSeededItem(page, itemNumber, tabName)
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
  const page = await openSeededBoard(openDevice, TEST_LOGINS.producer)
  await openSeededItem(page, '14')
  await captureTabs(page, 'item-tab')

  await page.getByText('#14 · Northlight Summit').click()
  await getCommentField(page).pressSequentially('@D')
  await captureScreenshots(page, 'item-mention-suggestions')

  await page.getByRole('button', { name: 'Options for your comment' }).click()
  await captureScreenshots(page, 'item-sheet-comment')
  await pressButton(page, 'Edit comment')
  await captureScreenshots(page, 'item-comment-edit')

  await selectTab(page, 'Files')
  await captureSheet(page, 'Options for', 'item-sheet-file')
  await page.context().setOffline(true)
  await page.getByText('Point 3 bridle.png').click()
  await expect(page.getByText('Not saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'item-viewer-not-saved')
})

test('Item Detail sheets, as a producer', async ({ openDevice }) => {
  const page = await openSeededBoard(openDevice, TEST_LOGINS.producer)
  await openSeededItem(page, 'Q1')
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
  const page = await openSeededBoard(openDevice, TEST_LOGINS.producer)
  await openSeededItem(page, '17')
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
  const page = await openSeededBoard(openDevice, TEST_LOGINS.lead)
  await openSeededItem(page, '9')
  await captureScreenshots(page, 'item-lead-blocked')
  await switchToItem(page, '8', 'Activity')
  await captureScreenshots(page, 'item-lead-done')
  await switchToItem(page, '45')
  await captureTabs(page, 'item-empty')
})

test('Item Detail with and without access, as a vendor', async ({ openDevice }) => {
  const page = await openSeededBoard(openDevice, TEST_LOGINS.vendor)
  await openSeededItem(page, '22')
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
