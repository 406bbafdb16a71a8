// The transaction of one action: one batched read, the checks, the handler, and one commit.
import { isVersionedAction } from '@rigday/domain'
import { Timestamp } from 'firebase-admin/firestore'
import {
  getCollection,
  getItemReference,
  getItemSubcollection,
  getMembershipReference,
  toItem,
  toRecord,
} from '../services/documents.js'
import { checkAction } from './checkAction.js'
import { HANDLERS } from './handlers.js'

/** How long a processed action is remembered, and how far `ageMs` can backdate one. */
const ACTION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000

function getTargetReference({ itemId, payload }, { subcollection, idField }) {
  return getItemSubcollection(itemId, subcollection).doc(payload[idField])
}

/** Returns the current time, raised if necessary to exceed `updatedAt` of each of `records`, which may be null. */
function getNextUpdatedAt(records) {
  const previousTimesMs = records
    .filter((record) => record?.updatedAt instanceof Timestamp)
    .map((record) => record.updatedAt.toMillis())
  return Timestamp.fromMillis(Math.max(Date.now(), Math.max(...previousTimesMs) + 1))
}

function addActivity({ transaction, action, member, item, occurredAt }, activityId, entry) {
  transaction.create(getItemSubcollection(action.itemId, 'activity').doc(activityId), {
    eventId: action.eventId,
    itemId: action.itemId,
    actorId: member.userId,
    actorName: member.displayName,
    createdAt: occurredAt,
    ...(isVersionedAction(action.kind) && { version: item.version + 1 }),
    ...entry,
  })
}

/** Applies `action` in `transaction` and returns its result, or returns the stored result of an earlier delivery. */
export async function runAction(transaction, { action, missingKeys, receivedAtMs }) {
  const handler = HANDLERS[action.kind]
  const actionKey = `${action.userId}_${action.id}`
  const [processedAction, membership, itemSnapshot, recordSnapshot] = await transaction.getAll(
    getCollection('processedActions').doc(actionKey),
    getMembershipReference(action.eventId, action.userId),
    getItemReference(action.itemId),
    ...(handler.target ? [getTargetReference(action, handler.target)] : []),
  )
  if (processedAction.exists) return processedAction.get('result')

  const item = toItem(itemSnapshot)
  const record = recordSnapshot && toRecord(recordSnapshot)
  const context = {
    transaction,
    action,
    missingKeys,
    member: toRecord(membership),
    item,
    record,
    recordReference: recordSnapshot?.ref,
    writerId: `${action.userId}_${action.installationId}`,
    occurredAt: Timestamp.fromMillis(receivedAtMs - Math.min(action.ageMs, ACTION_LIFETIME_MS)),
    updatedAt: getNextUpdatedAt([item, record]),
  }
  await checkAction(handler, context)
  const activityEntry = await handler.apply(context)
  if (activityEntry) addActivity(context, actionKey, activityEntry)

  const result = { updatedAt: context.updatedAt.toMillis() }
  const expiresAt = Timestamp.fromMillis(receivedAtMs + ACTION_LIFETIME_MS)
  transaction.create(processedAction.ref, { result, expiresAt })
  return result
}
