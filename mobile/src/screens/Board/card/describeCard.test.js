// Tests the text of a card.
import { buildItem } from '../../../../../tests/support/buildItem.js'
import { getCardDetails, getCardSentence } from './describeCard.js'

const NOW_MS = Date.parse('2027-03-09T10:42-06:00')

function describeItem({ assigneeNames = [], ...fields }) {
  const item = buildItem({ title: 'Fly truss', ...fields })
  return getCardSentence(item, {
    details: getCardDetails(item, { timeZone: 'America/Chicago', nowMs: NOW_MS }),
    assignees: assigneeNames.map((displayName) => ({ displayName })),
    nowMs: NOW_MS,
  })
}

test.each([
  [{}, 'Fly truss, To do'],
  [{ itemNumber: 'Q1', needsAttention: true }, 'Fly truss, item Q1, To do, needs attention'],
  [{ status: 'blocked', blockedReason: 'No power' }, 'Fly truss, Blocked, No power'],
  [{ status: 'in_progress', blockedReason: 'No power' }, 'Fly truss, In progress'],
  [{ syncState: 'pending' }, 'Fly truss, To do, Pending'],
  [{ syncState: 'pending', pendingCompletion: {} }, 'Fly truss, To do, Completion pending'],
  [{ syncState: 'failed', pendingCompletion: {} }, 'Fly truss, To do, Not sent'],
  [{ startsAt: Date.parse('2027-03-08T23:00-06:00') }, 'Fly truss, To do, 11 h late, Mar 8, 11:00 PM'],
  [{ endsAt: Date.parse('2027-03-09T17:00-06:00') }, 'Fly truss, To do, Ends 5:00 PM'],
  [{ assigneeNames: ['Ana', 'Ben', 'Cy', 'Di', 'Ed'] }, 'Fly truss, To do, assigned to Ana, Ben, Cy and 2 others'],
])('%j reads "%s"', (fields, expectedSentence) => {
  expect(describeItem(fields)).toBe(expectedSentence)
})
