// The values that each kind of action assigns to its record. Applying an action twice equals applying it once.
import {
  EMPTY_COMPLETION_FIELDS,
  getStorageKey,
  isVersionedAction,
  NEW_ITEM_FIELDS,
  REOPENED_STATUS,
} from '@rigday/domain'
import { isConfirmed, isCreation, isDeletion } from './queuedActions.js'

function getStorageKeys({ eventId, itemId, userId, payload: { file } }) {
  const keyParts = { eventId, itemId, uploaderId: userId, fileId: file.id }
  return {
    storageKey: getStorageKey({ ...keyParts, variant: 'original' }),
    thumbnailKey: file.thumbnailPath ? getStorageKey({ ...keyParts, variant: 'thumbnail' }) : null,
  }
}

function getCompletionFields(action) {
  const { note, file } = action.payload
  if (file && !isConfirmed(action)) return {}
  return {
    status: 'done',
    blockedReason: null,
    needsAttention: false,
    hasBeenCompleted: true,
    completedAt: action.createdAt,
    completedBy: action.userId,
    completionNote: note,
    completionPhotoFileId: file ? file.id : null,
    completionThumbnailKey: file ? getStorageKeys(action).thumbnailKey : null,
  }
}

function getQuickItemFields({ eventId, itemId, userId, payload }) {
  return { ...NEW_ITEM_FIELDS, ...payload, id: itemId, eventId, itemNumber: null, createdBy: userId, source: 'onsite' }
}

function getFileFields(action) {
  const { id, name, mimeType, sizeBytes, path, thumbnailPath } = action.payload.file
  const fields = {
    id,
    itemId: action.itemId,
    name,
    mimeType,
    sizeBytes,
    kind: 'attachment',
    uploaderId: action.userId,
    uploaderName: action.userName,
    createdAt: action.createdAt,
  }
  if (isConfirmed(action)) return { ...fields, uploadState: 'uploaded', ...getStorageKeys(action) }

  const uploadState = action.failure ? 'failed' : 'pending'
  return { ...fields, uploadState, storageKey: null, thumbnailKey: null, path, thumbnailPath }
}

const FIELD_GETTERS = {
  changeStatus: ({ payload: { status, blockedReason } }) => ({
    status,
    blockedReason: status === 'blocked' ? blockedReason : null,
  }),
  completeItem: getCompletionFields,
  reopenItem: () => ({ ...EMPTY_COMPLETION_FIELDS, status: REOPENED_STATUS }),
  assignItem: ({ payload }) => ({ assigneeIds: payload.assigneeIds }),
  setNeedsAttention: ({ payload }) => ({ needsAttention: payload.needsAttention }),
  createQuickItem: getQuickItemFields,
  setChecklistEntryDone: ({ userId, userName, payload: { done } }) => ({
    done,
    doneBy: done ? userId : null,
    doneByName: done ? userName : null,
  }),
  addChecklistEntry: ({ itemId, payload: { entryId, text, sortOrder } }) => ({
    id: entryId,
    itemId,
    text,
    sortOrder,
    done: false,
    doneBy: null,
    doneByName: null,
  }),
  renameChecklistEntry: ({ payload }) => ({ text: payload.text }),
  addComment: ({ itemId, userId, userName, createdAt, payload: { commentId, body, mentionIds } }) => ({
    id: commentId,
    itemId,
    authorId: userId,
    authorName: userName,
    body,
    mentionIds,
    createdAt,
    editedAt: null,
    deletedAt: null,
  }),
  editComment: ({ createdAt, payload: { body, mentionIds } }) => ({ body, mentionIds, editedAt: createdAt }),
  deleteComment: ({ createdAt }) => ({ body: '', mentionIds: [], deletedAt: createdAt }),
  addFile: getFileFields,
  setNotificationPreference: ({ payload }, profile) => ({
    notificationPreferences: { ...profile.notificationPreferences, [payload.key]: payload.isEnabled },
  }),
  clearMustChangePassword: () => ({ mustChangePassword: false }),
}

/** Returns `record` as it is after `action`. Both are undefined for a record that does not exist. */
export function applyActionEffect(record, action) {
  const getFields = FIELD_GETTERS[action.kind]
  if (isCreation(action)) return record ?? getFields(action)
  if (!record || isDeletion(action)) return undefined
  return {
    ...record,
    ...getFields(action, record),
    // The action's values can hide a teammate's newer ones, so the next action must not claim to have seen those.
    ...(isVersionedAction(action.kind) && { version: action.baseVersion }),
  }
}
