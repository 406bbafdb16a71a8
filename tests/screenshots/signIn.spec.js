// Every state of Sign In and First Login.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { captureScreenshots, expect, restartApp, test } from '../support/browser/fixtures.js'
import { auth, createTestUser } from '../support/fixtures.js'

test('Sign In, blank and with each kind of error', async ({ openDevice }) => {
  const page = await openDevice(null)
  const signInButton = page.getByRole('button', { name: 'Sign in' })
  await expect(signInButton).toBeVisible()
  await captureScreenshots(page, 'sign-in')

  await signInButton.click()
  await expect(page.getByText('Enter your e-mail.')).toBeVisible()
  await captureScreenshots(page, 'sign-in-invalid')

  await page.getByLabel('E-mail').fill('maya@northlight.example')
  await page.getByLabel('Password').fill('not-the-password')
  await signInButton.click()
  await expect(page.getByText('That e-mail or password is not right.')).toBeVisible()
  await captureScreenshots(page, 'sign-in-wrong-password')

  await page.context().setOffline(true)
  await signInButton.click()
  await expect(page.getByText('Could not reach Rigday.')).toBeVisible()
  await captureScreenshots(page, 'sign-in-offline')
})

test('Sign In after the session expired', async ({ openDevice }) => {
  const user = await createTestUser()
  const page = await openDevice(user)

  await auth.updateUser(user.id, { disabled: true })
  await restartApp(page)

  await expect(page.getByText('Your session ended.')).toBeVisible()
  await captureScreenshots(page, 'sign-in-expired')
})

test('First Login, while typing, with errors and with reauthentication', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.firstLogin)
  const saveButton = page.getByRole('button', { name: 'Save and continue' })
  await page.getByLabel('New password', { exact: true }).fill('a-password-of-my-own')
  await page.getByLabel('Repeat new password').fill('a-pass')
  await captureScreenshots(page, 'first-login')

  await saveButton.click()
  await expect(page.getByText('Type the same password again.')).toBeVisible()
  await captureScreenshots(page, 'first-login-invalid')

  // The Auth emulator never asks for a recent login.
  await page.route('**/accounts:update*', (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } } }),
  )
  await page.getByLabel('Repeat new password').fill('a-password-of-my-own')
  await saveButton.click()
  await expect(page.getByLabel('Current password')).toBeVisible()
  await captureScreenshots(page, 'first-login-reauthentication')
})
