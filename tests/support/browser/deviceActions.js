// What a user does with the app as a whole.
import { expect } from '@playwright/test'

/** Resolves once the Sign In screen is gone. */
export async function signIn(page, { email, password }) {
  const emailField = page.getByLabel('E-mail', { exact: true })
  await emailField.fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await expect(emailField).toBeHidden()
}

/** Launches the app again from its icon. Like an installed app, it also starts while the context is offline. */
export async function restartApp(page) {
  // Chromium treats a document that a route fulfilled as public, and would block its requests to the emulators.
  await page.context().grantPermissions(['local-network-access'])
  await page.route(`${process.env.PREVIEW_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }))
  await page.goto('/')
}
