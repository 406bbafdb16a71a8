import { canReadItem } from './permissions.js'

test.each([
  ['producer', true],
  ['crew_lead', true],
  ['team', true],
  ['vendor', false],
  ['Vendor', false],
  [undefined, false],
])('canReadItem for role %s and an item of another assignee is %s', (role, expected) => {
  expect(canReadItem({ userId: 'dana', role }, { assigneeIds: ['theo'] })).toBe(expected)
})
