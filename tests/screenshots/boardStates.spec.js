// The Board's empty, loading, error, offline, unsent and longest states.
import { PORTS } from '../../dev/config.js'
import { getCards, openBoard, selectGrouping } from '../support/browser/boardSteps.js'
import { completeWithPhoto, openCard } from '../support/browser/completionSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import { chooseStatus, createEventWithCrew, pressButton } from '../support/browser/itemSteps.js'
import { createLongestBoard } from '../support/browser/longestBoard.js'
import { stallRequests } from '../support/browser/stallRequests.js'
import { createTestItem, firestore, removeTestMember, setTestMember, updateTestItem } from '../support/fixtures.js'

test('the empty Board, then no access', async ({ openDevice }) => {
  const { event, producer } = await createEventWithCrew()
  const page = await openDevice(producer)
  await openBoard(page, event.name)
  await captureScreenshots(page, 'board-empty')

  await removeTestMember(event, producer)
  await expect(page.getByText('You no longer have access')).toBeVisible()
  await captureScreenshots(page, 'board-no-access')
})

test('a Board that is loading, then not saved', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const page = await openDevice(lead)
  await expect(page.getByText(event.name)).toBeVisible()

  await stallRequests(page, PORTS.firestore)
  await openCard(page, event.name)
  await captureScreenshots(page, 'board-loading')

  await page.context().setOffline(true)
  await expect(page.getByText('Not saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'board-not-saved')
})

test('a Board of which only the user’s own items are saved', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  await createTestItem(event, { title: 'Fly downstage truss to trim', assigneeIds: [lead.id] })
  const page = await openDevice(lead)
  await expect(page.getByText('1 open item for you')).toBeVisible()

  await page.context().setOffline(true)
  await openCard(page, event.name)

  await expect(page.getByText('Only some items are saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'board-partly-saved')
})

test('Save for offline while it prepares, then after it fails', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  await createTestItem(event, { title: 'Fly downstage truss to trim' })
  const page = await openDevice(lead)
  await openBoard(page, event.name)

  await stallRequests(page, PORTS.firestore)
  await pressButton(page, 'Save for offline')
  await captureScreenshots(page, 'board-save-offline-preparing')

  await page.context().setOffline(true)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 45_000 })
  await captureScreenshots(page, 'board-save-offline-failed')
})

test('Quick Item after its producer becomes a crew lead', async ({ openDevice }) => {
  const { event, producer } = await createEventWithCrew()
  const page = await openDevice(producer)
  await openBoard(page, event.name)
  await pressButton(page, 'Add quick item')

  await setTestMember(event, producer, 'crew_lead')

  await expect(page.getByText('Only producers add quick items')).toBeVisible()
  await captureScreenshots(page, 'quick-item-not-permitted')
})

test('a Board that the server refuses to read', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const page = await openDevice(lead)
  await expect(page.getByText(event.name)).toBeVisible()

  // The rules look a membership up by its id. Under another id, the event stays listed but cannot be read.
  const membership = await firestore.doc(`memberships/${event.id}_${lead.id}`).get()
  await firestore.batch().create(membership.ref.parent.doc(), membership.data()).delete(membership.ref).commit()
  await openCard(page, event.name)

  await expect(page.getByText('Could not load this')).toBeVisible()
  await captureScreenshots(page, 'board-error')
})

test('the Board with changes that are pending, then uploading and failed', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const fields = {
    locationId: event.locationIdsByName['Hall A'],
    assigneeIds: [lead.id],
    startsAt: Date.now() + 3_600_000,
  }
  await createTestItem(event, { ...fields, title: 'Fly downstage truss to trim', status: 'in_progress' })
  const wall = await createTestItem(event, { ...fields, title: 'Build and map LED wall', tags: ['video'] })
  const page = await openDevice(lead)
  await openBoard(page, event.name)
  await selectGrouping(page, 'Location')

  await page.context().setOffline(true)
  await openCard(page, wall.title)
  await chooseStatus(page, 'In progress')
  await pressButton(page, 'Save')
  await pressButton(page, 'Back')
  await openCard(page, 'Fly downstage truss to trim')
  await completeWithPhoto(page)
  await pressButton(page, 'Back')
  await captureScreenshots(page, 'board-offline-pending')

  await updateTestItem(wall, { needsAttention: true })
  await stallRequests(page, PORTS.objectStore)
  await page.context().setOffline(false)
  await expect(getCards(page).getByText('Not sent')).toBeVisible()
  await captureScreenshots(page, 'board-failed-uploading')
})

test('the Board and Filters with the longest content', async ({ openDevice }) => {
  const { event, producer } = await createLongestBoard()
  const page = await openDevice(producer)
  await openBoard(page, event.name)
  await captureScreenshots(page, 'board-longest')

  await pressButton(page, 'Filters')
  await captureScreenshots(page, 'filters-longest')

  await pressButton(page, 'All tags…')
  await captureScreenshots(page, 'filters-all-tags')
})
