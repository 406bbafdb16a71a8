// Every state of Complete Item.
import { openCard, takePhoto } from '../support/browser/completionSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import {
  createTestEvent,
  createTestItem,
  createTestUser,
  removeTestMember,
  updateTestItem,
} from '../support/fixtures.js'

async function openCompleteItem(openDevice, { title = 'Fly downstage truss to trim', ...deviceOptions } = {}) {
  const [user, teammate] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Diego Ruiz' })])
  const members = [user, teammate].map((member) => ({ user: member, role: 'team' }))
  const event = await createTestEvent({ members, requirePhotoOnComplete: false })
  const item = await createTestItem(event, { title, checklist: ['Check the points', 'Float the truss', 'Lock out'] })

  const page = await openDevice(user, deviceOptions)
  await openCard(page, event.name)
  await openCard(page, item.title)
  await page.getByRole('button', { name: 'Mark complete' }).click()
  return { page, user, teammate, event, item }
}

test('Complete Item from the camera to a photo that can no longer be confirmed', async ({ openDevice }) => {
  const { page, user, teammate, event, item } = await openCompleteItem(openDevice)
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  await captureScreenshots(page, 'complete-camera')

  await takePhoto(page)
  await page.getByLabel('Note (optional)').fill('At 24 ft, motors locked out')
  await captureScreenshots(page, 'complete-preview')

  await updateTestItem(item, { status: 'done', completedBy: teammate.id, completedAt: Date.now() })
  await expect(page.getByText('Diego Ruiz completed this item first')).toBeVisible()
  await captureScreenshots(page, 'complete-teammate-first')

  await removeTestMember(event, user)
  await expect(page.getByRole('button', { name: 'Save or share photo' })).toBeVisible()
  await captureScreenshots(page, 'complete-no-access')
})

test('Complete Item with the camera denied, without a photo and with the longest content', async ({ openDevice }) => {
  const title = 'Fly the downstage truss to trim and '.repeat(4).slice(0, 120)
  const { page } = await openCompleteItem(openDevice, { title, hasCamera: false })
  await expect(page.getByText('Camera access is off')).toBeVisible()
  await captureScreenshots(page, 'complete-camera-denied')

  await page.getByRole('button', { name: 'Complete without a photo' }).click()
  await captureScreenshots(page, 'complete-without-photo')

  await page.getByLabel('Note (optional)').fill('At 24 ft, motors locked out. '.repeat(36))
  await expect(page.getByText('The limit is 1000.')).toBeVisible()
  await captureScreenshots(page, 'complete-longest')
})

test('Complete Item when a capture fails', async ({ openDevice }) => {
  const { page } = await openCompleteItem(openDevice)

  // In a browser, the camera encodes its picture through a canvas.
  await page.evaluate(() => delete HTMLCanvasElement.prototype.toDataURL)
  await page.getByRole('button', { name: 'Take photo' }).click()

  await expect(page.getByText('The photo was not taken.')).toBeVisible()
  await captureScreenshots(page, 'complete-capture-failed')
})

test('Complete Item when the item is done before a photo is taken', async ({ openDevice }) => {
  const { page, teammate, item } = await openCompleteItem(openDevice)

  await updateTestItem(item, { status: 'done', completedBy: teammate.id, completedAt: Date.now() })

  await expect(page.getByText('Already completed')).toBeVisible()
  await captureScreenshots(page, 'complete-already-done')
})

test('Complete Item when the camera does not start', async ({ openDevice }) => {
  const { page } = await openCompleteItem(openDevice)
  await page.getByRole('button', { name: 'Close' }).click()
  await page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    // The permission request passes `video: true`; the viewfinder passes an object.
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('In use', 'NotReadableError'))
  })

  await page.getByRole('button', { name: 'Mark complete' }).click()

  await expect(page.getByText('The camera did not start')).toBeVisible()
  await captureScreenshots(page, 'complete-camera-failed')
})
