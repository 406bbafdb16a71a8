// Properties of a queued action that follow from its kind, payload and failure.
import { ACTION_KINDS } from '@rigday/domain'

const getItemTarget = ({ itemId }) => ({ collection: 'items', id: itemId })
const getEntryTarget = ({ payload }) => ({ collection: 'checklist', id: payload.entryId })
const getCommentTarget = ({ payload }) => ({ collection: 'comments', id: payload.commentId })

const TARGET_GETTERS = {
  changeStatus: getItemTarget,
  completeItem: getItemTarget,
  reopenItem: getItemTarget,
  assignItem: getItemTarget,
  setNeedsAttention: getItemTarget,
  createQuickItem: getItemTarget,
  deleteQuickItem: getItemTarget,
  setChecklistEntryDone: getEntryTarget,
  addChecklistEntry: getEntryTarget,
  renameChecklistEntry: getEntryTarget,
  deleteChecklistEntry: getEntryTarget,
  addComment: getCommentTarget,
  editComment: getCommentTarget,
  deleteComment: getCommentTarget,
  addFile: ({ payload }) => ({ collection: 'files', id: payload.file.id }),
  deleteFile: ({ payload }) => ({ collection: 'files', id: payload.fileId }),
  markNotificationRead: ({ payload }) => ({ collection: 'notifications', id: payload.notificationId }),
  markAllNotificationsRead: () => ({ collection: 'notifications', id: null }),
  setNotificationPreference: ({ payload }) => ({ collection: 'profile', id: payload.key }),
  clearMustChangePassword: () => ({ collection: 'profile', id: 'mustChangePassword' }),
  unreadable: ({ id }) => ({ collection: null, id }),
}

const CREATION_KINDS = ['createQuickItem', 'addChecklistEntry', 'addComment', 'addFile']
const DELETION_KINDS = ['deleteQuickItem', 'deleteChecklistEntry', 'deleteFile']

/** Returns `{ collection, id }` of the record that `action` changes. Each profile field counts as a record. */
export function getTarget(action) {
  return TARGET_GETTERS[action.kind](action)
}

/** Returns a string that is equal for two actions exactly when they change the same record. */
export function getTargetKey(action) {
  const { collection, id } = getTarget(action)
  return `${action.itemId}/${collection}/${id}`
}

/** Returns whether `action` goes through `applyAction`, as opposed to a direct write of the user's own document. */
export function isEventAction(action) {
  return ACTION_KINDS.includes(action.kind)
}

export function isCreation(action) {
  return CREATION_KINDS.includes(action.kind)
}

/** Returns whether `action` removes its record. `deleteComment` does not: it sets `deletedAt`. */
export function isDeletion(action) {
  return DELETION_KINDS.includes(action.kind)
}

export function isConfirmed(action) {
  return action.reply !== undefined
}

/** Returns whether `action` is confirmed and `storedRecord` was read after the server applied it. */
export function isIncludedIn(storedRecord, action) {
  return isConfirmed(action) && storedRecord?.updatedAt >= action.reply.updatedAt
}

export function hasNetworkFailure(action) {
  return action.failure?.reason === 'network'
}

/** Returns whether `action` failed for a reason that only the user's Retry or Discard resolves. */
export function isRefused(action) {
  return action.failure !== null && !hasNetworkFailure(action)
}

export function compareBySequence(left, right) {
  return left.sequence - right.sequence
}

export function filterByCollection(actions, collection) {
  return actions.filter((action) => getTarget(action).collection === collection)
}

/** Returns a Map from each `getKey(action)` to the actions with that key, in their original order. */
export function groupActions(actions, getKey) {
  const actionsByKey = new Map()
  for (const action of actions) {
    const key = getKey(action)
    if (!actionsByKey.has(key)) actionsByKey.set(key, [])
    actionsByKey.get(key).push(action)
  }
  return actionsByKey
}

export function groupByItemId(actions) {
  return groupActions(actions, (action) => action.itemId)
}
