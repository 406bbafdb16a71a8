// Recounts an item's checklist after a write that no action has counted.
import { FieldValue, getFirestore } from 'firebase-admin/firestore'
import { getCountDeltas } from '../actions/checklistActions.js'
import { getItemReference, getItemSubcollection, toRecord } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'

/** Returns the actual counts, or null when the item already has them or does not exist. */
async function readCorrectedCounts(transaction, itemId) {
  const entries = getItemSubcollection(itemId, 'checklist')
  const [item, doneResult, totalResult] = await Promise.all([
    transaction.get(getItemReference(itemId)),
    transaction.get(matchFields(entries, { done: true }).count()),
    transaction.get(entries.count()),
  ])
  const counts = { checklistDoneCount: doneResult.data().count, checklistTotalCount: totalResult.data().count }
  const isOutdated = item.exists && Object.entries(counts).some(([field, count]) => item.get(field) !== count)
  return isOutdated ? counts : null
}

async function recountChecklist(itemId) {
  // A read-only transaction takes no locks, and the counts are usually right, as after an import.
  const readCounts = (transaction) => readCorrectedCounts(transaction, itemId)
  if (!(await getFirestore().runTransaction(readCounts, { readOnly: true }))) return

  await getFirestore().runTransaction(async (transaction) => {
    const counts = await readCounts(transaction)
    if (counts) transaction.update(getItemReference(itemId), { ...counts, updatedAt: FieldValue.serverTimestamp() })
  })
}

export async function handleChecklistEntryWritten({ data: { before, after }, params: { itemId } }) {
  const { doneDelta, totalDelta } = getCountDeltas(toRecord(before), toRecord(after))
  if (doneDelta === 0 && totalDelta === 0) return

  const actionId = after.get('countedByActionId')
  const isCountedByAction = actionId && actionId !== before.get('countedByActionId')
  if (!isCountedByAction) await recountChecklist(itemId)
}
