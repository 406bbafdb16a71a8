// Tests the explanation and the recovery action for each kind of failure.
import { describeFailure } from './describeFailure.js'

const CONTEXT = { timeZone: 'America/Chicago', nowMs: Date.parse('2027-03-09T10:42-06:00') }
const BLOCKING_CHANGE = {
  type: 'status_changed',
  data: { from: 'in_progress', to: 'blocked' },
  actorName: 'Diego Ruiz',
  createdAt: Date.parse('2027-03-09T10:38-06:00'),
}
const file = { id: 'photo' }

function createFailedCompletion(reason, details = {}, payload = { file, note: null }) {
  return { kind: 'completeItem', payload, attempts: 10, failure: { reason, details } }
}

test.each([
  ['network', 'Could not send after 10 tries', 'retry'],
  ['version_conflict', 'Updated by someone else – review and retry', 'retry'],
  ['no_access', 'You no longer have access', 'retry'],
  ['not_found', 'This item was deleted.', null],
  ['file_missing', 'The file is no longer on this phone. Add it again.', null],
  ['unknown_location', 'That location was removed from the event.', null],
  ['unlisted_reason', 'Something went wrong. Try again.', 'retry'],
])('describes %s as "%s" with recoveryAction %s', (reason, message, recoveryAction) => {
  expect(describeFailure(createFailedCompletion(reason), CONTEXT)).toMatchObject({ message, recoveryAction })
})

test.each([
  [
    { file, note: 'At 24 ft' },
    BLOCKING_CHANGE,
    'Diego Ruiz moved it to Blocked at 10:38 AM. Your photo and note are kept.',
  ],
  [{ file, note: null }, null, 'It is now Blocked. Your photo is kept.'],
  [{ file: null, note: null }, BLOCKING_CHANGE, 'Diego Ruiz moved it to Blocked at 10:38 AM.'],
  [{}, { ...BLOCKING_CHANGE, type: 'updated', actorName: null }, 'Someone updated it at 10:38 AM. It is now Blocked.'],
])('explains the conflict of payload %j', (payload, change, expectedExplanation) => {
  const action = createFailedCompletion('version_conflict', { version: 4, status: 'blocked', change }, payload)

  expect(describeFailure(action, CONTEXT).explanation).toBe(expectedExplanation)
})

test('warns of a change that is newer than the conflict', () => {
  const action = createFailedCompletion('version_conflict', { version: 4, change: BLOCKING_CHANGE }, {})

  const { explanation } = describeFailure(action, { ...CONTEXT, storedItem: { version: 5, status: 'todo' } })

  expect(explanation).toBe('Diego Ruiz moved it to Blocked at 10:38 AM. It has changed again since, and is now To do.')
})

test('leaves out the time when the event’s time zone is not on the phone', () => {
  const action = createFailedCompletion('version_conflict', { version: 4, change: BLOCKING_CHANGE }, {})

  expect(describeFailure(action, { nowMs: CONTEXT.nowMs }).explanation).toBe('Diego Ruiz moved it to Blocked.')
})

test.each([
  ['done', undefined, 'addPhotoToFiles'],
  ['done', { version: 3, status: 'todo' }, 'addPhotoToFiles'],
  ['done', { version: 5, status: 'in_progress' }, 'retry'],
  ['blocked', { version: 5, status: 'done' }, 'addPhotoToFiles'],
])('for a conflict with status %s at version 4 and stored item %j, offers %s', (status, storedItem, expectedAction) => {
  const action = createFailedCompletion('version_conflict', { version: 4, status })

  expect(describeFailure(action, { ...CONTEXT, storedItem }).recoveryAction).toBe(expectedAction)
})

test.each([
  ['in_progress', 'retry'],
  ['blocked', 'retry'],
  ['done', null],
])('for a conflicting move to Blocked of an item that is now %s, offers %s', (status, expectedAction) => {
  const failure = { reason: 'version_conflict', details: { version: 4, status } }
  const action = { kind: 'changeStatus', payload: { status: 'blocked' }, failure }

  expect(describeFailure(action, CONTEXT).recoveryAction).toBe(expectedAction)
})

test('offers Retry after a network failure even when the item is done', () => {
  const storedItem = { version: 4, status: 'done' }

  expect(describeFailure(createFailedCompletion('network'), { ...CONTEXT, storedItem }).recoveryAction).toBe('retry')
})
