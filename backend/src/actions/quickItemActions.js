// Handlers of the actions that create and delete a quick item.
import { AppError, assertWithinLimit, getNextVersionFields, hasCompletion, NEW_ITEM_FIELDS } from '@rigday/domain'
import { Timestamp } from 'firebase-admin/firestore'
import { getCollection, getItemReference, getItemSubcollection, getTombstoneReference } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'
import { requireMembers } from './assignmentActions.js'

/**
 * An item with a deleted item's id would expose the records that outlive it, possibly to another event. The Activity
 * query covers the interval between a deletion on the web and its tombstone.
 */
async function assertItemIdUnused({ transaction, action, item }) {
  const [tombstone, activity] = await Promise.all([
    transaction.get(getTombstoneReference(action.itemId)),
    getItemSubcollection(action.itemId, 'activity').limit(1).get(),
  ])
  if (item || tombstone.exists || !activity.empty) {
    throw new AppError('already_exists', `itemId ${action.itemId} has been used`)
  }
}

/** Counts outside the transaction, which would otherwise lock every item of the event. */
async function assertItemLimit({ action }) {
  const result = await matchFields(getCollection('items'), { eventId: action.eventId }).count().get()
  assertWithinLimit('itemsPerEvent', result.data().count + 1)
}

async function assertLocationInEvent({ transaction, action }) {
  const { locationId } = action.payload
  if (locationId === null) return

  const location = await transaction.get(getCollection('locations').doc(locationId))
  if (location.get('eventId') !== action.eventId) {
    throw new AppError('unknown_location', `Location ${locationId} is not in the event`, { locationId })
  }
}

function toNullableTimestamp(timeMs) {
  return timeMs === null ? null : Timestamp.fromMillis(timeMs)
}

export async function createQuickItem(context) {
  const { transaction, action, writerId, updatedAt } = context
  const [counter] = await Promise.all([
    transaction.get(getCollection('eventCounters').doc(action.eventId)),
    assertItemIdUnused(context),
    assertItemLimit(context),
    assertLocationInEvent(context),
    requireMembers(context, action.payload.assigneeIds),
  ])

  const quickItemCount = (counter.get('quickItemCount') ?? 0) + 1
  transaction.set(counter.ref, { quickItemCount })
  const versionFields = getNextVersionFields({ version: 0 }, writerId)
  transaction.create(getItemReference(action.itemId), {
    ...NEW_ITEM_FIELDS,
    ...action.payload,
    ...versionFields,
    eventId: action.eventId,
    itemNumber: `Q${quickItemCount}`,
    startsAt: toNullableTimestamp(action.payload.startsAt),
    endsAt: toNullableTimestamp(action.payload.endsAt),
    source: 'onsite',
    createdBy: action.userId,
    updatedBy: action.userId,
    updatedAt,
  })
  return { type: 'created', data: { title: action.payload.title }, version: versionFields.version }
}

/** The item trigger deletes the item's records, except its Activity log. */
export function deleteQuickItem({ transaction, item, updatedAt }) {
  if (hasCompletion(item)) throw new AppError('has_completion', `Item ${item.id} has been completed`)

  transaction.delete(getItemReference(item.id))
  transaction.set(getTombstoneReference(item.id), { eventId: item.eventId, deletedAt: updatedAt })
  return { type: 'deleted', data: { title: item.title } }
}
