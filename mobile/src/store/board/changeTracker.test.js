// Tests which changes count as a teammate's recent change.
import { createChangeTracker } from './changeTracker.js'

const TRUSS = { id: 'truss', updatedAt: 100, updatedBy: 'theo' }
const WALL = { id: 'wall', updatedAt: 200, updatedBy: 'theo' }

let nowMs
let tracker

function getChangedIds() {
  return ['truss', 'wall', 'chairs'].filter(tracker.isRecentlyChanged)
}

beforeEach(() => {
  nowMs = 5_000_000
  tracker = createChangeTracker({ userId: 'maya', clock: { getNowMs: () => nowMs } })
  tracker.recordItems([TRUSS, WALL])
})

test.each([
  ['nothing changes', [TRUSS, WALL], []],
  ['a teammate changes an item', [{ ...TRUSS, updatedAt: 300 }, WALL], ['truss']],
  [
    'a teammate changes two items',
    [
      { ...TRUSS, updatedAt: 400 },
      { ...WALL, updatedAt: 300 },
    ],
    ['truss', 'wall'],
  ],
  ['a teammate adds an item', [TRUSS, WALL, { id: 'chairs', updatedAt: 300, updatedBy: 'theo' }], ['chairs']],
  ['the user changes an item', [{ ...TRUSS, updatedAt: 300, updatedBy: 'maya' }, WALL], []],
])('reports the right items when %s', (_description, storedItems, expectedIds) => {
  tracker.recordItems(storedItems)

  expect(getChangedIds()).toEqual(expectedIds)
})

test('a change is no longer recent after two seconds', () => {
  tracker.recordItems([{ ...TRUSS, updatedAt: 300 }, WALL])

  nowMs += 2000

  expect(getChangedIds()).toEqual([])
})
