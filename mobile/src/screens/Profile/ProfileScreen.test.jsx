// Tests Profile with the real client.
import { screen } from '@testing-library/react-native'
import {
  buildEventDocument,
  buildMembershipDocument,
  EVENT_ID,
  USERS_BY_ROLE,
} from '../../../../tests/support/native/documents.js'
import { withPreviousLaunch } from '../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl, renderApp } from '../../../../tests/support/native/renderApp.js'
import { darkPalette } from '../../constants/theme.js'

function renderProfile(options) {
  return renderApp({ route: { name: 'Profile' }, ...options })
}

function buildVendorEvents(names) {
  const entries = names.flatMap((name) => [
    [`events/${name}`, buildEventDocument({ name })],
    [`memberships/${name}_maya`, buildMembershipDocument(USERS_BY_ROLE.producer, 'vendor', name)],
  ])
  return Object.fromEntries(entries)
}

test('shows the user’s name and their role in each event', async () => {
  await renderProfile({ documents: buildVendorEvents(['Gala']) })

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen()
  expect(screen.getByLabelText('Northlight Summit, Producer')).toBeOnTheScreen()
  expect(screen.getByLabelText('Gala, Vendor')).toBeOnTheScreen()
})

test('shows four roles until the user asks for all', async () => {
  await renderProfile({ documents: buildVendorEvents(['Gala', 'Launch', 'Festival', 'Expo', 'Tour']) })
  expect(screen.getAllByText(/^(Producer|Vendor)$/)).toHaveLength(4)

  await pressControl('Show all 6 events')

  expect(screen.getAllByText(/^(Producer|Vendor)$/)).toHaveLength(6)
})

test.each([
  ['Assignments', 'assignments'],
  ['Mentions', 'mentions'],
  ['Items that need attention', 'attention'],
])('turns off only the %s preference', async (name, key) => {
  const { backend } = await renderProfile()

  await pressControl(name, 'switch')

  expect(screen.getByRole('switch', { name })).not.toBeChecked()
  expect(backend.getDocument('users/maya').notificationPreferences).toEqual({
    assignments: true,
    mentions: true,
    attention: true,
    [key]: false,
  })
})

test('asks for push permission when the system has not asked yet', async () => {
  const { device } = await renderProfile()

  await pressControl(/Notifications are off.*Turn on/)

  expect(await device.push.getPermission()).toBe('granted')
})

test('leads to Settings while push permission is denied, and notices when it is granted there', async () => {
  const { device } = await renderProfile({ beforeLaunch: (app) => app.device.push.setPermission('denied') })

  await pressControl(/Notifications are off.*Settings/)
  device.push.setPermission('granted')
  await applyAndFlush(() => device.appState.setActive(true))

  expect(device.permissions.settingsOpenCount).toBe(1)
  expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen()
})

test('keeps the chosen appearance after a restart', async () => {
  const { restartApp } = await renderProfile()
  await pressControl('Dark', 'radio')

  await restartApp()

  expect(screen.getByText('Maya Okafor')).toHaveStyle({ color: darkPalette.text })
})

test('signs out without a question when nothing is queued, and removes the device registration', async () => {
  const { device } = await renderProfile({ beforeLaunch: (app) => app.device.push.setPermission('granted') })
  expect(device.push.getRegistration()).not.toBeNull()

  await pressControl('Sign out')

  expect(screen.getByRole('header', { name: 'Sign in' })).toBeOnTheScreen()
  expect(device.dialogs.requests).toEqual([])
  expect(device.push.getRegistration()).toBeNull()
})

describe('with a queued action', () => {
  const action = { kind: 'reopenItem', eventId: EVENT_ID, itemId: 'truss', payload: {}, baseVersion: 1 }
  const beforeLaunch = withPreviousLaunch(({ queue }) => queue.enqueueAction(action))

  test('counts it and opens Unsent changes', async () => {
    await renderProfile({ beforeLaunch })

    await pressControl('Unsent changes, 1')

    expect(screen.getByRole('header', { name: 'Waiting to send' })).toBeOnTheScreen()
  })

  test.each([
    [false, 'Profile'],
    [true, 'Sign in'],
  ])('asks before signing out, and the answer %s leads to %s', async (answer, expectedHeader) => {
    const { device } = await renderProfile({ beforeLaunch })
    device.dialogs.setAnswer(answer)

    await pressControl('Sign out')

    expect(device.dialogs.requests).toMatchObject([{ title: 'Sign out with 1 unsent change?' }])
    expect(screen.getByRole('header', { name: expectedHeader })).toBeOnTheScreen()
  })
})
