// Read flags and profile settings against the security rules.
import { commitBatch, createDocument, readRecord, readRecords } from '../../../admin/src/records/documents.js'
import { selectUnreadCount } from '../../../mobile/src/store/optimisticSelectors.js'
import { waitUntil } from '../../support/waitUntil.js'
import { createEventClients } from './createEventClients.js'

function createMentions({ user, item }, createdAtTimes) {
  const fields = {
    userId: user.id,
    type: 'mention',
    eventId: item.eventId,
    itemId: item.id,
    title: 'Title',
    text: 'Text',
    read: false,
  }
  return commitBatch((batch) => {
    for (const createdAt of createdAtTimes) createDocument(batch, 'notifications', { ...fields, createdAt })
  })
}

test('a toggle made offline is written after a restart', async () => {
  const { phone, user } = await createEventClients()
  phone.setOnline(false)
  await phone.getSession().queue.setNotificationPreference('mentions', false)

  await phone.restart()
  phone.setOnline(true)
  await phone.waitUntilSent()

  expect((await readRecord('users', user.id)).notificationPreferences.mentions).toBe(false)
})

test('Mark all read includes notifications beyond the loaded page, and none that arrived later', async () => {
  const fixture = await createEventClients()
  const { phone, user } = fixture
  const seenTimes = Array.from({ length: 35 }, (value, index) => Date.now() - index)
  await createMentions(fixture, seenTimes)
  await waitUntil(() => expect(phone.select(selectUnreadCount)).toBeGreaterThanOrEqual(seenTimes.length))
  phone.setOnline(false)
  await phone.getSession().queue.markAllNotificationsRead()
  const laterTime = Date.now() + 1
  await createMentions(fixture, [laterTime])

  phone.setOnline(true)
  await phone.waitUntilSent()

  const unreadMentions = await readRecords('notifications', { userId: user.id, type: 'mention', read: false })
  expect(unreadMentions).toMatchObject([{ createdAt: laterTime }])
})
