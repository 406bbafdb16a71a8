// Tests the rows that the board's list renders.
import { buildItem } from '../../../../tests/support/buildItem.js'
import { getBoardRows, getHeaderIndexes, NOW_LINE_ROW } from './boardRows.js'

const GROUPS = [
  { key: 'first', items: [buildItem({ title: 'Truss' }), buildItem({ title: 'Wall' })], nowLineIndex: 1 },
  { key: 'second', items: [buildItem({ title: 'Chairs' })] },
]

test.each([
  [[], ['first', 'Truss', NOW_LINE_ROW.id, 'Wall', 'second', 'Chairs']],
  [['first'], ['first', NOW_LINE_ROW.id, 'second', 'Chairs']],
  [['second'], ['first', 'Truss', NOW_LINE_ROW.id, 'Wall', 'second']],
])('with %j collapsed, the rows are %j', (collapsedKeys, expectedIds) => {
  expect(getBoardRows(GROUPS, collapsedKeys).map((row) => row.id)).toEqual(expectedIds)
})

test('the header indexes count the cards and the Now line', () => {
  expect(getHeaderIndexes(getBoardRows(GROUPS))).toEqual([0, 4])
})

test("a card's row keeps the identity of its item", () => {
  expect(getBoardRows(GROUPS)[1]).toBe(GROUPS[0].items[0])
})
