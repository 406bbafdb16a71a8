// Tests the screens that push taps, links and recovered photo picks open in the real app.
import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import {
  buildEventDocument,
  buildItemDocument,
  buildMembershipDocument,
  buildUserDocument,
  EVENT_ID,
  USERS_BY_ROLE,
} from '../../../tests/support/native/documents.js'
import { createPhotoPick, withPreviousLaunch } from '../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl, renderApp, TEST_PASSWORD } from '../../../tests/support/native/renderApp.js'
import { PENDING_PICK_KEY } from '../store/photoDrafts.js'

const ITEM_IDS = { eventId: EVENT_ID, itemId: 'truss' }
const MENTION_PUSH = { notificationId: 'mention', userId: 'maya', type: 'mention', ...ITEM_IDS }
const DOCUMENTS = {
  'items/truss': buildItemDocument(),
  'notifications/mention': { userId: 'maya', type: 'mention', ...ITEM_IDS, read: false, createdAt: 0 },
  'events/gala': buildEventDocument({ name: 'Harbor Lights Gala' }),
  'memberships/gala_maya': buildMembershipDocument(USERS_BY_ROLE.producer, 'producer', 'gala'),
}

function launchApp(options) {
  return renderApp({ documents: DOCUMENTS, ...options })
}

function launchFromPush(options) {
  return launchApp({ beforeLaunch: ({ device }) => device.push.emitOpen(MENTION_PUSH), ...options })
}

function tapPush(device, pushData = MENTION_PUSH) {
  return applyAndFlush(() => device.push.emitOpen(pushData))
}

async function signInAs(role) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), USERS_BY_ROLE[role].email)
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD)
  await pressControl('Sign in')
}

async function expectSelectedTab(name) {
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen()
}

async function expectBackStack(expectedHeaders) {
  for (const name of expectedHeaders) {
    await pressControl('Back')
    expect(screen.getByRole('header', { name })).toBeOnTheScreen()
  }
}

describe('a tapped mention push', () => {
  test('launches the app on the Comments tab, above the Board and Event List', async () => {
    await launchFromPush()

    await expectSelectedTab(/Comments/)
    await expectBackStack(['Northlight Summit', 'Your events'])
  })

  test('opens from the background and marks the notification read', async () => {
    const { backend, device } = await launchApp()
    await applyAndFlush(() => device.appState.setActive(false))

    await tapPush(device)
    await applyAndFlush(() => device.appState.setActive(true))

    await expectSelectedTab(/Comments/)
    expect(backend.getDocument('notifications/mention').read).toBe(true)
  })

  test('waits until its user has signed in', async () => {
    await launchFromPush({ role: null })

    await signInAs('producer')

    await expectSelectedTab(/Comments/)
  })

  test('opens nothing when another user signs in', async () => {
    await launchFromPush({ role: null })

    await signInAs('team')

    expect(await screen.findByText('That notification was for another account.')).toBeOnTheScreen()
    expect(screen.getByRole('header', { name: 'Your events' })).toBeOnTheScreen()
  })

  test('does not skip the first-login password change', async () => {
    const profile = buildUserDocument(USERS_BY_ROLE.producer, { mustChangePassword: true })

    await launchFromPush({ documents: { ...DOCUMENTS, 'users/maya': profile } })

    expect(screen.getByRole('header', { name: 'Welcome, Maya' })).toBeOnTheScreen()
  })

  test('switches the tab of the item that is already open, every time', async () => {
    const { device } = await launchFromPush()
    await pressControl(/Files/, 'tab')

    await tapPush(device)

    await expectSelectedTab(/Comments/)
    await expectBackStack(['Northlight Summit'])
  })

  test('opens above a form of another event, which keeps its typed text', async () => {
    const { device } = await launchApp({ route: { name: 'QuickItem', params: { eventId: 'gala' } } })
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Extra chairs')

    await tapPush(device)

    await expectSelectedTab(/Comments/)
    await expectBackStack(['Northlight Summit', 'Quick item'])
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Extra chairs')
  })
})

test('a tapped reminder opens Unsent changes', async () => {
  const { device } = await launchApp()

  await tapPush(device, { type: 'unsent_changes', userId: 'maya' })

  expect(screen.getByRole('header', { name: 'Unsent changes' })).toBeOnTheScreen()
})

describe('a link', () => {
  test('launches the app on its item and tab, above the Board', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('rigday://events/summit/items/truss/files')

    await launchApp()

    await expectSelectedTab(/Files/)
    await expectBackStack(['Northlight Summit', 'Your events'])
  })

  test.each(['rigday://events/a%2Fb', 'rigday://events/summit/items/truss/budget', 'rigday://budget'])(
    '%s is ignored',
    async (url) => {
      Linking.getInitialURL.mockResolvedValueOnce(url)

      await launchApp()

      expect(await screen.findByRole('header', { name: 'Your events' })).toBeOnTheScreen()
    },
  )
})

describe('a photo that was picked while Android had destroyed the app', () => {
  function launchWithPendingPick(pendingPick) {
    return launchApp({
      beforeLaunch: withPreviousLaunch(({ drafts }, device) => {
        device.mediaPicker.setPendingPick(createPhotoPick(device))
        return drafts.setDraft(PENDING_PICK_KEY, { ...ITEM_IDS, ...pendingPick })
      }),
    })
  }

  test('returns to the completion that it was picked for', async () => {
    const { backend } = await launchWithPendingPick({ purpose: 'completion', baseVersion: 1, note: 'At 24 ft' })

    await screen.findByRole('button', { name: 'Confirm', disabled: false })
    await pressControl('Confirm')

    expect(backend.calls[0].request).toMatchObject({
      baseVersion: 1,
      payload: { note: 'At 24 ft', file: { name: 'Truss.jpg' } },
    })
  })

  test('is attached to the item that it was picked for', async () => {
    const { backend } = await launchWithPendingPick({ purpose: 'attachment' })

    await expectSelectedTab(/Files/)
    expect(backend.calls[0].request).toMatchObject({ kind: 'addFile', ...ITEM_IDS })
  })
})
