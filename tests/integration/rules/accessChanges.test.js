// What the app's queries return for a vendor, and after access ends.
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite'
import { QUERIES } from '../../../mobile/src/sync/queries.js'
import { buildMemberships, getDecision, seedDocuments } from './rulesEnvironment.js'

const QUERY_NAMES = Object.keys(QUERIES)
const ACCOUNT_QUERY_NAMES = ['profile', 'memberships', 'notifications', 'unreadNotifications']

function runQuery(database, { documentPath, collectionPath, where: filters = [] }) {
  if (documentPath) return getDoc(doc(database, documentPath))
  return getDocs(query(collection(database, collectionPath), ...filters.map((filter) => where(...filter))))
}

function getQueryDecision(callerId, name, userId = callerId) {
  const description = QUERIES[name]({ userId, eventId: 'show', itemId: 'truss', sinceMs: 0 })
  return getDecision(callerId, (database) => runQuery(database, description))
}

/** Returns the names of the app's queries that get `decision` when `userId` runs them. */
async function listQueries(userId, decision) {
  const decisions = await Promise.all(QUERY_NAMES.map((name) => getQueryDecision(userId, name)))
  return QUERY_NAMES.filter((_, index) => decisions[index] === decision)
}

beforeEach(() =>
  seedDocuments({
    ...buildMemberships('show', { diego: 'crew_lead', dana: 'vendor' }),
    'events/show': { name: 'Show' },
    'items/truss': { eventId: 'show', assigneeIds: ['diego', 'dana'] },
  }),
)

test('a crew lead may run every query of the app', async () => {
  expect(await listQueries('diego', 'denied')).toEqual([])
})

test('an assigned vendor may run every query except those on the whole board', async () => {
  expect(await listQueries('dana', 'denied')).toEqual(['allItems', 'doneItems', 'changedItems', 'tombstones'])
})

test("a vendor may not list another user's assigned items", async () => {
  expect(await getQueryDecision('dana', 'assignedItems', 'diego')).toBe('denied')
})

test("a member may not list a teammate's memberships in other events", async () => {
  expect(await getQueryDecision('diego', 'memberships', 'dana')).toBe('denied')
})

test('a removed member who is still an assignee may run only the queries on their account', async () => {
  await seedDocuments({ 'memberships/show_diego': null })

  expect(await listQueries('diego', 'allowed')).toEqual(ACCOUNT_QUERY_NAMES)
})

describe('after an item is deleted', () => {
  beforeEach(() => seedDocuments({ 'items/truss': null }))

  test.each([
    ['allowed', 'diego'],
    ['denied', null],
  ])('reading its absence is %s for user %s', async (expectedDecision, userId) => {
    expect(await getDecision(userId, (database) => runQuery(database, { documentPath: 'items/truss' }))).toBe(
      expectedDecision,
    )
  })

  test('its Activity log is closed to clients', async () => {
    expect(await getQueryDecision('diego', 'activity')).toBe('denied')
  })
})
