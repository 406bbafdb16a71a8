// Tests the ranking of tags and assignees.
import { buildItem } from '../../../../tests/support/buildItem.js'
import { rankByUsage } from './usageRanking.js'

test.each([
  [[], []],
  [
    [['audio', 'stage'], ['stage'], ['video', 'stage'], ['video']],
    ['stage', 'video', 'audio'],
  ],
  [
    [['constructor'], ['__proto__'], ['__proto__']],
    ['__proto__', 'constructor'],
  ],
])('ranks the tag lists %j as %j', (tagLists, expectedTags) => {
  const items = tagLists.map((tags) => buildItem({ tags }))

  expect(rankByUsage(items, 'tags')).toEqual(expectedTags)
})
