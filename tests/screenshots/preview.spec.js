// Captures the preview's stand-ins for system UI.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { waitForPushRegistration } from '../support/browser/waitForPushRegistration.js'
import { createTestEvent, createTestUser } from '../support/fixtures.js'

test('push banner', async ({ openDevice }) => {
  const user = await createTestUser({ displayName: 'Alex Moreno' })
  const page = await openDevice(user, { pushPermission: 'granted' })
  await waitForPushRegistration(user)

  await createTestEvent({ name: 'Riverside Expo', members: [{ user, role: 'team' }] })
  // The emulator runs one trigger at a time, and other tests write hundreds of documents meanwhile.
  await page.getByRole('button', { name: /^Push:/ }).hover({ timeout: 60_000 })

  await captureScreenshots(page, 'preview-push-banner')
})

test('date dialog', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await page.getByRole('button', { name: /^Northlight Summit/ }).click()
  await page.getByRole('button', { name: 'Quick item', exact: true }).click()

  await page.getByRole('button', { name: /^Starts/ }).click()
  await expect(page.getByLabel('Date and time')).toBeVisible()

  await captureScreenshots(page, 'preview-date-dialog')
})
