// Describes a queued action in the user's words.
import { STATUS_APPEARANCE } from '../constants/statuses.js'
import { formatCount } from './text.js'

function quoteOrName(recordLabel, noun) {
  return recordLabel ? `“${recordLabel}”` : noun
}

const DESCRIBERS = {
  changeStatus: ({ status, blockedReason }) => ({
    title: `Move to ${STATUS_APPEARANCE[status].label}`,
    icon: STATUS_APPEARANCE[status].icon,
    text: blockedReason,
  }),
  completeItem: ({ file, note }) => ({
    title: file ? 'Complete with photo' : 'Complete without photo',
    icon: 'check-circle',
    text: note,
  }),
  reopenItem: () => ({ title: 'Reopen', icon: 'rotate-ccw' }),
  assignItem: ({ assigneeIds }) => ({
    title:
      assigneeIds.length > 0 ? `Assign to ${formatCount(assigneeIds.length, 'person', 'people')}` : 'Unassign everyone',
    icon: 'users',
  }),
  setNeedsAttention: ({ needsAttention }) => ({
    title: needsAttention ? 'Flag for attention' : 'Clear the attention flag',
    icon: 'flag',
  }),
  createQuickItem: ({ title }) => ({ title: 'Add quick item', icon: 'plus', text: title }),
  deleteQuickItem: () => ({ title: 'Delete quick item', icon: 'trash-2' }),
  setChecklistEntryDone: ({ done }, recordLabel) => ({
    title: `${done ? 'Tick' : 'Untick'} ${quoteOrName(recordLabel, 'checklist entry')}`,
    icon: done ? 'check-square' : 'square',
  }),
  addChecklistEntry: ({ text }) => ({ title: 'Add checklist entry', icon: 'plus-square', text }),
  renameChecklistEntry: ({ text }) => ({ title: 'Rename checklist entry', icon: 'edit-2', text }),
  deleteChecklistEntry: (payload, recordLabel) => ({
    title: `Delete ${quoteOrName(recordLabel, 'checklist entry')}`,
    icon: 'trash-2',
  }),
  addComment: ({ body }) => ({ title: 'Comment', icon: 'message-circle', text: body }),
  editComment: ({ body }) => ({ title: 'Edit comment', icon: 'edit-2', text: body }),
  deleteComment: () => ({ title: 'Delete comment', icon: 'trash-2' }),
  addFile: ({ file }) => ({ title: `Upload “${file.name}”`, icon: 'paperclip' }),
  deleteFile: (payload, recordLabel) => ({ title: `Delete ${quoteOrName(recordLabel, 'file')}`, icon: 'trash-2' }),
  markNotificationRead: () => ({ title: 'Mark a notification read', icon: 'bell' }),
  markAllNotificationsRead: () => ({ title: 'Mark all notifications read', icon: 'bell' }),
  setNotificationPreference: () => ({ title: 'Change a notification setting', icon: 'bell' }),
  clearMustChangePassword: () => ({ title: 'Finish setting up your account', icon: 'lock' }),
  unreadable: () => ({ title: 'Unknown change', icon: 'help-circle' }),
}

/** Returns `{ title, icon, text, file }`. `text` and `file` are what the user typed or attached, or null. */
export function describeAction({ kind, payload, recordLabel }) {
  const { title, icon, text } = DESCRIBERS[kind](payload, recordLabel)
  return { title, icon, text: text || null, file: payload.file ?? null }
}
