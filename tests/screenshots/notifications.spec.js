// Every state of Notifications.
import { TEST_LOGINS } from '../../dev/seed/logins.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { restartWithoutSavedData } from '../support/browser/savedData.js'
import { createTestUser, firestore } from '../support/fixtures.js'

test('Notifications with unread entries, offline and not saved', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.producer)
  await page.getByRole('button', { name: 'Notifications,' }).click()
  await expect(page.getByText('mentioned you').first()).toBeVisible()
  await captureScreenshots(page, 'notifications')

  await page.context().setOffline(true)
  await captureScreenshots(page, 'notifications-offline')

  await page.context().setOffline(false)
  await restartWithoutSavedData(page, 'notifications')
  await page.getByRole('button', { name: /^Notifications/ }).click()
  await captureScreenshots(page, 'notifications-loading')

  await expect(page.getByText('Not saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'notifications-not-saved')
})

test('Notifications, empty and with the longest content', async ({ openDevice }) => {
  const user = await createTestUser()
  const page = await openDevice(user)
  await page.getByRole('button', { name: 'Notifications' }).click()
  await expect(page.getByText('No notifications yet')).toBeVisible()
  await captureScreenshots(page, 'notifications-empty')

  await firestore.collection('notifications').add({
    userId: user.id,
    type: 'mention',
    eventId: 'removed-event',
    itemId: 'removed-item',
    title: 'Maximiliana-Guadalupe Wolfeschlegelsteinhausen de la Cruz mentioned you',
    text: 'Point 3 is off the plot by a foot, so we need to bridle it. '.repeat(30),
    context: 'Fly the downstage truss to trim, '.repeat(4).slice(0, 120),
    attentionReason: null,
    read: false,
    createdAt: new Date(),
  })
  await expect(page.getByText('mentioned you')).toBeVisible()
  await captureScreenshots(page, 'notifications-longest')
})
