// The taps that complete an item, from its Board card to Confirm.
import { expect } from '@playwright/test'

/** Opens the event or the item whose card starts with `title`. */
export async function openCard(page, title) {
  await page.getByRole('button', { name: `${title},` }).click()
}

/** Takes a photo in the open camera. Chromium's fake camera reports ready before its first frame, so this retries. */
export async function takePhoto(page) {
  const shutter = page.getByRole('button', { name: 'Take photo' })
  await shutter.click()

  const preview = page.getByRole('img', { name: 'Completion photo' })
  await expect(preview.or(page.getByText('The photo was not taken'))).toBeVisible()
  if (!(await preview.isVisible())) await takePhoto(page)
}

/** Starts on Item Detail and ends there. */
export async function completeWithPhoto(page, note = '') {
  await page.getByRole('button', { name: 'Mark complete' }).click()
  await takePhoto(page)
  await page.getByLabel('Note (optional)').fill(note)
  await page.getByRole('button', { name: 'Confirm' }).click()
  await expect(page.getByRole('heading', { name: 'Complete item' })).toBeHidden()
}
