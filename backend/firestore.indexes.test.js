// The emulator ignores indexes, so this compares the index file with the queries that the code makes.
import { readdirSync, readFileSync } from 'node:fs'
import { QUERIES } from '../mobile/src/sync/queries.js'

const resolvePath = (path) => new URL(`../${path}`, import.meta.url)
const readText = (path) => readFileSync(resolvePath(path), 'utf8')
const { indexes, fieldOverrides } = JSON.parse(readText('backend/firestore.indexes.json'))

/** Returns null when single-field indexes serve the query: it has no order or range, or it uses one field only. */
function getCompositeIndex({ collectionPath, where = [], orderBy }) {
  const isExactFilter = ([, operator]) => ['==', 'array-contains'].includes(operator)
  const rangeFieldPath = where.find((filter) => !isExactFilter(filter))?.[0]
  const [sortFieldPath, direction] = orderBy ?? [rangeFieldPath, 'asc']
  const exactFields = where
    .filter(isExactFilter)
    .map(([fieldPath, operator]) =>
      operator === '==' ? { fieldPath, order: 'ASCENDING' } : { fieldPath, arrayConfig: 'CONTAINS' },
    )
  if (!sortFieldPath || exactFields.length === 0) return null

  return {
    collectionGroup: collectionPath.split('/').at(-1),
    queryScope: 'COLLECTION',
    fields: [...exactFields, { fieldPath: sortFieldPath, order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' }],
  }
}

test("declares exactly the composite indexes that the app's queries need", () => {
  const parameters = { userId: 'user', eventId: 'event', itemId: 'item', sinceMs: 0 }
  const requiredIndexes = Object.values(QUERIES).map((describeQuery) => getCompositeIndex(describeQuery(parameters)))

  expect(new Set(indexes)).toEqual(new Set(requiredIndexes.filter(Boolean)))
})

test.each(['backend/src', 'admin/src'])('%s filters only by equality, which needs no composite index', (directory) => {
  const sourcePaths = readdirSync(resolvePath(directory), { recursive: true }).filter((path) => path.endsWith('.js'))

  const queryClauses = sourcePaths.flatMap(
    (path) => readText(`${directory}/${path}`).match(/\.(where|orderBy|collectionGroup)\([^)]*\)/g) ?? [],
  )

  expect(queryClauses).not.toHaveLength(0)
  expect(queryClauses.filter((clause) => !clause.includes("'=='"))).toEqual([])
})

test('expires processedActions by their expiresAt field, and nothing else', () => {
  expect(fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject([
    { collectionGroup: 'processedActions', fieldPath: 'expiresAt' },
  ])
})
