// Tests Notifications with the real client.
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'
import { buildItemDocument, EVENT_ID, NOW_MS } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl, renderApp } from '../../../../tests/support/native/renderApp.js'

const MENTION = {
  userId: 'maya',
  type: 'mention',
  eventId: EVENT_ID,
  itemId: 'truss',
  title: 'Diego Ruiz mentioned you',
  text: 'OK to bridle it?',
  context: 'Fly the truss',
  attentionReason: null,
  read: false,
  createdAt: NOW_MS - 11 * millisecondsInMinute,
}

/** Each element of `notifications` replaces fields of MENTION, and is stored under its index as the id. */
function renderNotifications(notifications, beforeLaunch) {
  const entries = notifications.map((fields, index) => [`notifications/${index}`, { ...MENTION, ...fields }])
  const documents = { 'items/truss': buildItemDocument(), ...Object.fromEntries(entries) }
  return renderApp({ route: { name: 'NotificationList' }, documents, beforeLaunch })
}

function createMinutelyNotifications(count) {
  return Array.from({ length: count }, (_, index) => ({ createdAt: NOW_MS - index * millisecondsInMinute }))
}

test('reads a notification as one sentence with the event’s time, also when push permission is denied', async () => {
  await renderNotifications([{}], ({ device }) => device.push.setPermission('denied'))

  const name = /^Unread, Diego Ruiz mentioned you, OK to bridle it\?, Fly the truss, 10:31 AM/
  expect(screen.getByRole('button', { name })).toBeOnTheScreen()
})

test('opens the Comments tab for a mention', async () => {
  await renderNotifications([{}])

  await pressControl(/mentioned you/)

  expect(await screen.findByRole('tab', { name: /Comments/ })).toBeSelected()
})

test('opens the Board for an event assignment', async () => {
  await renderNotifications([{ type: 'assigned_event', itemId: null, title: 'You were added to an event' }])

  await pressControl(/You were added/)

  expect(await screen.findByRole('header', { name: 'Northlight Summit' })).toBeOnTheScreen()
})

test('goes back from the item to the list, where the notification is now read', async () => {
  const { backend } = await renderNotifications([{}])
  await pressControl(/mentioned you/)

  await pressControl('Back')

  expect(screen.getByLabelText(/^Diego Ruiz mentioned you/)).toBeOnTheScreen()
  expect(backend.getDocument('notifications/0').read).toBe(true)
})

test('marks all notifications read, including those that are not loaded', async () => {
  const { backend } = await renderNotifications(createMinutelyNotifications(110))

  await pressControl('Mark all read')

  expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0)
  await waitFor(() => expect(backend.getDocument('notifications/109').read).toBe(true))
})

test('loads the next page at the end of the list', async () => {
  await renderNotifications(createMinutelyNotifications(60))
  expect(screen.getByText('Loading older notifications…')).toBeOnTheScreen()

  await applyAndFlush(() => fireEvent(screen.getByText('Today'), 'endReached'))

  expect(screen.queryByText('Loading older notifications…')).not.toBeOnTheScreen()
})

test('replaces the empty message when a notification arrives', async () => {
  const { backend } = await renderNotifications([])
  expect(screen.getByText('No notifications yet')).toBeOnTheScreen()

  await applyAndFlush(() => backend.setDocument('notifications/new', MENTION))

  expect(await screen.findByText(MENTION.title)).toBeOnTheScreen()
})

test('offers Retry when the notifications cannot be read', async () => {
  await renderNotifications([{}], ({ backend }) => void backend.failReads('notifications'))

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
