// The checks that precede every action handler. Access comes first, so a refusal discloses nothing about the item.
import { AppError, canApplyAction, isBaseVersionAccepted, isVersionedAction } from '@rigday/domain'
import { getItemSubcollection } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'
import { assertItemReadable, assertMember, createNotFoundError } from './access.js'

/** Returns the Activity entry of the current version of `item`, or null when its writer added none. */
async function readLatestChange(item) {
  const activity = await matchFields(getItemSubcollection(item.id, 'activity'), { version: item.version }).get()
  if (activity.empty) return null

  const { type, data, actorName, createdAt } = activity.docs[0].data()
  return { type, data, actorName, createdAt: createdAt.toMillis() }
}

async function createConflictError({ baseVersion }, item) {
  const { version, status } = item
  const details = { version, status, change: await readLatestChange(item) }
  return new AppError('version_conflict', `baseVersion is ${baseVersion}; the item has version ${version}`, details)
}

export async function checkAction(handler, { action, member, item, record, writerId }) {
  assertMember(member)
  if (!handler.createsItem) assertItemReadable(member, item)
  if (handler.target && (!record || record.deletedAt)) throw createNotFoundError(handler.target.recordType)
  if (!canApplyAction(action.kind, member, record ?? item)) {
    throw new AppError('not_permitted', `The caller, with role ${member.role}, may not apply this ${action.kind}`)
  }
  if (isVersionedAction(action.kind) && !isBaseVersionAccepted(item, action.baseVersion, writerId)) {
    throw await createConflictError(action, item)
  }
}
