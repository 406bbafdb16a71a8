// Tests the sentence for every type of Activity entry.
import { describeActivity } from './describeActivity.js'

const FOUR_NAMES = ['Diego Ruiz', 'Theo Brandt', 'June Lee', '李明']

test.each([
  ['created', { title: 'Extra chairs' }, 'Maya created the item', null],
  ['deleted', { title: 'Extra chairs' }, 'Maya deleted the item', null],
  ['updated', { fields: ['title', 'startsAt', 'endsAt'] }, 'Maya changed the title and time', null],
  ['updated', { fields: ['budgetCode'] }, 'Maya updated it', null],
  ['status_changed', { from: 'todo', to: 'in_progress' }, 'Maya moved it to In progress', null],
  ['status_changed', { to: 'blocked', blockedReason: 'No lift' }, 'Maya moved it to Blocked', 'No lift'],
  ['status_changed', { from: 'done', to: 'in_progress' }, 'Maya reopened it', null],
  ['assigned', { addedNames: ['Diego Ruiz', 'Theo Brandt'] }, 'Maya assigned Diego and Theo', null],
  ['assigned', { addedNames: [], removedNames: ['Diego Ruiz'] }, 'Maya unassigned Diego', null],
  ['assigned', { addedNames: ['李明'], removedNames: ['June Lee'] }, 'Maya assigned 李明 and unassigned June', null],
  ['assigned', { addedNames: FOUR_NAMES }, 'Maya assigned 4 people', 'Diego Ruiz, Theo Brandt, June Lee and 李明'],
  ['attention_changed', { needsAttention: true }, 'Maya flagged it for attention', null],
  ['attention_changed', { needsAttention: false }, 'Maya cleared the attention flag', null],
  ['checklist', { change: 'ticked', text: 'Level' }, 'Maya ticked an entry', 'Level'],
  ['checklist', { change: 'unticked', text: 'Level' }, 'Maya unticked an entry', 'Level'],
  ['checklist', { change: 'added', text: 'Level' }, 'Maya added an entry', 'Level'],
  ['checklist', { change: 'renamed', text: 'Level' }, 'Maya renamed an entry', 'Level'],
  ['checklist', { change: 'deleted', text: 'Level' }, 'Maya deleted an entry', 'Level'],
  ['file_added', { name: 'Plot.pdf' }, 'Maya added a file', 'Plot.pdf'],
  ['file_removed', { name: 'Plot.pdf' }, 'Maya deleted a file', 'Plot.pdf'],
  ['commented', { commentId: 'comment1' }, 'Maya commented', null],
  ['completed', { note: 'All hung.' }, 'Maya completed it', 'All hung.'],
])('describes %s with %j', (type, data, sentence, detail) => {
  expect(describeActivity({ type, data }, 'Maya')).toMatchObject({ sentence, detail })
})

test.each([
  ['status_changed', 'Maya changed the status'],
  ['assigned', 'Maya changed the assignees'],
  ['checklist', 'Maya changed the checklist'],
  ['budget_approved', 'Maya updated it'],
])('describes %s without data', (type, expectedSentence) => {
  expect(describeActivity({ type, data: null }, 'Maya').sentence).toBe(expectedSentence)
})

test('gives a status change the icon and tone of the new status', () => {
  const description = describeActivity({ type: 'status_changed', data: { to: 'blocked' } }, 'Maya')

  expect(description).toMatchObject({ icon: 'slash', tone: 'error' })
})
