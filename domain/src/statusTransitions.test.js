import { ITEM_STATUSES } from './enums.js'
import { canChangeStatus } from './statusTransitions.js'

test.each([
  ['todo', ['in_progress']],
  ['in_progress', ['todo', 'blocked']],
  ['blocked', ['in_progress']],
  ['done', []],
])('%s can change only to %j', (fromStatus, expected) => {
  expect(ITEM_STATUSES.filter((toStatus) => canChangeStatus(fromStatus, toStatus))).toEqual(expected)
})
