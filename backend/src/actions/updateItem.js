// The item write that the action handlers share.
import { getNextVersionFields, isVersionedAction } from '@rigday/domain'
import { getItemReference } from '../services/documents.js'

/** Writes `fields` to the item with its time and author. Only a versioned action increments `version`. */
export function updateItem({ transaction, action, item, writerId, updatedAt }, fields) {
  transaction.update(getItemReference(item.id), {
    ...fields,
    ...(isVersionedAction(action.kind) && getNextVersionFields(item, writerId)),
    updatedAt,
    updatedBy: action.userId,
  })
}
