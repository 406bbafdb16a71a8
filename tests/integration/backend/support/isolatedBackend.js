// Runs backend code in the test process, against an emulator project that has no triggers. A test therefore controls
// when, how often and in which order each handler runs, and can run them concurrently.
import { randomUUID } from 'node:crypto'
import { initializeApp } from 'firebase-admin/app'
import { readRecord, readRecords } from '../../../../admin/src/records/documents.js'
import { getFileObjects } from '../../../../backend/src/actions/uploads.js'
import { applyAction } from '../../../../backend/src/callables/applyAction.js'
import { createDevObjectStore } from '../../../../dev/servers/devObjectStore.js'
import { buildAction, buildFile, buildQuickItem, PHOTO_BODY, THUMBNAIL_BODY } from './requests.js'

// The fixtures use the default app, so it must exist before they load.
initializeApp({ projectId: 'demo-rigday-isolated' })
export const {
  firestore,
  createTestUser,
  createTestEvent,
  createTestItem,
  updateTestItem,
  deleteTestItem,
  setTestMember,
  removeTestMember,
} = await import('../../../support/fixtures.js')

export { readRecord, readRecords }

export const objectStore = createDevObjectStore()

export const producer = await createTestUser({ displayName: 'Maya Okafor' })
export const lead = await createTestUser({ displayName: 'Diego Ruiz' })
export const vendor = await createTestUser({ displayName: 'Dana Whitfield' })
export const teamMember = await createTestUser({ displayName: 'Theo Brandt' })
export const secondProducer = await createTestUser({ displayName: 'Priya Shah' })
export const nonMember = await createTestUser({ displayName: 'Noor Haddad' })

export const event = await createTestEvent({
  name: 'Northlight Summit',
  locationNames: ['Hall A'],
  members: [
    { user: producer, role: 'producer' },
    { user: secondProducer, role: 'producer' },
    { user: lead, role: 'crew_lead' },
    { user: vendor, role: 'vendor' },
    { user: teamMember, role: 'team' },
  ],
})

/** `nonMember` produces this event, which requires no completion photo. */
export const otherEvent = await createTestEvent({
  locationNames: ['Pier'],
  requirePhotoOnComplete: false,
  members: [{ user: nonMember, role: 'producer' }],
})

export function sendAction(user, item, fields) {
  return applyAction({ callerId: user.id, data: buildAction(user, item, fields) }, { objectStore })
}

export function readItem(item) {
  return readRecord('items', item.id)
}

export function readItemRecords(item, subcollection, filters) {
  return readRecords(`items/${item.id}/${subcollection}`, filters)
}

/** Stores the objects of a file for `item`, and returns the file as an action's payload names it. */
export async function uploadFile(user, item, fields) {
  const file = buildFile(fields)
  const { original, thumbnail } = getFileObjects({ eventId: item.eventId, itemId: item.id, userId: user.id }, file)
  await objectStore.putObject({ ...original, body: PHOTO_BODY })
  if (thumbnail) await objectStore.putObject({ ...thumbnail, body: THUMBNAIL_BODY })
  return file
}

/** Uploads a file, adds it to `item` and returns its stored record. */
export async function attachFile(user, item, fields) {
  const file = await uploadFile(user, item, fields)
  await sendAction(user, item, { kind: 'addFile', payload: { file } })
  return readRecord(`items/${item.id}/files`, file.id)
}

/** Creates a quick item as `producer` and returns the stored item. */
export async function createQuickItem({ id = randomUUID(), eventId = event.id, ...fields } = {}) {
  await sendAction(producer, { id, eventId }, { kind: 'createQuickItem', payload: buildQuickItem(fields) })
  return readItem({ id })
}

/** Runs `write` and returns the event that a trigger on the document at `path` would receive for it. */
export async function captureWrite(path, params, write) {
  const reference = firestore.doc(path)
  const before = await reference.get()
  await write(reference)
  return { id: randomUUID(), params, data: { before, after: await reference.get() } }
}
