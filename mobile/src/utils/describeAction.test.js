// Tests the description of each kind of queued action.
import { ACTION_KINDS } from '@rigday/domain'
import { describeAction } from './describeAction.js'

const file = { name: 'Rider.pdf' }

const CASES = [
  ['changeStatus', { status: 'in_progress', blockedReason: null }, null, 'Move to In progress', null],
  ['changeStatus', { status: 'blocked', blockedReason: 'No lift' }, null, 'Move to Blocked', 'No lift'],
  ['completeItem', { file, note: 'At 24 ft' }, null, 'Complete with photo', 'At 24 ft'],
  ['completeItem', { file: null, note: '' }, null, 'Complete without photo', null],
  ['reopenItem', {}, null, 'Reopen', null],
  ['assignItem', { assigneeIds: ['diego', 'theo'] }, null, 'Assign to 2 people', null],
  ['assignItem', { assigneeIds: [] }, null, 'Unassign everyone', null],
  ['setNeedsAttention', { needsAttention: true }, null, 'Flag for attention', null],
  ['setNeedsAttention', { needsAttention: false }, null, 'Clear the attention flag', null],
  ['createQuickItem', { title: 'Extra chairs' }, null, 'Add quick item', 'Extra chairs'],
  ['deleteQuickItem', {}, null, 'Delete quick item', null],
  ['setChecklistEntryDone', { done: true }, 'Mark aisles', 'Tick “Mark aisles”', null],
  ['setChecklistEntryDone', { done: false }, null, 'Untick checklist entry', null],
  ['addChecklistEntry', { text: 'Tape down' }, null, 'Add checklist entry', 'Tape down'],
  ['renameChecklistEntry', { text: 'Tape down' }, null, 'Rename checklist entry', 'Tape down'],
  ['deleteChecklistEntry', {}, 'Mark aisles', 'Delete “Mark aisles”', null],
  ['addComment', { body: 'On my way' }, null, 'Comment', 'On my way'],
  ['editComment', { body: 'On my way' }, null, 'Edit comment', 'On my way'],
  ['deleteComment', {}, null, 'Delete comment', null],
  ['addFile', { file }, null, 'Upload “Rider.pdf”', null],
  ['deleteFile', {}, 'Rider.pdf', 'Delete “Rider.pdf”', null],
  ['markNotificationRead', {}, null, 'Mark a notification read', null],
  ['markAllNotificationsRead', {}, null, 'Mark all notifications read', null],
  ['setNotificationPreference', {}, null, 'Change a notification setting', null],
  ['clearMustChangePassword', {}, null, 'Finish setting up your account', null],
  ['unreadable', {}, null, 'Unknown change', null],
]

test.each(CASES)('describes %s with payload %j', (kind, payload, recordLabel, expectedTitle, expectedText) => {
  expect(describeAction({ kind, payload, recordLabel })).toMatchObject({ title: expectedTitle, text: expectedText })
})

test('has a case for every action kind that the server accepts', () => {
  expect(CASES.map(([kind]) => kind)).toEqual(expect.arrayContaining(ACTION_KINDS))
})
