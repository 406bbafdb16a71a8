// Handlers of the actions that change an item's status or attention flag.
import { AppError, canChangeStatus, EMPTY_COMPLETION_FIELDS, REOPENED_STATUS } from '@rigday/domain'
import { getEventReference } from '../services/documents.js'
import { createFile } from './fileActions.js'
import { updateItem } from './updateItem.js'

function createTransitionError(from, to) {
  return new AppError('invalid_transition', `The action cannot change status from ${from} to ${to}`, { from, to })
}

async function assertPhotoRule({ transaction, action }) {
  const { file } = action.payload
  if (file) {
    if (file.mimeType.startsWith('image/')) return
    throw new AppError('photo_required', `payload.file must be an image; received ${file.mimeType}`)
  }
  const event = await transaction.get(getEventReference(action.eventId))
  if (event.get('requirePhotoOnComplete')) throw new AppError('photo_required', 'The event requires payload.file')
}

/** A move to the current status succeeds: it is a reviewed retry after a teammate made the same move. */
export function changeStatus(context) {
  const from = context.item.status
  const to = context.action.payload.status
  const blockedReason = to === 'blocked' ? context.action.payload.blockedReason : null
  if (from === to && !blockedReason) return null
  if (from !== to && !canChangeStatus(from, to)) throw createTransitionError(from, to)

  updateItem(context, { status: to, blockedReason })
  return { type: 'status_changed', data: { from, to, blockedReason } }
}

export async function completeItem(context) {
  const { action, item, occurredAt } = context
  if (item.status === 'done') throw createTransitionError(item.status, 'done')
  await assertPhotoRule(context)

  const photo = action.payload.file && createFile(context, 'completion')
  const data = { note: action.payload.note, fileId: photo?.id ?? null, thumbnailKey: photo?.thumbnailKey ?? null }
  updateItem(context, {
    status: 'done',
    blockedReason: null,
    needsAttention: false,
    hasBeenCompleted: true,
    completedAt: occurredAt,
    completedBy: action.userId,
    completionNote: data.note,
    completionPhotoFileId: data.fileId,
    completionThumbnailKey: data.thumbnailKey,
  })
  return { type: 'completed', data }
}

/** Like `changeStatus`, it succeeds when a teammate has already reopened the item. */
export function reopenItem(context) {
  const from = context.item.status
  if (from === REOPENED_STATUS) return null
  if (from !== 'done') throw createTransitionError(from, REOPENED_STATUS)

  // A completion on the web may not have set hasBeenCompleted.
  updateItem(context, { status: REOPENED_STATUS, hasBeenCompleted: true, ...EMPTY_COMPLETION_FIELDS })
  return { type: 'status_changed', data: { from, to: REOPENED_STATUS, blockedReason: null } }
}

export function setNeedsAttention(context) {
  const { needsAttention } = context.action.payload
  updateItem(context, { needsAttention })
  return { type: 'attention_changed', data: { needsAttention } }
}
