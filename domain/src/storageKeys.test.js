import { getStorageKey, parseStorageKey } from './storageKeys.js'

test('parseStorageKey inverts getStorageKey', () => {
  const parts = { eventId: 'e', itemId: 'i', uploaderId: 'u', fileId: 'f', variant: 'thumbnail' }

  expect(parseStorageKey(getStorageKey(parts))).toEqual(parts)
})

test.each([
  'events/e/items/i/../f/original',
  'events/e/items/i/u/f/original/../x',
  'events/e/items/i/u/f/original?acl',
  '',
])('parseStorageKey returns null for %j', (storageKey) => {
  expect(parseStorageKey(storageKey)).toBeNull()
})
