// Tests Event List with the real client.
import { screen } from '@testing-library/react-native'
import { millisecondsInDay } from 'date-fns/constants'
import {
  buildEventDocument,
  buildItemDocument,
  buildMembershipDocument,
  EVENT_ID,
  NOW_MS,
  USERS_BY_ROLE,
} from '../../../../tests/support/native/documents.js'
import { withPreviousLaunch } from '../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl, renderApp } from '../../../../tests/support/native/renderApp.js'

const EMPTY_MESSAGE = 'You have not been added to any event yet.'
const ITEM_DOCUMENTS = {
  'items/truss': buildItemDocument({ assigneeIds: ['maya', 'dana'] }),
  'items/wash': buildItemDocument({ assigneeIds: ['maya', 'dana'], status: 'done' }),
  'items/chairs': buildItemDocument(),
}

function buildProducerEvent(name, dayOffset) {
  const startsAt = NOW_MS + dayOffset * millisecondsInDay
  return {
    [`events/${name}`]: buildEventDocument({ name, venue: 'Foundry', status: 'planning', startsAt, endsAt: startsAt }),
    [`memberships/${name}_maya`]: buildMembershipDocument(USERS_BY_ROLE.producer, 'producer', name),
  }
}

function getEventLabels() {
  return screen.getAllByRole('button', { name: / · / }).map((card) => card.props.accessibilityLabel)
}

test('lists ongoing, upcoming and past events with their dates, venue and open items', async () => {
  const galaItem = buildItemDocument({ eventId: 'Gala', assigneeIds: ['maya'] })

  await renderApp({
    documents: {
      ...buildProducerEvent('Launch', -33),
      ...buildProducerEvent('Gala', 11),
      ...ITEM_DOCUMENTS,
      'items/bar': galaItem,
    },
  })

  expect(getEventLabels()).toEqual([
    'Northlight Summit, Day 1 of 3, Mar 9 – 11 · Lakeside Convention Center, 1 of 3 done, 1 open item for you',
    'Gala, Mar 20 · Foundry, 1 open',
    'Launch, Feb 4 · Foundry, Ended',
  ])
})

test('counts only a vendor’s own items in the progress', async () => {
  await renderApp({ role: 'vendor', documents: ITEM_DOCUMENTS })

  expect(screen.getByRole('button', { name: /1 of 2 done/ })).toBeOnTheScreen()
})

test('updates the open item count when an item is assigned', async () => {
  const { backend } = await renderApp({ documents: ITEM_DOCUMENTS })

  await applyAndFlush(() => backend.setDocument('items/chairs', buildItemDocument({ assigneeIds: ['maya'] })))

  expect(screen.getByText('2 open items for you')).toBeOnTheScreen()
})

test('shows no open item count while the user’s items are not loaded', async () => {
  await renderApp({
    documents: buildProducerEvent('Gala', 11),
    beforeLaunch: ({ backend }) => void backend.failReads('items'),
  })

  expect(getEventLabels()).toEqual([expect.stringMatching(/Open the board$/), 'Gala, Mar 20 · Foundry'])
})

test('mounts only the first cards of 50 events', async () => {
  const eventDocuments = Array.from({ length: 49 }, (_, index) => buildProducerEvent(`Show-${index}`, index + 5))

  await renderApp({ documents: Object.assign({}, ...eventDocuments) })

  expect(await screen.findByText('Show-0')).toBeOnTheScreen()
  expect(screen.queryByText('Show-48')).not.toBeOnTheScreen()
})

test('opens the Board of a tapped event', async () => {
  await renderApp()

  await pressControl(/^Northlight Summit/)

  expect(await screen.findByRole('button', { name: 'Add quick item' })).toBeOnTheScreen()
})

test('shows the empty message once the user is removed from their only event', async () => {
  const { backend } = await renderApp()

  await applyAndFlush(() => backend.deleteDocument('memberships/summit_maya'))

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
})

test('keeps the events and says so when the phone goes offline', async () => {
  const { backend, device } = await renderApp()

  await applyAndFlush(() => {
    backend.setReachable(false)
    device.network.setState({ isOnline: false })
  })

  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen()
  expect(screen.getByText('Northlight Summit')).toBeOnTheScreen()
})

test('offers Retry, and not the empty message, when the events cannot be read', async () => {
  let restoreReads
  await renderApp({ beforeLaunch: ({ backend }) => void (restoreReads = backend.failReads('memberships')) })
  expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen()

  restoreReads()
  await pressControl('Retry')

  expect(await screen.findByText('Northlight Summit')).toBeOnTheScreen()
})

test('leads to unsent changes even when their event is gone', async () => {
  const action = { kind: 'reopenItem', eventId: EVENT_ID, itemId: 'truss', payload: {}, baseVersion: 1 }
  await renderApp({
    documents: { 'memberships/summit_maya': null },
    beforeLaunch: withPreviousLaunch(({ queue }) => queue.enqueueAction(action)),
  })

  await pressControl(/1 change waiting to send/)

  expect(screen.getByText('Reopen')).toBeOnTheScreen()
})

describe('the offer of notifications', () => {
  test('asks the system only when accepted, then registers the phone', async () => {
    const { device } = await renderApp()
    expect(await device.push.getPermission()).toBe('undetermined')

    await pressControl('Turn on notifications')

    expect(device.push.getRegistration()).toMatchObject({ userId: 'maya' })
    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen()
  })

  test('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp()
    await pressControl('Not now')

    await restartApp()

    expect(screen.getByText('Northlight Summit')).toBeOnTheScreen()
    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen()
  })
})
