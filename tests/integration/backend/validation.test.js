// Malformed, oversized and misdirected actions.
import { LIMITS } from '@rigday/domain'
import {
  createQuickItem,
  createTestItem,
  event,
  producer,
  readItemRecords,
  sendAction,
} from './support/isolatedBackend.js'
import { buildComment, buildFile, buildQuickItem } from './support/requests.js'

const item = await createTestItem(event)
const exceedLength = (limit) => 'x'.repeat(limit + 1)
const exceedCount = (limit) => Array.from({ length: limit + 1 }, (_, index) => `entry${index}`)

test.each([
  ['changeStatus', 'blockedReason', { status: 'blocked', blockedReason: exceedLength(LIMITS.blockedReasonLength) }],
  ['completeItem', 'note', { note: exceedLength(LIMITS.completionNoteLength), file: null }],
  ['assignItem', 'assigneeIds', { assigneeIds: exceedCount(LIMITS.assigneesPerItem) }],
  ['createQuickItem', 'title', buildQuickItem({ title: exceedLength(LIMITS.titleLength) })],
  ['createQuickItem', 'tags', buildQuickItem({ tags: exceedCount(LIMITS.tagsPerItem) })],
  ['createQuickItem', 'tags.0', buildQuickItem({ tags: [exceedLength(LIMITS.tagLength)] })],
  ['addChecklistEntry', 'text', { entryId: 'entry', text: exceedLength(LIMITS.checklistTextLength), sortOrder: 0 }],
  ['renameChecklistEntry', 'text', { entryId: 'entry', text: exceedLength(LIMITS.checklistTextLength) }],
  ['addComment', 'body', buildComment({ body: exceedLength(LIMITS.commentLength) })],
  ['addComment', 'mentionIds', buildComment({ mentionIds: exceedCount(LIMITS.mentionsPerComment) })],
  ['editComment', 'body', buildComment({ body: exceedLength(LIMITS.commentLength) })],
  ['addFile', 'file.sizeBytes', { file: buildFile({ sizeBytes: LIMITS.fileSizeBytes + 1 }) }],
  ['addFile', 'file.name', { file: buildFile({ name: exceedLength(LIMITS.fileNameLength) }) }],
])('refuses %s with an oversized %s and names the limit', async (kind, field, payload) => {
  await expect(sendAction(producer, item, { kind, payload })).rejects.toMatchObject({
    reason: 'invalid_input',
    details: { field: `payload.${field}`, fieldMessage: expect.stringContaining('The limit is') },
  })
})

test.each([
  ['kind', { kind: 'setRole' }],
  ['baseVersion', { kind: 'reopenItem', baseVersion: undefined }],
  ['itemId', { kind: 'reopenItem', itemId: `${item.id}/comments/first` }],
  ['payload.commentId', { kind: 'deleteComment', payload: { commentId: '../first' } }],
  ['payload.status', { kind: 'changeStatus', payload: { status: 'done' } }],
  ['payload.endsAt', { kind: 'createQuickItem', payload: buildQuickItem({ startsAt: 2000, endsAt: 1000 }) }],
  ['payload.file.mimeType', { kind: 'addFile', payload: { file: buildFile({ mimeType: 'image/png\r\nHost: x' }) } }],
])('refuses an invalid %s', async (field, fields) => {
  await expect(sendAction(producer, item, fields)).rejects.toMatchObject({
    reason: 'invalid_input',
    details: { field },
  })
})

test.each([
  ['item', { kind: 'reopenItem', itemId: 'absent' }],
  ['checklistEntry', { kind: 'setChecklistEntryDone', payload: { entryId: 'absent', done: true } }],
  ['comment', { kind: 'deleteComment', payload: { commentId: 'absent' } }],
  ['file', { kind: 'deleteFile', payload: { fileId: 'absent' } }],
])('reports an absent %s', async (recordType, fields) => {
  await expect(sendAction(producer, item, fields)).rejects.toMatchObject({
    reason: 'not_found',
    details: { recordType },
  })
})

test('ignores payload fields that the schema does not name', async () => {
  expect(await createQuickItem({ budget: 500 })).not.toHaveProperty('budget')
})

test('stores markup, path and pattern syntax as text', async () => {
  const body = '<b>${x}</b> ../../users/* `a.b` 李明'

  await sendAction(producer, item, { kind: 'addComment', payload: buildComment({ body }) })

  expect(await readItemRecords(item, 'comments')).toMatchObject([{ body }])
})
