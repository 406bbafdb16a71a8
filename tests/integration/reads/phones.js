// Starts headless clients for the tests in this directory and closes them after each test.
import { randomUUID } from 'node:crypto'
import { getStorageKey } from '@rigday/domain'
import { createDevObjectStore } from '../../../dev/servers/devObjectStore.js'
import { selectBoardConnection, selectConnection } from '../../../mobile/src/store/storedSelectors.js'
import { ITEM_SECTIONS } from '../../../mobile/src/sync/reads/resultDefinitions.js'
import { createTestEvent, createTestUser, firestore } from '../../support/fixtures.js'
import { createHeadlessClient } from '../../support/headlessClient.js'
import { waitUntil } from '../../support/waitUntil.js'

const openPhones = new Set()

async function closePhone(phone) {
  openPhones.delete(phone)
  await phone.close()
}

afterEach(async () => {
  const reportedErrors = [...openPhones].flatMap((phone) => phone.device.reportedErrors)
  await Promise.all([...openPhones].map(closePhone))
  expect(reportedErrors).toEqual([])
})

export async function startPhone({ device, isHanging } = {}) {
  const phone = await createHeadlessClient({ device })
  openPhones.add(phone)
  if (isHanging) phone.setHanging(true)
  await phone.client.start()
  return phone
}

export async function restartPhone(phone, options) {
  await closePhone(phone)
  return startPhone({ device: phone.device, ...options })
}

/** Returns `{ user, event, phone }`: a new event whose only member has `role` and is signed in on `phone`. */
export async function signInNewMember(role) {
  const user = await createTestUser()
  const event = await createTestEvent({ members: [{ user, role }] })
  const phone = await startPhone()
  await phone.client.signIn(user.email, user.password)
  return { user, event, phone }
}

export async function openLiveItem(phone, item) {
  phone.client.getSession().openItem(item.eventId, item.id)
  await waitUntil(() => {
    expect(phone.select(selectBoardConnection, item.eventId)).toBe('live')
    for (const section of ITEM_SECTIONS) expect(phone.select(selectConnection, section, item.id)).toBe('live')
  })
}

/** Attaches `content` to `item` as the web platform does, and returns its storage key. */
export async function attachFile(item, content) {
  const fileId = randomUUID()
  const uploaderId = 'organizer'
  const storageKey = getStorageKey({ eventId: item.eventId, itemId: item.id, uploaderId, fileId, variant: 'original' })
  await createDevObjectStore().putObject({ key: storageKey, body: Buffer.from(content), mimeType: 'text/plain' })
  await firestore.doc(`items/${item.id}/files/${fileId}`).set({ uploaderId, storageKey, sizeBytes: content.length })
  return storageKey
}
