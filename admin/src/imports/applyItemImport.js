// Writes the result of `planItemImport`. Each item is written atomically, so an interrupted import can be run again.
import { AppError, LIMITS } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import { commitBatch, getReference, toRecord } from '../records/documents.js'
import { createLocation } from '../records/events.js'
import { createItem, replaceChecklist, updateItem } from '../records/items.js'
import { assertCount } from '../sheets/limits.js'
import { getChecklistEntryId, getSheetBaseline, mergeChecklist, mergeItem } from './mergeItem.js'
import { runInChunks } from './runInChunks.js'

/** Keeps a batch of items with full checklists below Firestore's 10 MiB request limit. */
const ITEMS_PER_BATCH = 50
const ITEMS_PER_TRANSACTION = 50

function createSheetItem(batch, eventId, sheetItem) {
  const { number, title, description, locationId, startsAt, endsAt, assigneeIds, tags, checklist } = sheetItem
  createItem(batch, {
    eventId,
    itemNumber: number,
    title,
    description,
    locationId,
    startsAt,
    endsAt,
    assigneeIds,
    tags,
    checklist: checklist.map((text) => ({ id: getChecklistEntryId(text), text })),
    sheetBaseline: getSheetBaseline(sheetItem),
  })
}

/** Merges again from the item in `snapshot`, because the crew may have changed it since the plan was made. */
async function prepareUpdate(transaction, sheetItem, snapshot) {
  const item = toRecord(snapshot)
  if (!item) throw new AppError('not_found', `"${sheetItem.title}" was deleted during the import. Run it again.`)

  const { fields, changedFieldNames } = mergeItem(sheetItem, item)
  if (!changedFieldNames.includes('checklist')) return { item, fields, changedFieldNames }

  const storedEntries = (await transaction.get(snapshot.ref.collection('checklist'))).docs.map(toRecord)
  const entries = mergeChecklist(sheetItem, item, storedEntries)
  const subject = `With the crew's entries, the checklist of #${item.itemNumber}`
  assertCount({ subject, count: entries.length, unit: 'entries', limit: LIMITS.checklistEntriesPerItem })
  return { item, fields, changedFieldNames, storedEntries, entries }
}

async function updateItems(transaction, updates) {
  const snapshots = await transaction.getAll(...updates.map(({ storedItem }) => getReference('items', storedItem.id)))
  const preparedUpdates = await Promise.all(
    updates.map(({ sheetItem }, index) => prepareUpdate(transaction, sheetItem, snapshots[index])),
  )
  for (const { item, fields, changedFieldNames, storedEntries, entries } of preparedUpdates) {
    const checklistCounts = entries && replaceChecklist(transaction, item, storedEntries, entries)
    if (changedFieldNames.length > 0)
      updateItem(transaction, item, { ...fields, ...checklistCounts }, changedFieldNames)
  }
}

/** Calls `onProgress(itemCount)` as items are written. */
export async function applyItemImport(eventId, { newLocations, newItems, updates }, onProgress) {
  await commitBatch((batch) => newLocations.forEach((location) => createLocation(batch, { ...location, eventId })))
  await runInChunks(updates, { chunkSize: ITEMS_PER_TRANSACTION, onProgress }, (chunk) =>
    getFirestore().runTransaction((transaction) => updateItems(transaction, chunk)),
  )
  await runInChunks(newItems, { chunkSize: ITEMS_PER_BATCH, onProgress }, (chunk) =>
    commitBatch((batch) => chunk.forEach((sheetItem) => createSheetItem(batch, eventId, sheetItem))),
  )
}
