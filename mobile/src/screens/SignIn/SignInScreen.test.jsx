// Tests Sign In with the real client.
import { AppError } from '@rigday/domain'
import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform } from 'react-native'
import { USERS_BY_ROLE } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl, renderApp, TEST_PASSWORD } from '../../../../tests/support/native/renderApp.js'

const { email } = USERS_BY_ROLE.producer

async function submitCredentials(typedEmail, typedPassword) {
  await applyAndFlush(() => {
    fireEvent.changeText(screen.getByLabelText('E-mail'), typedEmail)
    fireEvent.changeText(screen.getByLabelText('Password'), typedPassword)
  })
  await pressControl('Sign in')
}

test('opens Event List for the right credentials, ignoring spaces around the e-mail', async () => {
  await renderApp({ role: null })

  await submitCredentials(` ${email} `, TEST_PASSWORD)

  expect(await screen.findByRole('header', { name: 'Your events' })).toBeOnTheScreen()
})

test.each([
  ['', TEST_PASSWORD, 'Enter your e-mail.'],
  ['maya', TEST_PASSWORD, 'That is not an e-mail address.'],
  [email, '', 'Enter your password.'],
])('refuses e-mail "%s" with password "%s" beside the field', async (typedEmail, typedPassword, expectedMessage) => {
  await renderApp({ role: null })

  await submitCredentials(typedEmail, typedPassword)

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
})

test('announces wrong credentials, shows the organizer note and keeps what was typed', async () => {
  await renderApp({ role: null })

  await submitCredentials(email, 'not-the-password')

  expect(screen.getByText('That e-mail or password is not right.')).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That e-mail or password is not right.')
  expect(screen.getByText(/Contact your organizer\./)).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email)
})

test.each([
  ['too_many_attempts', 'Too many tries. Wait a few minutes and try again.', 0],
  ['account_disabled', 'This account is turned off. Contact your organizer.', 0],
  ['unknown', 'Something went wrong. Try again.', 1],
])('explains the refusal %s', async (reason, expectedMessage, expectedReportCount) => {
  const { device, services } = await renderApp({ role: null })
  jest.spyOn(services.auth, 'signIn').mockRejectedValue(new AppError(reason, 'Refused by the test'))

  await submitCredentials(email, TEST_PASSWORD)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(device.reportedErrors).toHaveLength(expectedReportCount)
})

test('asks to try again while the server is unreachable, and then signs in', async () => {
  const { backend } = await renderApp({ role: null })
  backend.setReachable(false)
  await submitCredentials(email, TEST_PASSWORD)
  expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen()

  backend.setReachable(true)
  await pressControl('Sign in')

  expect(await screen.findByRole('header', { name: 'Your events' })).toBeOnTheScreen()
})

test('returns to Sign In with a note when the session expires', async () => {
  const { backend } = await renderApp()

  await applyAndFlush(backend.expireSession)

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen()
})

test('marks the fields for the password manager', async () => {
  await renderApp({ role: null })

  expect(screen.getByLabelText('E-mail')).toHaveProp('autoComplete', 'username')
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password')
})

test('hides the brand header while the keyboard is open', async () => {
  const [showEvent, hideEvent] =
    Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide']
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })
  await renderApp({ role: null })

  await applyAndFlush(() => DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 500, height: 344 } }))
  expect(screen.queryByText('Rigday')).not.toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()

  await applyAndFlush(() => DeviceEventEmitter.emit(hideEvent, {}))
  expect(screen.getByText('Rigday')).toBeOnTheScreen()
})
