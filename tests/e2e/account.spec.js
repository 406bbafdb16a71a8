// Signing in, the first login and the stored session, against the Auth emulator.
import { expect, restartApp, signIn, test } from '../support/browser/fixtures.js'
import { createTestEvent, createTestUser, firestore } from '../support/fixtures.js'

test('acceptance 1: a user with no memberships sees the empty message on Event List', async ({ openDevice }) => {
  const page = await openDevice(await createTestUser())

  await expect(page.getByText('You have not been added to any event yet.', { exact: true })).toBeVisible()
})

test('a wrong password shows the error and the organizer note', async ({ openDevice }) => {
  const user = await createTestUser()
  const page = await openDevice(null)

  await page.getByLabel('E-mail').fill(user.email)
  await page.getByLabel('E-mail').press('Enter')
  await expect(page.getByLabel('Password')).toBeFocused()
  await page.getByLabel('Password').fill('not-the-password')
  await page.getByLabel('Password').press('Enter')

  await expect(page.getByText('That e-mail or password is not right.')).toBeVisible()
  await expect(page.getByText('Contact your organizer.')).toBeVisible()
})

test('the session survives a reload and still reads from the server', async ({ openDevice }) => {
  const user = await createTestUser()
  const page = await openDevice(user)

  await page.reload()
  await createTestEvent({ name: 'Harbor Lights Gala', members: [{ user, role: 'team' }] })

  await expect(page.getByRole('button', { name: 'Harbor Lights Gala,' })).toBeVisible()
})

test('the first login requires a new password, also after a restart', async ({ openDevice }) => {
  const newPassword = 'a-password-of-my-own'
  const user = await createTestUser({ displayName: 'Theo Brandt', mustChangePassword: true })
  const page = await openDevice(user)
  await expect(page.getByRole('heading', { name: 'Welcome, Theo' })).toBeVisible()

  await restartApp(page)
  await page.getByLabel('New password', { exact: true }).fill(newPassword)
  await page.getByLabel('Repeat new password').fill(newPassword)
  await page.getByRole('button', { name: 'Save and continue' }).click()
  await expect.poll(async () => (await firestore.doc(`users/${user.id}`).get()).get('mustChangePassword')).toBe(false)
  await page.getByRole('button', { name: 'Profile' }).click()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await signIn(page, { ...user, password: newPassword })

  await expect(page.getByRole('heading', { name: 'Your events' })).toBeVisible()
})
