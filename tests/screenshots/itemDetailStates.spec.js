// Item Detail with unsent work, refused input, missing data and the longest content.
import { LIMITS } from '@rigday/domain'
import { commitBatch, createDocument } from '../../admin/src/records/documents.js'
import { PORTS } from '../../dev/config.js'
import { setObjectStoreFault } from '../../dev/servers/devObjectStore.js'
import { completeWithPhoto, openCard } from '../support/browser/completionSteps.js'
import { captureScreenshots, expect, test } from '../support/browser/fixtures.js'
import {
  attachFile,
  chooseStatus,
  closeSheet,
  createEventWithCrew,
  getCommentField,
  openItem,
  postComment,
  pressButton,
  selectTab,
} from '../support/browser/itemSteps.js'
import { createTestItem, createTestUser, deleteTestItem, setTestMember, updateTestItem } from '../support/fixtures.js'

const EXTRA_NAMES = [
  'Alex Kim',
  'Alex Kim',
  "José O'Neil",
  '李明',
  'Priya Shah',
  'June Lee',
  'Theo Brandt',
  'Noor Haddad',
  'Maximiliana Featherstonehaugh-Cholmondeley',
]

const createText = (length) =>
  'Fly the downstage truss to trim and lock out every motor. '.repeat(length).slice(0, length)
const createPdf = (name, sizeBytes = 240_000) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(sizeBytes),
})

const isFirestoreUrl = (url) => Number(url.port) === PORTS.firestore

async function openNewItem(openDevice) {
  const { event, producer, lead } = await createEventWithCrew()
  const item = await createTestItem(event, {
    title: 'Fly downstage truss to trim',
    status: 'in_progress',
    locationId: event.locationIdsByName['Hall A'],
    assigneeIds: [lead.id],
    checklist: ['Inspect motors and chain bags', 'Attach steel safeties'],
  })
  const page = await openDevice(producer)
  await openItem(page, item)
  return { page, event, item }
}

test('Item Detail with pending rows, then failed ones', async ({ openDevice }) => {
  const { page } = await openNewItem(openDevice)
  await page.context().setOffline(true)
  await page.getByRole('checkbox').first().click()
  await captureScreenshots(page, 'item-pending-checklist')
  await selectTab(page, 'Comments')
  await postComment(page, '@Diego Ruiz the venue signed it off.')
  await captureScreenshots(page, 'item-pending-comments')
  await selectTab(page, 'Files')
  await attachFile(page, 'Document', createPdf('Motor certificates.pdf'))
  await captureScreenshots(page, 'item-pending-files')

  const refusal = {
    error: { status: 'PERMISSION_DENIED', message: 'Refused by the test', details: { reason: 'not_permitted' } },
  }
  await page.route('**/applyAction', (route) => route.fulfill({ status: 403, json: refusal }))
  await page.context().setOffline(false)
  await expect(page.getByText('3 changes were not sent')).toBeVisible()
  await pressButton(page, 'Options for Motor certificates.pdf')
  await captureScreenshots(page, 'item-sheet-failed')
  await closeSheet(page)
  await expect(page.getByText('Not sent: your change')).toBeHidden()
  for (const tabName of ['Files', 'Checklist', 'Comments']) {
    await selectTab(page, tabName)
    await captureScreenshots(page, `item-failed-${tabName.toLowerCase()}`)
  }
})

test('Item Detail in conflict, uploading and deleted', async ({ openDevice }) => {
  const { page, event, item } = await openNewItem(openDevice)
  await chooseStatus(page, 'To do')
  await updateTestItem(item, { status: 'blocked' })
  await pressButton(page, 'Save')
  await expect(page.getByText('Updated by someone else – review and retry')).toBeVisible()
  await captureScreenshots(page, 'item-conflict')
  await pressButton(page, 'Discard')
  await chooseStatus(page, 'In progress')
  await pressButton(page, 'Save')
  await captureScreenshots(page, 'item-undo')

  const removeFault = await setObjectStoreFault({ keyPrefix: `events/${event.id}/`, delayMs: 25_000 })
  await selectTab(page, 'Files')
  await attachFile(page, 'Document', createPdf('Motor certificates.pdf'))
  await captureScreenshots(page, 'item-file-uploading')
  await pressButton(page, 'Cancel upload of Motor certificates.pdf')
  await completeWithPhoto(page, 'At 24 ft, motors locked out')
  await captureScreenshots(page, 'item-completion-pending')
  await removeFault()

  await selectTab(page, 'Comments')
  await getCommentField(page).fill('Point 3 needs a bridle before we go to trim.')
  await deleteTestItem(item)
  await expect(page.getByRole('heading', { name: 'This item was deleted' })).toBeVisible()
  await captureScreenshots(page, 'item-deleted')
})

