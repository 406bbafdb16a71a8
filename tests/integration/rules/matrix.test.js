// Each collection, by operation and actor. An operation that `allowed` does not list is denied to everyone.
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore/lite'
import { buildMemberships, buildRegistration, getDecision, seedDocuments } from './rulesEnvironment.js'

const ROLES_BY_USER_ID = {
  producer: 'producer',
  lead: 'crew_lead',
  team: 'team',
  assignedVendor: 'vendor',
  otherVendor: 'vendor',
}
const MEMBERS = Object.keys(ROLES_BY_USER_ID)
const NON_VENDORS = ['producer', 'lead', 'team']
const ITEM_READERS = [...NON_VENDORS, 'assignedVendor']
const OWNER = ['owner']

// `owner` owns the personal documents and has no membership. `nonMember` produces another event, and is still an assignee.
const ACTORS = [...MEMBERS, 'owner', 'nonMember', 'signedOut']

const IN_EVENT = { eventId: 'show' }
const OF_OWNER = { userId: 'owner' }
const allowRead = (actors) => ({ get: actors, list: actors })

const ITEM_RECORD_CASES = ['services', 'checklist', 'files', 'comments', 'activity'].map((name) => ({
  path: `items/truss/${name}/first`,
  data: { authorId: 'lead', uploaderId: 'lead' },
  allowed: allowRead(ITEM_READERS),
}))

/** `filters` constrains the list query. `update` holds the fields that an update changes. */
const CASES = [
  {
    path: 'users/owner',
    data: { mustChangePassword: true },
    update: { mustChangePassword: false },
    allowed: { get: OWNER, update: OWNER },
  },
  {
    path: 'notifications/first',
    data: { ...OF_OWNER, ...IN_EVENT, read: false },
    filters: OF_OWNER,
    update: { read: true },
    allowed: { ...allowRead(OWNER), update: OWNER },
  },
  {
    path: 'deviceRegistrations/owner_phone',
    data: buildRegistration('owner'),
    filters: OF_OWNER,
    update: { deviceToken: 'rotated' },
    allowed: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  { path: 'events/show', data: { name: 'Show' }, allowed: { get: MEMBERS } },
  { path: 'locations/hall', data: IN_EVENT, filters: IN_EVENT, allowed: allowRead(MEMBERS) },
  {
    path: 'memberships/show_team',
    data: { ...IN_EVENT, userId: 'team', role: 'team' },
    filters: IN_EVENT,
    update: { role: 'producer' },
    allowed: allowRead(MEMBERS),
  },
  {
    path: 'items/truss',
    data: { ...IN_EVENT, assigneeIds: ['assignedVendor', 'nonMember'], createdBy: 'producer' },
    filters: IN_EVENT,
    allowed: { get: ITEM_READERS, list: NON_VENDORS },
  },
  ...ITEM_RECORD_CASES,
  { path: 'items/truss/budgets/first', data: IN_EVENT, allowed: {} },
  { path: 'itemTombstones/chairs', data: IN_EVENT, filters: IN_EVENT, allowed: allowRead(NON_VENDORS) },
  { path: 'processedActions/owner_first', data: OF_OWNER, filters: OF_OWNER, allowed: {} },
  { path: 'eventCounters/show', data: { quickItemCount: 1 }, allowed: {} },
  { path: 'entitlements/owner', data: OF_OWNER, filters: OF_OWNER, allowed: {} },
]

const getCollectionPath = (path) => path.slice(0, path.lastIndexOf('/'))

function listDocuments(database, { path, filters = {} }) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value))
  return getDocs(query(collection(database, getCollectionPath(path)), ...constraints))
}

const OPERATIONS = {
  get: (database, { path }) => getDoc(doc(database, path)),
  list: listDocuments,
  create: (database, { path, data }) => setDoc(doc(database, `${path}-copy`), data),
  update: (database, { path, update = { name: 'Changed' } }) => updateDoc(doc(database, path), update),
  delete: (database, { path }) => deleteDoc(doc(database, path)),
}

beforeAll(() =>
  seedDocuments({
    ...buildMemberships('show', ROLES_BY_USER_ID),
    ...buildMemberships('gala', { nonMember: 'producer' }),
    ...Object.fromEntries(CASES.map(({ path, data }) => [path, data])),
  }),
)

describe.each(CASES)('$path', (testCase) => {
  describe.each(Object.keys(OPERATIONS))('%s', (operation) => {
    const expectations = ACTORS.map((actor) => [
      actor,
      testCase.allowed[operation]?.includes(actor) ? 'allowed' : 'denied',
    ])

    test.each(expectations)('by %s is %s', async (actor, expectedDecision) => {
      const userId = actor === 'signedOut' ? null : actor

      const decision = await getDecision(userId, (database) => OPERATIONS[operation](database, testCase))

      const hasWritten = decision === 'allowed' && !['get', 'list'].includes(operation)
      if (hasWritten) await seedDocuments({ [testCase.path]: testCase.data, [`${testCase.path}-copy`]: null })
      expect(decision).toBe(expectedDecision)
    })
  })
})
