// Taps and locators shared by the browser tests of the Board.
import { expect } from '@playwright/test'
import { openCard } from './completionSteps.js'
import { pressButton } from './itemSteps.js'

/** Opens an event from Event List and waits until its board is live. */
export async function openBoard(page, eventName) {
  await openCard(page, eventName)
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
}

export function getCards(page) {
  return page.getByTestId('board-card')
}

export function selectGrouping(page, name) {
  return page.getByRole('radio', { name, exact: true }).click()
}

export async function toggleChips(page, names) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click()
}

export async function applyFilters(page, names) {
  await pressButton(page, /^Filters/)
  await toggleChips(page, names)
  await pressButton(page, /^Apply/)
}

/** Returns the titles of the headers and cards from top to bottom. A recycling list's document order is arbitrary. */
export function getRowTitles(page) {
  const rows = page.getByTestId('board-list').locator('[aria-expanded], [data-testid="board-card"]')
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.ariaLabel.split(',')[0]),
  )
}
