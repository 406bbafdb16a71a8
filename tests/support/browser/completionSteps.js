// The taps that complete an item, from its Board card to Confirm.
import { expect } from '@playwright/test'

/** Opens the event or the item whose card starts with `title`. */
export async function openCard(page, title) {
  await page.getByRole('button', { name: `${title},` }).click()
}

/** Takes a photo in the open camera. Chromium's fake camera reports ready before its first frame. */
export async function takePhoto(page) {
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.2)
  await page.getByRole('button', { name: 'Take photo' }).click()
  await expect(page.getByRole('img', { name: 'Completion photo' })).toBeVisible()
}

/** Starts on Item Detail and ends there. */
export async function completeWithPhoto(page, note = '') {
  await page.getByRole('button', { name: 'Mark complete' }).click()
  await takePhoto(page)
  await page.getByLabel('Note (optional)').fill(note)
  await page.getByRole('button', { name: 'Confirm' }).click()
  await expect(page.getByRole('heading', { name: 'Complete item' })).toBeHidden()
}
