// Handlers of the actions on checklist entries. They adjust the item's counts, and mark an entry that they have counted
// with `countedByActionId`, so that the checklist trigger recounts only after other writers.
import { assertWithinLimit } from '@rigday/domain'
import { getItemSubcollection } from '../services/documents.js'
import { updateItem } from './updateItem.js'

/** Returns how the item's counts change when `previousEntry` becomes `entry`. Either is null when it does not exist. */
export function getCountDeltas(previousEntry, entry) {
  const getDelta = (isCounted) => Number(isCounted(entry)) - Number(isCounted(previousEntry))
  return {
    doneDelta: getDelta((candidate) => candidate?.done === true),
    totalDelta: getDelta((candidate) => candidate !== null),
  }
}

/** The lower bound applies while a recount for another writer is pending. */
function adjustCounts(context, previousEntry, entry) {
  const { doneDelta, totalDelta } = getCountDeltas(previousEntry, entry)
  updateItem(context, {
    checklistDoneCount: Math.max(0, context.item.checklistDoneCount + doneDelta),
    checklistTotalCount: Math.max(0, context.item.checklistTotalCount + totalDelta),
  })
}

function describeChange(change, text) {
  return { type: 'checklist', data: { change, text } }
}

export function setChecklistEntryDone(context) {
  const { transaction, action, member, record: entry, recordReference, updatedAt } = context
  const { done } = action.payload
  transaction.update(recordReference, {
    done,
    doneBy: done ? member.userId : null,
    doneByName: done ? member.displayName : null,
    countedByActionId: action.id,
    updatedAt,
  })
  adjustCounts(context, entry, { done })
  return describeChange(done ? 'ticked' : 'unticked', entry.text)
}

export function addChecklistEntry(context) {
  const { transaction, action, item, updatedAt } = context
  assertWithinLimit('checklistEntriesPerItem', item.checklistTotalCount + 1)

  const { entryId, text, sortOrder } = action.payload
  const entry = {
    itemId: item.id,
    text,
    sortOrder,
    done: false,
    doneBy: null,
    doneByName: null,
    countedByActionId: action.id,
    updatedAt,
  }
  transaction.create(getItemSubcollection(item.id, 'checklist').doc(entryId), entry)
  adjustCounts(context, null, entry)
  return describeChange('added', text)
}

export function renameChecklistEntry({ transaction, action, recordReference, updatedAt }) {
  const { text } = action.payload
  transaction.update(recordReference, { text, updatedAt })
  return describeChange('renamed', text)
}

export function deleteChecklistEntry(context) {
  const { transaction, record: entry, recordReference } = context
  transaction.delete(recordReference)
  adjustCounts(context, entry, null)
  return describeChange('deleted', entry.text)
}
