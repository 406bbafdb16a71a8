// Tests the first-login password change with the real client.
import { fireEvent, screen } from '@testing-library/react-native'
import { buildUserDocument, USERS_BY_ROLE } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl, renderApp, TEST_PASSWORD } from '../../../../tests/support/native/renderApp.js'

const NEW_PASSWORD = 'a-password-of-my-own'
const user = USERS_BY_ROLE.team

function renderFirstLogin(beforeLaunch) {
  const documents = { 'users/theo': buildUserDocument(user, { mustChangePassword: true }) }
  return renderApp({ role: 'team', documents, beforeLaunch })
}

function enterText(label, text) {
  return applyAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text))
}

async function submitNewPassword(newPassword = NEW_PASSWORD, repeatedPassword = newPassword) {
  await enterText('New password', newPassword)
  await enterText('Repeat new password', repeatedPassword)
  await pressControl('Save and continue')
}

test('changes the password, clears the flag and opens Event List', async () => {
  const { backend, services } = await renderFirstLogin()

  await submitNewPassword()

  expect(await screen.findByRole('header', { name: 'Your events' })).toBeOnTheScreen()
  expect(backend.getDocument('users/theo').mustChangePassword).toBe(false)
  await expect(services.auth.signIn(user.email, NEW_PASSWORD)).resolves.toBe(user.id)
})

test.each([
  ['seven77', 'seven77', 'Use at least 8 characters.'],
  [NEW_PASSWORD, 'another-password', 'Type the same password again.'],
  [TEST_PASSWORD, TEST_PASSWORD, 'Choose a password other than your current one.'],
])('refuses "%s" repeated as "%s" beside the field', async (newPassword, repeatedPassword, expectedMessage) => {
  await renderFirstLogin()

  await submitNewPassword(newPassword, repeatedPassword)

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
})

test('ticks each rule as soon as it is met', async () => {
  await renderFirstLogin()

  await enterText('New password', 'eight888')

  expect(screen.getByLabelText('At least 8 characters: yes')).toBeOnTheScreen()
  expect(screen.getByLabelText('Both passwords match: not yet')).toBeOnTheScreen()
})

test.each([
  ['online', true],
  ['offline', false],
])('cannot be skipped by a restart while %s', async (_connection, isReachable) => {
  const { backend, restartApp } = await renderFirstLogin()
  await applyAndFlush(() => backend.setReachable(isReachable))

  await restartApp()
  expect(screen.queryByText('Your events')).not.toBeOnTheScreen()

  await applyAndFlush(() => backend.setReachable(true))
  expect(await screen.findByRole('header', { name: 'Welcome, Theo' })).toBeOnTheScreen()
})

test('stays on the screen when the server is unreachable', async () => {
  const { backend } = await renderFirstLogin()
  await applyAndFlush(() => backend.setReachable(false))

  await submitNewPassword()

  expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen()
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD)
})

test.each([
  [TEST_PASSWORD, 'Your events'],
  ['not-the-password', 'That is not your current password.'],
  ['', 'Enter your current password.'],
  [NEW_PASSWORD, 'Choose a password other than your current one.'],
])('when the login is no longer recent, current password "%s" leads to "%s"', async (currentPassword, expectedText) => {
  await renderFirstLogin(({ backend }) => backend.requireRecentLogin())
  await submitNewPassword()
  expect(screen.getByRole('alert')).toHaveTextContent(/password you signed in with/)

  await enterText('Current password', currentPassword)
  await pressControl('Save and continue')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('lets the user sign out instead', async () => {
  await renderFirstLogin()

  await pressControl('Sign out')

  expect(await screen.findByRole('header', { name: 'Sign in' })).toBeOnTheScreen()
})
