// The callable that signs downloads.
import { canReadItem, downloadUrlsRequestSchema, idSchema, parseInput, parseStorageKey } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import * as v from 'valibot'
import {
  getItemReference,
  getMembershipReference,
  readExistingDocuments,
  toItem,
  toRecord,
} from '../services/documents.js'

/** Returns `{ key, eventId, itemId }` for each of `storageKeys` that has a valid format. */
function parseKeys(storageKeys) {
  return storageKeys
    .map((key) => ({ key, ...parseStorageKey(key) }))
    .filter(({ eventId, itemId }) => v.is(idSchema, eventId) && v.is(idSchema, itemId))
}

function readDistinctDocuments(ids, getReference) {
  return readExistingDocuments(getFirestore(), [...new Set(ids)].map(getReference))
}

/** Omits each key that the caller may not read, so that one key never fails the batch. */
export async function getDownloadUrls({ callerId, data }, { objectStore }) {
  const parsedKeys = parseKeys(parseInput(downloadUrlsRequestSchema, data).storageKeys)
  const eventIds = parsedKeys.map(({ eventId }) => eventId)
  const itemIds = parsedKeys.map(({ itemId }) => itemId)
  const [memberships, itemSnapshots] = await Promise.all([
    readDistinctDocuments(eventIds, (eventId) => getMembershipReference(eventId, callerId)),
    readDistinctDocuments(itemIds, getItemReference),
  ])
  const membersByEventId = new Map(memberships.map((snapshot) => [snapshot.get('eventId'), toRecord(snapshot)]))
  const itemsById = new Map(itemSnapshots.map((snapshot) => [snapshot.id, toItem(snapshot)]))

  const readableKeys = parsedKeys.filter(({ eventId, itemId }) => {
    const member = membersByEventId.get(eventId)
    const item = itemsById.get(itemId)
    return member && item?.eventId === eventId && canReadItem(member, item)
  })
  const entries = await Promise.all(
    readableKeys.map(async ({ key }) => [key, await objectStore.createDownloadUrl(key)]),
  )
  return { urlsByKey: Object.fromEntries(entries) }
}
