// Tests the development entry's own parts: the stored session, and pushes from the relay.
import { expect, restartApp, test } from '../support/browser/fixtures.js'
import { waitForPushRegistration } from '../support/browser/waitForPushRegistration.js'
import { createTestEvent, createTestUser } from '../support/fixtures.js'

test('a session survives a restart without a network', async ({ openDevice }) => {
  const page = await openDevice(await createTestUser())
  const heading = page.getByRole('heading', { name: 'Your events' })
  await expect(heading).toBeVisible()

  await page.context().setOffline(true)
  await restartApp(page)

  await expect(heading).toBeVisible()
})

test('a push arrives as a banner that opens its event', async ({ openDevice }) => {
  const user = await createTestUser()
  const page = await openDevice(user, { pushPermission: 'granted' })
  await waitForPushRegistration(user)

  await createTestEvent({ members: [{ user, role: 'team' }] })
  await page.getByRole('button', { name: /^Push: You were added to an event/ }).click()

  await expect(page.getByText('No items yet')).toBeVisible()
})
