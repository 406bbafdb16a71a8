// The callable that signs the uploads of one file.
import { AppError, parseInput, uploadTargetRequestSchema } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import { assertItemReadable, assertMember } from '../actions/access.js'
import { getFileObjects } from '../actions/uploads.js'
import {
  getItemReference,
  getItemSubcollection,
  getMembershipReference,
  toItem,
  toRecord,
} from '../services/documents.js'

/** Signs nothing for a file that an action has already accepted, so its content cannot be replaced. */
export async function createUploadTarget({ callerId, data }, { objectStore }) {
  const { eventId, itemId, file } = parseInput(uploadTargetRequestSchema, data)
  const [membership, itemSnapshot, acceptedFile] = await getFirestore().getAll(
    getMembershipReference(eventId, callerId),
    getItemReference(itemId),
    getItemSubcollection(itemId, 'files').doc(file.id),
  )
  // Precedes the access checks, so that a retry after a lost reply succeeds even if the caller has since lost access.
  if (acceptedFile.get('uploaderId') === callerId) return { isAccepted: true }

  const member = toRecord(membership)
  assertMember(member)
  assertItemReadable(member, toItem(itemSnapshot))
  if (acceptedFile.exists) throw new AppError('already_exists', `file.id ${file.id} has been used`)

  const { original, thumbnail } = getFileObjects({ eventId, itemId, userId: callerId }, file)
  return {
    isAccepted: false,
    original: await objectStore.createUploadTarget(original),
    thumbnail: thumbnail && (await objectStore.createUploadTarget(thumbnail)),
  }
}
