// Puts a signed-in device in the state where some data has been neither saved nor received.
import { expect } from '@playwright/test'
import { PORTS } from '../../../dev/config.js'
import { restartApp } from './deviceActions.js'
import { stallRequests } from './stallRequests.js'

/** Restarts the app without the saved values whose key contains `keyPart`, and with Firestore never answering. */
export async function restartWithoutSavedData(page, keyPart) {
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('profile')
  await page.addInitScript((part) => {
    for (const key of Object.keys(localStorage)) if (key.includes(part)) localStorage.removeItem(key)
  }, keyPart)
  await stallRequests(page, PORTS.firestore)
  await restartApp(page)
}
