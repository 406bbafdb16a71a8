import { getNextVersionFields, isBaseVersionAccepted } from './versions.js'

function applyWrites(writerIds) {
  return writerIds.reduce((item, writerId) => getNextVersionFields(item, writerId), { version: 3 })
}

test.each([
  ['accepts the current version', [], 3, true],
  ['accepts a version that only this writer has changed since', ['A', 'A'], 3, true],
  ['accepts the version from which the latest run of this writer started', ['B', 'A'], 4, true],
  ['rejects a version that another writer has changed since', ['B'], 3, false],
  ['rejects a version from before another writer, even after a later own write', ['B', 'A'], 3, false],
  ['rejects a version when another writer followed this writer', ['A', 'B'], 3, false],
  ['rejects a version higher than the current one', ['A'], 9, false],
])('%s', (_title, writerIds, baseVersion, expected) => {
  expect(isBaseVersionAccepted(applyWrites(writerIds), baseVersion, 'A')).toBe(expected)
})

test('rejects the last writer after a web write that left lastWriter unchanged', () => {
  const item = { ...applyWrites(['A']), version: 5 }

  expect(isBaseVersionAccepted(item, 4, 'A')).toBe(false)
})