test('Item Detail refusing input', async ({ openDevice }) => {
  const { page } = await openNewItem(openDevice)
  await selectTab(page, 'Files')
  await attachFile(page, 'Document', createPdf('Show file.pdf', LIMITS.fileSizeBytes + 1))
  await expect(page.getByText('The limit is 25 MB.')).toBeVisible()
  await captureScreenshots(page, 'item-refused-file')

  await selectTab(page, 'Comments')
  await postComment(page, createText(LIMITS.commentLength + 20))
  await captureScreenshots(page, 'item-refused-comment')

  await selectTab(page, 'Checklist')
  await pressButton(page, 'Add entry')
  await pressButton(page, 'Save')
  await captureScreenshots(page, 'item-refused-entry')
})

test('Item Detail loading and not saved', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const item = await createTestItem(event, { title: 'Tune the PA' })
  const page = await openDevice(lead)
  await openCard(page, event.name)
  await expect(page.getByTestId('board-card')).toBeVisible()

  const leaveUnanswered = () => {}
  await page.route(isFirestoreUrl, leaveUnanswered)
  await openCard(page, item.title)
  await captureScreenshots(page, 'item-loading')

  await page.context().setOffline(true)
  await expect(page.getByText('Not saved on this phone')).toBeVisible()
  await captureScreenshots(page, 'item-not-saved')
})

test('Item Detail with a tab that failed to load', async ({ openDevice }) => {
  const { event, lead } = await createEventWithCrew()
  const item = await createTestItem(event, { title: 'Tune the PA' })
  const page = await openDevice(lead)

  // The rules refuse a listener on a collection that they do not name.
  await page.route(isFirestoreUrl, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll('checklist', 'unnamed') }),
  )
  await openItem(page, item)
  await expect(page.getByText('Could not load this')).toBeVisible()
  await captureScreenshots(page, 'item-error')
})

async function addLongestRecords(item, author) {
  await commitBatch((batch) => {
    const addRecord = (collectionName, fields) =>
      createDocument(batch, `items/${item.id}/${collectionName}`, { itemId: item.id, ...fields })
    addRecord('services', { name: createText(90), provider: createText(70), quantity: 12_000, notes: createText(300) })
    for (let index = 0; index < 60; index += 1) {
      const authorFields = { authorId: author.id, authorName: author.displayName }
      addRecord('comments', {
        ...authorFields,
        body: `${index + 1}. ${createText(index * 3)}`,
        mentionIds: [],
        createdAt: Date.now() - (60 - index) * 3_600_000,
      })
    }
  })
}

test('Item Detail with the longest content', async ({ openDevice }) => {
  const { event, producer, lead, vendor } = await createEventWithCrew()
  const extraUsers = await Promise.all(EXTRA_NAMES.map((displayName) => createTestUser({ displayName })))
  await Promise.all(extraUsers.map((user, index) => setTestMember(event, user, index === 0 ? 'crew_lead' : 'team')))
  const item = await createTestItem(event, {
    title: createText(LIMITS.titleLength),
    description: createText(LIMITS.descriptionLength),
    status: 'blocked',
    blockedReason: createText(LIMITS.blockedReasonLength),
    needsAttention: true,
    startsAt: Date.now() - 30 * 3_600_000,
    endsAt: Date.now() - 3_600_000,
    assigneeIds: [producer, lead, vendor, ...extraUsers].map((user) => user.id),
    tags: [
      'rigging',
      'stage',
      'lighting',
      'audio',
      'video',
      'power',
      'safety',
      'union',
      'keynote',
      createText(LIMITS.tagLength),
    ],
    checklist: Array.from({ length: LIMITS.checklistEntriesPerItem }, (_, index) =>
      createText(LIMITS.checklistTextLength - index),
    ),
  })
  await addLongestRecords(item, extraUsers.at(-1))

  const page = await openDevice(producer, { viewport: { width: 360, height: 640 } })
  await openItem(page, item)
  await pressButton(page, 'Show item details')
  await captureScreenshots(page, 'item-longest')
  await page.getByRole('button', { name: 'Read more' }).first().click()
  await captureScreenshots(page, 'item-longest-details')
  await pressButton(page, 'Close')

  await pressButton(page, 'Hide item details')
  await selectTab(page, 'Services')
  await captureScreenshots(page, 'item-longest-services')
  await selectTab(page, 'Files')
  await attachFile(page, 'Document', createPdf(`${createText(200)}.pdf`))
  await captureScreenshots(page, 'item-longest-files')
  await selectTab(page, 'Comments')
  await expect(page.getByText('60. Fly')).toBeInViewport()
  await postComment(page, '@Alex Kim check rigging')
  await captureScreenshots(page, 'item-longest-comments')

  await getCommentField(page).clear()
  await page.getByRole('button', { name: 'Show earlier' }).scrollIntoViewIfNeeded()
  await captureScreenshots(page, 'item-longest-paging')
  await pressButton(page, 'Show earlier')
  await expect(page.getByRole('button', { name: 'Show earlier' })).toBeHidden()
  await expect(page.getByText('11. Fly')).toBeInViewport()
})
