// Looks up the records that a command names.
import { AppError } from '@rigday/domain'
import { chunk } from 'es-toolkit'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { getReference, readRecord, readRecords, toRecord } from './documents.js'

const AUTH_LOOKUP_SIZE = 100

export async function requireEvent(eventId) {
  const event = await readRecord('events', eventId)
  if (!event) throw new AppError('not_found', `There is no event "${eventId}". Create it with save-event.`)
  return event
}

export async function requireItem(eventId, itemNumber) {
  const event = await requireEvent(eventId)
  const [item] = await readRecords('items', { eventId, itemNumber })
  if (!item) throw new AppError('not_found', `${event.name} has no item #${itemNumber}.`)
  return item
}

/** Returns the User record, or null, for each of `userIds`. */
async function readProfiles(userIds) {
  if (userIds.length === 0) return []

  const snapshots = await getFirestore().getAll(...userIds.map((userId) => getReference('users', userId)))
  return snapshots.map(toRecord)
}

/** Returns `{ userId, email, profile }` for each Auth user in `emails`. `profile` is the User record or null. */
export async function findAccounts(emails) {
  const results = await Promise.all(
    chunk(emails, AUTH_LOOKUP_SIZE).map((group) => getAuth().getUsers(group.map((email) => ({ email })))),
  )
  const users = results.flatMap((result) => result.users)
  const profiles = await readProfiles(users.map(({ uid }) => uid))
  return users.map(({ uid, email }, index) => ({ userId: uid, email, profile: profiles[index] }))
}

export async function requireAccount(email) {
  const [account] = await findAccounts([email])
  if (!account?.profile) throw new AppError('not_found', `There is no account for ${email}.`)
  return account
}

/** Returns the memberships of the event, each with its user's `email`. */
async function readMembers(eventId) {
  const memberships = await readRecords('memberships', { eventId })
  const profiles = await readProfiles(memberships.map(({ userId }) => userId))
  return memberships.flatMap((membership, index) => {
    const profile = profiles[index]
    return profile ? { ...membership, email: profile.email, displayName: profile.displayName } : []
  })
}

/** Returns the stored `items`, `locations` and `members` of `event`, with the event. */
export async function readBoard(event) {
  const [items, locations, members] = await Promise.all([
    readRecords('items', { eventId: event.id }),
    readRecords('locations', { eventId: event.id }),
    readMembers(event.id),
  ])
  return { event, items, locations, members }
}
