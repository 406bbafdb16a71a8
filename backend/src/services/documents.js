// The location of each Firestore document, and helpers that read and write them.
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore'

/** Fields that the backend computes with, and that an item written by hand may lack. */
const ITEM_DEFAULTS = { version: 1, assigneeIds: [], checklistDoneCount: 0, checklistTotalCount: 0 }

export const getCollection = (name) => getFirestore().collection(name)
export const getUserReference = (userId) => getCollection('users').doc(userId)
export const getEventReference = (eventId) => getCollection('events').doc(eventId)
export const getMembershipReference = (eventId, userId) => getCollection('memberships').doc(`${eventId}_${userId}`)
export const getItemReference = (itemId) => getCollection('items').doc(itemId)
export const getTombstoneReference = (itemId) => getCollection('itemTombstones').doc(itemId)
export const getItemSubcollection = (itemId, name) => getItemReference(itemId).collection(name)

/** Returns the data of `snapshot` with its `id`, or null when the document does not exist. */
export function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null
}

export function toItem(snapshot) {
  return snapshot.exists ? { ...ITEM_DEFAULTS, ...toRecord(snapshot) } : null
}

/** Returns the snapshots of those `references` that exist. `reader` is the Firestore instance or a transaction. */
export async function readExistingDocuments(reader, references) {
  const snapshots = references.length > 0 ? await reader.getAll(...references) : []
  return snapshots.filter((snapshot) => snapshot.exists)
}

/** Returns the memberships of those `userIds` that belong to `eventId`, in the same order. */
export async function readMembers(reader, eventId, userIds) {
  const references = userIds.map((userId) => getMembershipReference(eventId, userId))
  return (await readExistingDocuments(reader, references)).map(toRecord)
}

async function ignoreStatuses(write, statuses) {
  try {
    await write
  } catch (error) {
    if (!statuses.includes(error.code)) throw error
  }
}

export function createIfAbsent(reference, data) {
  return ignoreStatuses(reference.create(data), [GrpcStatus.ALREADY_EXISTS])
}

export function updateIfPresent(reference, fields) {
  return ignoreStatuses(reference.update(fields), [GrpcStatus.NOT_FOUND])
}

/** Deletes the document of `snapshot` unless it was written after `snapshot` was read. */
export function deleteIfUnchanged(snapshot) {
  const deletion = snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })
  return ignoreStatuses(deletion, [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND])
}
