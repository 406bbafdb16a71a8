// Writes items. Every write sets `updatedAt` and `updatedBy`, increments `version` and adds an Activity entry.
import { NEW_ITEM_FIELDS } from '@rigday/domain'
import { difference } from 'es-toolkit'
import { FieldValue } from 'firebase-admin/firestore'
import { addActivity, ORGANIZER } from './activity.js'
import { createDocument, getReference, toDocumentData } from './documents.js'

const NEW_PLANNED_ITEM_FIELDS = {
  ...NEW_ITEM_FIELDS,
  locationId: null,
  startsAt: null,
  endsAt: null,
  assigneeIds: [],
  tags: [],
  source: 'web',
  createdBy: ORGANIZER.id,
  updatedBy: ORGANIZER.id,
  updatedAt: FieldValue.serverTimestamp(),
  lastWriter: null,
}

function countChecklist(entries) {
  return { checklistDoneCount: entries.filter((entry) => entry.done).length, checklistTotalCount: entries.length }
}

/** `fields` has `text` and `sortOrder`, and optionally `id`. */
function createChecklistEntry(batch, item, fields) {
  return createDocument(batch, `items/${item.id}/checklist`, {
    itemId: item.id,
    done: false,
    doneBy: null,
    doneByName: null,
    ...fields,
  })
}

/** Changes the checklist of `item` from `storedEntries` to `entries`, and returns the item's new counts. */
export function replaceChecklist(transaction, item, storedEntries, entries) {
  const getEntryReference = (entry) => getReference(`items/${item.id}/checklist`, entry.id)
  for (const entry of difference(storedEntries, entries)) transaction.delete(getEntryReference(entry))
  entries.forEach((entry, sortOrder) => {
    if (!storedEntries.includes(entry)) createChecklistEntry(transaction, item, { ...entry, sortOrder })
    else if (entry.sortOrder !== sortOrder) transaction.update(getEntryReference(entry), { sortOrder })
  })
  return countChecklist(entries)
}

/**
 * Creates an item with its `checklist` entries and returns it. `fields` has at least `eventId`, `itemNumber` and
 * `title`. `activityFields` overrides the `actor` or `createdAt` of the Activity entry.
 */
export function createItem(batch, { checklist = [], ...fields }, activityFields = {}) {
  const item = createDocument(batch, 'items', { ...NEW_PLANNED_ITEM_FIELDS, ...countChecklist(checklist), ...fields })
  addActivity(batch, item, { type: 'created', data: { title: item.title }, version: 1, ...activityFields })
  const entries = checklist.map((entry, sortOrder) => createChecklistEntry(batch, item, { ...entry, sortOrder }))
  return { ...item, checklist: entries }
}

/** Writes `fields` to `item`, which must have been read in `transaction` so that its `version` is current. */
export function updateItem(transaction, item, fields, changedFieldNames = Object.keys(fields)) {
  const version = item.version + 1
  transaction.update(getReference('items', item.id), {
    ...toDocumentData(fields),
    version,
    updatedAt: FieldValue.serverTimestamp(),
    updatedBy: ORGANIZER.id,
  })
  addActivity(transaction, item, { type: 'updated', data: { fields: changedFieldNames }, version })
}

/** Deletes `item`. The backend's item trigger writes its tombstone and removes its stored files. */
export function deleteItem(batch, item) {
  batch.delete(getReference('items', item.id))
  addActivity(batch, item, { type: 'deleted', data: { title: item.title } })
}
