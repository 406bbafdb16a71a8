// Reacts to a created, changed or deleted item, whichever writer made the change.
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore'
import {
  createIfAbsent,
  getItemReference,
  getItemSubcollection,
  getTombstoneReference,
  toItem,
  updateIfPresent,
} from '../services/documents.js'
import { notifyItemChange } from './notifyItemChange.js'

/** The Activity log outlives its item. */
const DEPENDENT_SUBCOLLECTIONS = ['services', 'checklist', 'files', 'comments']

async function cleanUpDeletedItem({ id, eventId }) {
  const isRestored = (await getItemReference(id).get()).exists
  if (isRestored) return

  await createIfAbsent(getTombstoneReference(id), { eventId, deletedAt: FieldValue.serverTimestamp() })
  await Promise.all(
    DEPENDENT_SUBCOLLECTIONS.map((name) => getFirestore().recursiveDelete(getItemSubcollection(id, name))),
  )
}

/** Phones sync by `updatedAt`. This write changes it, so the trigger that it causes writes nothing. */
async function ensureUpdatedAtChanged(previousItem, item) {
  const isUnchanged = item.updatedAt?.valueOf() === previousItem?.updatedAt?.valueOf()
  if (isUnchanged || !(item.updatedAt instanceof Timestamp)) {
    await updateIfPresent(getItemReference(item.id), { updatedAt: FieldValue.serverTimestamp() })
  }
}

export async function handleItemWritten({ id: causeId, data: { before, after } }) {
  const previousItem = toItem(before)
  const item = toItem(after)
  if (!item) return cleanUpDeletedItem(previousItem)

  await ensureUpdatedAtChanged(previousItem, item)
  await notifyItemChange({ causeId, previousItem, item })
}
