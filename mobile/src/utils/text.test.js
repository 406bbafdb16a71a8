import { formatList, getInitials, getSearchTerms } from './text.js'

test.each([
  ['  LED   Wall ', ['led', 'wall']],
  ['José O’Neil', ['jose', "o'neil"]],
  ['Straße Øst', ['strasse', 'ost']],
  ['李明', ['李明']],
  ['', []],
])('splits the query %j into %j', (query, expected) => {
  expect(getSearchTerms(query)).toEqual(expected)
})

test.each([
  ['Maya Okafor', 'MO'],
  ['ana maria de la cruz', 'AC'],
  ['李明', '李'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('the initials of %j are %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected)
})

test.each([
  [['Diego'], 'Diego'],
  [['Diego', 'Theo'], 'Diego and Theo'],
  [['Diego', 'Theo', 'June'], 'Diego, Theo and June'],
])('formats the list %j as %j', (phrases, expected) => {
  expect(formatList(phrases)).toBe(expected)
})
