// Tests when a completion can be confirmed, and the messages beside it.
import { formatUntickedEntries, getConfirmationBlocker, getNoteError } from './completionRules.js'

const CONFIRMABLE = {
  item: { status: 'todo' },
  loadState: 'ready',
  draft: { file: { id: 'photo' } },
  isPhotoRequired: true,
}

test.each([
  ['an open item with a photo', {}, null],
  ['no photo where the event allows that', { draft: { file: null }, isPhotoRequired: false }, null],
  ['no photo where the event requires one', { draft: { file: null } }, 'photo_required'],
  ['an item that a teammate completed', { item: { status: 'done' } }, 'already_done'],
  ['an item that is done only by this user’s queued action', { item: { status: 'done', pendingCompletion: {} } }, null],
  ['lost access', { item: undefined, loadState: 'noAccess' }, 'no_access'],
  ['a deleted item', { item: undefined, loadState: 'deleted' }, 'not_found'],
  ['an item that is still loading', { item: undefined, loadState: 'loading' }, null],
])('getConfirmationBlocker handles %s', (_description, changedInput, expectedBlocker) => {
  expect(getConfirmationBlocker({ ...CONFIRMABLE, ...changedInput })).toBe(expectedBlocker)
})

test.each([
  [0, undefined],
  [1000, undefined],
  [1001, 'The note has 1001 characters. The limit is 1000.'],
])('getNoteError for %i characters is %s', (noteLength, expectedMessage) => {
  expect(getNoteError('x'.repeat(noteLength))).toBe(expectedMessage)
})

test.each([
  [2, 5, '3 checklist entries are not ticked'],
  [4, 5, '1 checklist entry is not ticked'],
  [5, 5, null],
  [undefined, undefined, null],
])('formatUntickedEntries for %s of %s is %s', (checklistDoneCount, checklistTotalCount, expectedText) => {
  expect(formatUntickedEntries({ checklistDoneCount, checklistTotalCount })).toBe(expectedText)
})
