// Card order and the merge that maintains it.
import * as fc from 'fast-check'
import { buildItem, getTitles } from '../../../tests/support/buildItem.js'
import { compareItems, mergeItems } from './itemOrder.js'

test('orders by start time with none last, then by title with numbers by value', () => {
  const items = [
    buildItem({ title: 'A, no time' }),
    buildItem({ title: 'Truss 10', startsAt: 2 }),
    buildItem({ title: 'truss 9', startsAt: 2 }),
    buildItem({ title: 'Z, early', startsAt: 1 }),
  ]

  expect(getTitles(mergeItems([], items))).toEqual(['Z, early', 'truss 9', 'Truss 10', 'A, no time'])
})

test('mergeItems equals sorting the merged items from scratch', () => {
  const idArbitrary = fc.constantFrom(...'abcdefgh')
  const itemsArbitrary = fc.uniqueArray(
    fc.record({ id: idArbitrary, title: fc.constantFrom('Stage', 'Truss'), startsAt: fc.constantFrom(null, 1, 2) }),
    { selector: (item) => item.id },
  )

  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, fc.array(idArbitrary), (items, changedItems, removedIds) => {
      const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]))
      const expected = [...itemsById.values()].filter((item) => !removedIds.includes(item.id)).sort(compareItems)

      expect(mergeItems([...items].sort(compareItems), changedItems, removedIds)).toEqual(expected)
    }),
  )
})
