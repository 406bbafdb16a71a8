// Test data and taps shared by the browser tests of Item Detail.
import { expect } from '@playwright/test'
import { createTestEvent, createTestUser } from '../fixtures.js'
import { openCard } from './completionSteps.js'

const EVENT_NAME = 'Northlight Summit'
const NAMES_BY_ROLE = { producer: 'Maya Okafor', crew_lead: 'Diego Ruiz', vendor: 'Dana Kim' }

/** Returns `{ event, producer, lead, vendor }` for a new event with one user in each of those roles. */
export async function createEventWithCrew() {
  const members = await Promise.all(
    Object.entries(NAMES_BY_ROLE).map(async ([role, displayName]) => ({
      role,
      user: await createTestUser({ displayName }),
    })),
  )
  const event = await createTestEvent({ name: EVENT_NAME, members, locationNames: ['Hall A', 'Hall B'] })
  const [producer, lead, vendor] = members.map((member) => member.user)
  return { event, producer, lead, vendor }
}

/** Starts on the Board, with the card of `item` on screen. */
export async function openItemCard(page, item, tabName = 'Checklist') {
  await page.getByRole('button', { name: `, item ${item.itemNumber},` }).click()
  await selectTab(page, tabName)
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden()
}

/** Starts on Event List. */
export async function openItem(page, item, tabName) {
  await openCard(page, EVENT_NAME)
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  await openItemCard(page, item, tabName)
}

export async function closeSheet(page) {
  const scrim = page.getByRole('button', { name: 'Close sheet' })
  await scrim.click({ position: { x: 10, y: 10 } })
  await expect(scrim).toBeHidden()
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

export function getCommentField(page) {
  return page.getByRole('textbox', { name: 'Comment' })
}

export async function postComment(page, text) {
  await getCommentField(page).fill(text)
  await pressButton(page, 'Send comment')
}

/** Leaves the Change status sheet open with `statusLabel` selected. */
export async function chooseStatus(page, statusLabel) {
  await pressButton(page, 'Change status')
  await page
    .getByRole('radio')
    .filter({ has: page.getByText(statusLabel, { exact: true }) })
    .click()
}

/** `file` is `{ name, mimeType, buffer }`. */
export async function attachFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)])
  await fileChooser.setFiles(file)
}
