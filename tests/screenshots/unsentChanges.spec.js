// Every state of Unsent Changes.
import { PORTS } from '../../dev/config.js'
import { completeWithPhoto, openCard, takePhoto } from '../support/browser/completionSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { stallRequests } from '../support/browser/stallRequests.js'
import { createTestEvent, createTestItem, createTestUser, deleteTestItem, updateTestItem } from '../support/fixtures.js'

/** Opens a new item with one checklist entry, then goes offline and ticks the entry. */
async function tickEntryOffline(openDevice, { title = 'Fly downstage truss to trim', entryText = 'Lock out' } = {}) {
  const user = await createTestUser({ displayName: 'Theo Brandt' })
  const event = await createTestEvent({ name: 'Northlight Summit', members: [{ user, role: 'team' }] })
  const item = await createTestItem(event, { title, status: 'in_progress', checklist: [entryText] })

  const page = await openDevice(user, { pushPermission: 'denied' })
  await openCard(page, event.name)
  await openCard(page, title)
  await page.getByRole('tab', { name: 'Checklist' }).click()
  await expect(page.getByRole('checkbox')).toBeVisible()
  await page.context().setOffline(true)
  await page.getByRole('checkbox').click()
  return { page, item }
}

async function returnToEventList(page) {
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Back' }).click()
}

test('Unsent Changes pending, in conflict and empty', async ({ openDevice }) => {
  const { page, item } = await tickEntryOffline(openDevice)
  await completeWithPhoto(page, 'At 24 ft, motors locked out')
  await returnToEventList(page)
  await captureScreenshots(page, 'event-list-unsent')

  await page.getByRole('button', { name: '2 changes waiting to send' }).click()
  await captureScreenshots(page, 'unsent-pending')

  await updateTestItem(item, { status: 'blocked' })
  await page.context().setOffline(false)
  await expect(page.getByText('Updated by someone else – review and retry')).toBeVisible()
  await captureScreenshots(page, 'unsent-conflict')

  await updateTestItem(item, { status: 'done', completedAt: Date.now() })
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByRole('button', { name: 'Add photo to Files' })).toBeVisible()
  await captureScreenshots(page, 'unsent-completed-first')

  await page.getByRole('button', { name: 'Add photo to Files' }).click()
  await expect(page.getByText('Everything is sent')).toBeVisible()
  await captureScreenshots(page, 'unsent-empty')
})

test('Unsent Changes after the tenth failed attempt', async ({ openDevice }) => {
  const { page } = await tickEntryOffline(openDevice)
  await returnToEventList(page)
  await page.getByRole('button', { name: '1 change waiting to send' }).click()

  await page.route('**/applyAction', (route) => route.abort())
  await page.clock.install()
  await page.context().setOffline(false)

  await expect(async () => {
    await page.clock.fastForward('02:00')
    expect(await page.getByText('Could not send after 10 tries').count()).toBe(1)
  }).toPass({ intervals: [200], timeout: 30_000 })
  await captureScreenshots(page, 'unsent-out-of-attempts')
})

test('Unsent Changes during an upload', async ({ openDevice }) => {
  const { page } = await tickEntryOffline(openDevice)
  await completeWithPhoto(page)
  await returnToEventList(page)
  await page.getByRole('button', { name: '2 changes waiting to send' }).click()

  await stallRequests(page, PORTS.objectStore)
  await page.context().setOffline(false)

  await expect(page.getByText('Uploading')).toBeVisible()
  await captureScreenshots(page, 'unsent-uploading')
})

test('Unsent Changes with the longest content, an unconfirmed photo and a deleted item', async ({ openDevice }) => {
  const { page, item } = await tickEntryOffline(openDevice, {
    title: 'Fly the downstage truss to trim and '.repeat(4).slice(0, 120),
    entryText: 'Lock out every motor and tag it, '.repeat(7).slice(0, 200),
  })
  await page.getByRole('button', { name: 'Mark complete' }).click()
  await takePhoto(page)
  await page.getByRole('button', { name: 'Close' }).click()
  await returnToEventList(page)
  await page.getByRole('button', { name: '1 change waiting to send' }).click()
  await page.getByRole('button', { name: /Pending$/ }).click()
  await captureScreenshots(page, 'unsent-menu')

  await deleteTestItem(item)
  await page.context().setOffline(false)
  await expect(page.getByText('This item was deleted.')).toBeVisible()
  await captureScreenshots(page, 'unsent-longest')

  await page.getByRole('button', { name: 'Open your photo' }).click()
  await captureScreenshots(page, 'unsent-kept-photo')
})
