// Tests the Status and Location groupings, and their combination with search and filters.
import { buildItem, getTitles } from '../../../../tests/support/buildItem.js'
import { getBoardGroups } from './boardGroups.js'
import { EMPTY_FILTERS } from './filters.js'

const ITEMS = [
  buildItem({ title: 'Wash', status: 'done', completedAt: 1000, locationId: 'hall-a', tags: ['stage'] }),
  buildItem({ title: 'Deck', status: 'done', completedAt: 2000, locationId: 'hall-b', tags: ['stage'] }),
  buildItem({ title: 'Truss', status: 'in_progress', locationId: 'hall-b' }),
  buildItem({ title: 'Signs', locationId: 'deleted-location' }),
  buildItem({ title: 'Chairs' }),
]

const QUERY = {
  searchText: '',
  filters: EMPTY_FILTERS,
  locations: [
    { id: 'hall-b', name: 'Hall B' },
    { id: 'foyer', name: 'Foyer' },
    { id: 'hall-a', name: 'Hall A' },
  ],
  timeZone: 'America/Chicago',
  nowMs: 0,
}

function getGroupTitles(query) {
  return getBoardGroups(ITEMS, { ...QUERY, ...query }).map((group) => [
    group.status ?? group.name,
    getTitles(group.items),
  ])
}

test('Status has all four groups in card order, with the newest completion first in Done', () => {
  expect(getGroupTitles({ grouping: 'status' })).toEqual([
    ['todo', ['Signs', 'Chairs']],
    ['in_progress', ['Truss']],
    ['blocked', []],
    ['done', ['Deck', 'Wash']],
  ])
})

test('Location follows the order of the venue areas that have items, then "No location"', () => {
  expect(getGroupTitles({ grouping: 'location' })).toEqual([
    ['Hall B', ['Deck', 'Truss']],
    ['Hall A', ['Wash']],
    ['No location', ['Signs', 'Chairs']],
  ])
})

test('a location counts its done items', () => {
  const groups = getBoardGroups(ITEMS, { ...QUERY, grouping: 'location' })

  expect(groups.map((group) => group.doneCount)).toEqual([1, 1, 0])
})

test('search and filters apply together', () => {
  const filters = { ...EMPTY_FILTERS, locationIds: ['hall-b'] }

  expect(getGroupTitles({ grouping: 'location', searchText: 'stage', filters })).toEqual([['Hall B', ['Deck']]])
})
