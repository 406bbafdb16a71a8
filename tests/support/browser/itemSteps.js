// Test data and taps shared by the browser tests of Item Detail.
import { expect } from '@playwright/test'
import { createTestEvent, createTestUser } from '../fixtures.js'

const NAMES_BY_ROLE = { producer: 'Maya Okafor', crew_lead: 'Diego Ruiz', vendor: 'Dana Kim' }

/** Returns `{ event, producer, lead, vendor }` for a new event with one user in each of those roles. */
export async function createEventWithCrew() {
  const members = await Promise.all(
    Object.entries(NAMES_BY_ROLE).map(async ([role, displayName]) => ({
      role,
      user: await createTestUser({ displayName }),
    })),
  )
  const event = await createTestEvent({ name: 'Northlight Summit', members, locationNames: ['Hall A', 'Hall B'] })
  const [producer, lead, vendor] = members.map((member) => member.user)
  return { event, producer, lead, vendor }
}

/** Launches the app from the item's deep link. */
export async function openItem(page, { eventId, id }, tab = 'checklist') {
  await page.goto(`/events/${eventId}/items/${id}/${tab}`)
  await expect(page.getByRole('tablist')).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden()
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
