// Read flags and profile settings, which share the queue with event actions.
import { createWritePathHarness, USER_ID } from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectNotifications, selectProfile, selectUnreadCount } from '../../store/optimisticSelectors.js'
import { selectUnsentCounts } from '../../store/queueSelectors.js'

function receiveUnread(phone, createdAtTimes) {
  const notifications = createdAtTimes.map((createdAt) => ({ id: `notification-${createdAt}`, read: false, createdAt }))
  phone.receiveRecords('notifications', USER_ID, notifications)
  phone.receiveRecords('unreadNotifications', USER_ID, notifications)
}

test.each([
  ['markNotificationRead', ['mention-1'], 'notifications/mention-1', { read: true }],
  ['setNotificationPreference', ['mentions', false], `users/${USER_ID}`, { 'notificationPreferences.mentions': false }],
  ['clearMustChangePassword', [], `users/${USER_ID}`, { mustChangePassword: false }],
])('%s is written after a restart', async (methodName, parameters, path, data) => {
  const killedPhone = await createWritePathHarness({ isOnline: false })
  await killedPhone.queue[methodName](...parameters)

  const phone = await killedPhone.restart()
  await phone.documentWrites[0].resolve()

  expect(phone.documentWrites).toMatchObject([{ updates: [{ path, data }] }])
  expect(await phone.readStoredActions()).toEqual([])
})

test('the profile shows unsent settings', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  phone.receiveRecords('profile', USER_ID, [{ mustChangePassword: true, notificationPreferences: { attention: true } }])

  await phone.queue.setNotificationPreference('mentions', false)
  await phone.queue.clearMustChangePassword()

  expect(phone.select(selectProfile)).toMatchObject({
    mustChangePassword: false,
    notificationPreferences: { attention: true, mentions: false },
  })
})

test('a refused setting does not hide another unsent one', async () => {
  const phone = await createWritePathHarness()
  phone.receiveRecords('profile', USER_ID, [{ notificationPreferences: {} }])
  await phone.queue.setNotificationPreference('mentions', false)
  await phone.queue.setNotificationPreference('attention', false)

  await phone.documentWrites[0].reject('no_access')

  expect(phone.select(selectProfile).notificationPreferences).toEqual({ attention: false })
})

test('an owner write counts as an unsent change only once it has failed', async () => {
  const phone = await createWritePathHarness()
  await phone.queue.setNotificationPreference('mentions', false)
  expect(phone.select(selectUnsentCounts)).toEqual({ pendingCount: 0, failedCount: 0 })

  await phone.documentWrites[0].reject('no_access')

  expect(phone.select(selectUnsentCounts)).toEqual({ pendingCount: 0, failedCount: 1 })
})

test('a read flag shows at once', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  receiveUnread(phone, [20, 10])

  await phone.queue.markNotificationRead('notification-10')

  expect(phone.select(selectNotifications)).toMatchObject([{ read: false }, { read: true }])
  expect(phone.select(selectUnreadCount)).toBe(1)
})

test('the read flag of a deleted notification leaves the queue', async () => {
  const phone = await createWritePathHarness()
  await phone.queue.markNotificationRead('mention-1')

  await phone.documentWrites[0].reject('no_access')

  expect(await phone.readStoredActions()).toEqual([])
})

test('a notification that arrives after Mark all read stays unread', async () => {
  const phone = await createWritePathHarness()
  receiveUnread(phone, [20, 10])
  await phone.queue.markAllNotificationsRead()

  receiveUnread(phone, [30, 20, 10])

  expect(phone.select(selectNotifications)).toMatchObject([{ read: false }, { read: true }, { read: true }])
  expect(phone.pageReads[0].where).toContainEqual(['createdAt', '<', new Date(21)])
})

test('Mark all read writes every page of unread notifications', async () => {
  const phone = await createWritePathHarness()
  receiveUnread(phone, [20])
  await phone.queue.markAllNotificationsRead()

  for (const [pageIndex, length] of [phone.pageReads[0].limit, 1].entries()) {
    await phone.pageReads[pageIndex].resolve({
      records: Array.from({ length }, (value, index) => ({ id: `${pageIndex}-${index}` })),
    })
    await phone.documentWrites[pageIndex].resolve()
  }

  expect(phone.documentWrites[1].updates).toEqual([{ path: 'notifications/1-0', data: { read: true } }])
  expect(await phone.readStoredActions()).toEqual([])
})
