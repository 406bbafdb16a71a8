// Creates users, events and items in the emulators through the admin write functions. Times are epoch milliseconds.
import { randomUUID } from 'node:crypto'
import { getApps, initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { createAccount } from '../../admin/src/records/accounts.js'
import { commitBatch, getReference, readRecord, readRecords, toRecord } from '../../admin/src/records/documents.js'
import { createLocations, saveEvent } from '../../admin/src/records/events.js'
import { createItem, deleteItem, updateItem } from '../../admin/src/records/items.js'
import { createMembership, deleteMembership, updateMemberRole } from '../../admin/src/records/memberships.js'
import { assertEmulators } from '../../dev/seed/assertEmulators.js'

const HOUR_MS = 3_600_000
const itemCountsByEventId = new Map()

if (getApps().length === 0) initializeApp()

export const firestore = getFirestore()
export const auth = getAuth()

/** Returns `{ id, email, password, displayName }` of a new account with a random address. */
export async function createTestUser({ displayName = 'Test User', mustChangePassword = false } = {}) {
  assertEmulators()
  const login = { email: `${randomUUID()}@example.test`, password: randomUUID(), displayName }
  const { id } = await createAccount({ ...login, mustChangePassword })
  return { id, ...login }
}

/** `members` is a list of `{ user, role }`. By default the event is live now and requires completion photos. */
export function createTestEvent({ members = [], locationNames = [], ...fields } = {}) {
  assertEmulators()
  return commitBatch((batch) => {
    const event = saveEvent(batch, {
      name: 'Test Event',
      venue: 'Test Venue',
      timeZone: 'America/Chicago',
      startsAt: Date.now() - HOUR_MS,
      endsAt: Date.now() + 48 * HOUR_MS,
      requirePhotoOnComplete: true,
      status: 'live',
      ...fields,
    })
    for (const { user, role } of members) createMembership(batch, { eventId: event.id, user, role })
    const locationIdsByName = createLocations(batch, { eventId: event.id, names: locationNames })
    return { ...event, locationIdsByName: Object.fromEntries(locationIdsByName) }
  })
}

/** Returns the stored item and its `checklist` as `{ id, text }` entries. Items are numbered from 1 in each event. */
export async function createTestItem(event, { checklist = [], ...fields } = {}) {
  const itemCount = (itemCountsByEventId.get(event.id) ?? 0) + 1
  itemCountsByEventId.set(event.id, itemCount)

  const item = await commitBatch((batch) =>
    createItem(batch, {
      eventId: event.id,
      itemNumber: String(itemCount),
      title: `Test item ${itemCount}`,
      checklist: checklist.map((text) => ({ text })),
      ...fields,
    }),
  )
  return { ...(await readRecord('items', item.id)), checklist: item.checklist.map(({ id, text }) => ({ id, text })) }
}

/** Changes `item` as the web platform does, and returns the stored item. */
export async function updateTestItem(item, fields) {
  await firestore.runTransaction(async (transaction) => {
    const storedItem = toRecord(await transaction.get(getReference('items', item.id)))
    updateItem(transaction, storedItem, fields)
  })
  return readRecord('items', item.id)
}

export function deleteTestItem(item) {
  return commitBatch((batch) => deleteItem(batch, item))
}

/** Adds `user` to `event`, or changes their role. */
export async function setTestMember(event, user, role) {
  const [membership] = await readRecords('memberships', { eventId: event.id, userId: user.id })
  await commitBatch((batch) =>
    membership
      ? updateMemberRole(batch, { ...membership, role })
      : createMembership(batch, { eventId: event.id, user, role }),
  )
}

export function removeTestMember(event, user) {
  return commitBatch((batch) => deleteMembership(batch, { eventId: event.id, userId: user.id }))
}
