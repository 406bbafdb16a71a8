// Tests the board's text search.
import { buildItem, getTitles } from '../../../../tests/support/buildItem.js'
import { searchItems } from './search.js'

const ITEMS = [
  buildItem({ title: 'Fly truss', itemNumber: '14', description: 'Trim is 24 ft.', tags: ['rigging', 'Stage'] }),
  buildItem({ title: 'Café décor', itemNumber: '1', description: 'Ask O’Neil' }),
  buildItem({ title: 'Feeder (200 A)', itemNumber: '140', tags: ['舞台'] }),
  buildItem({ title: 'Extra chairs', itemNumber: 'Q1', description: 'For booth #7' }),
  buildItem({ title: 'Unsent', itemNumber: null }),
]

test.each([
  ['part of a title', 'trus', ['Fly truss']],
  ['a description', 'trim', ['Fly truss']],
  ['a tag', 'rigging', ['Fly truss']],
  ['another case', 'FLY stage', ['Fly truss']],
  ['accented text without its accents', 'cafe decor', ['Café décor']],
  ['plain text with accents', 'chäirs', ['Extra chairs']],
  ['a typographic apostrophe with a plain one', "o'neil", ['Café décor']],
  ['words in another order', 'truss fly', ['Fly truss']],
  ['words from different fields', '  rigging   trim fly ', ['Fly truss']],
  ['words from different items', 'truss chairs', []],
  ['Chinese text', '舞', ['Feeder (200 A)']],
  ['an item number', '14', ['Fly truss']],
  ['an item number with its sign', '#1', ['Café décor']],
  ['a quick item number', 'q1', ['Extra chairs']],
  ['a number sign in the text', '#7', ['Extra chairs']],
  ['an unbalanced parenthesis', '(200', ['Feeder (200 A)']],
  ['a regular expression', '.*', []],
  ['the name of an absent value', 'null', []],
  ['an object property name', 'constructor', []],
])('searching for %s, "%s", finds %j', (_description, searchText, expectedTitles) => {
  expect(getTitles(searchItems(ITEMS, searchText))).toEqual(expectedTitles)
})

test.each(['', '   ', '#'])('searching for "%s" keeps every item', (searchText) => {
  expect(searchItems(ITEMS, searchText)).toBe(ITEMS)
})

test('a renamed item is found by its new title', () => {
  const item = buildItem({ title: 'Hang banner' })
  searchItems([item], 'banner')
  const renamedItem = { ...item, title: 'Hang drape' }

  expect(searchItems([renamedItem], 'drape')).toEqual([renamedItem])
})
