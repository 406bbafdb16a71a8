// Each action kind, sent by each role and by callers without access.
import { randomUUID } from 'node:crypto'
import { ACTION_KINDS } from '@rigday/domain'
import {
  createTestItem,
  event,
  firestore,
  lead,
  nonMember,
  otherEvent,
  producer,
  readItem,
  readRecord,
  secondProducer,
  sendAction,
  teamMember,
  uploadFile,
  vendor,
} from './support/isolatedBackend.js'
import { buildComment, buildQuickItem } from './support/requests.js'

const USERS_BY_ROLE = { producer, crew_lead: lead, vendor, team: teamMember }
const ALL_ROLES = Object.keys(USERS_BY_ROLE)
const PRODUCERS = ['producer']
const PRODUCERS_AND_LEADS = ['producer', 'crew_lead']
const RECORD_ID = 'existing'

const CASES = {
  changeStatus: { allowedRoles: ALL_ROLES, payload: { status: 'in_progress' } },
  completeItem: { allowedRoles: ALL_ROLES, hasFile: true },
  reopenItem: { allowedRoles: PRODUCERS, status: 'done' },
  assignItem: { allowedRoles: PRODUCERS, payload: { assigneeIds: [] } },
  setNeedsAttention: { allowedRoles: PRODUCERS, payload: { needsAttention: true } },
  createQuickItem: { allowedRoles: PRODUCERS, payload: buildQuickItem() },
  deleteQuickItem: { allowedRoles: PRODUCERS },
  setChecklistEntryDone: { allowedRoles: ALL_ROLES, payload: { entryId: RECORD_ID, done: true } },
  addChecklistEntry: { allowedRoles: PRODUCERS_AND_LEADS, payload: { entryId: 'new', text: 'Tape', sortOrder: 1 } },
  renameChecklistEntry: { allowedRoles: PRODUCERS_AND_LEADS, payload: { entryId: RECORD_ID, text: 'Tape' } },
  deleteChecklistEntry: { allowedRoles: PRODUCERS_AND_LEADS, payload: { entryId: RECORD_ID } },
  addComment: { allowedRoles: ALL_ROLES, payload: buildComment() },
  editComment: { allowedRoles: ALL_ROLES, payload: buildComment({ commentId: RECORD_ID }) },
  deleteComment: { allowedRoles: ALL_ROLES, payload: { commentId: RECORD_ID } },
  addFile: { allowedRoles: ALL_ROLES, hasFile: true },
  deleteFile: { allowedRoles: ALL_ROLES, payload: { fileId: RECORD_ID } },
}

/** Returns a quick item with a checklist entry, a comment and a file, all by `owner`. */
async function createOwnedItem(owner, fields) {
  const item = await createTestItem(event, { source: 'onsite', createdBy: owner.id, ...fields })
  const getReference = (subcollection) => firestore.doc(`items/${item.id}/${subcollection}/${RECORD_ID}`)
  await firestore
    .batch()
    .create(getReference('checklist'), { text: 'Lay cable', done: false })
    .create(getReference('comments'), { authorId: owner.id, body: 'On it' })
    .create(getReference('files'), { uploaderId: owner.id, name: 'Rider.pdf' })
    .commit()
  return item
}

/** Sends a valid action of `kind` as `user`. Returns 'applied', or the reason of a refusal that wrote nothing. */
async function attemptAction(kind, user, { owner = user, assigneeIds = [user.id], eventId = event.id } = {}) {
  const { payload = {}, hasFile, status = 'todo' } = CASES[kind]
  const item = kind === 'createQuickItem' ? { id: randomUUID() } : await createOwnedItem(owner, { assigneeIds, status })
  const file = hasFile ? await uploadFile(user, item) : undefined
  const id = randomUUID()

  const outcome = await sendAction(user, item, { id, kind, eventId, payload: { ...payload, file } }).then(
    () => 'applied',
    (error) => error.reason ?? error,
  )

  const isCommitted = (await readRecord('processedActions', `${user.id}_${id}`)) !== null
  expect(isCommitted).toBe(outcome === 'applied')
  return outcome
}

describe.each(ACTION_KINDS)('%s', (kind) => {
  const expectations = ALL_ROLES.map((role) => [
    role,
    CASES[kind].allowedRoles.includes(role) ? 'applied' : 'not_permitted',
  ])

  test.each(expectations)('from role %s is %s', async (role, expectedOutcome) => {
    expect(await attemptAction(kind, USERS_BY_ROLE[role])).toBe(expectedOutcome)
  })

  test('from a non-member is refused', async () => {
    expect(await attemptAction(kind, nonMember)).toBe('no_access')
  })
})

describe.each(ACTION_KINDS.filter((kind) => kind !== 'createQuickItem'))('%s', (kind) => {
  test('from an unassigned vendor is refused', async () => {
    expect(await attemptAction(kind, vendor, { assigneeIds: [] })).toBe('no_access')
  })

  test('from the producer of another event, naming that event, finds no item', async () => {
    expect(await attemptAction(kind, nonMember, { eventId: otherEvent.id })).toBe('not_found')
  })
})

describe.each(['editComment', 'deleteComment', 'deleteFile', 'deleteQuickItem'])('%s', (kind) => {
  test.each(ALL_ROLES)('from role %s is refused when another user owns the record', async (role) => {
    expect(await attemptAction(kind, USERS_BY_ROLE[role], { owner: secondProducer })).toBe('not_permitted')
  })
})

test('a refusal tells an unassigned vendor nothing about a newer version', async () => {
  const item = await createTestItem(event, { version: 5 })

  const request = sendAction(vendor, item, { kind: 'changeStatus', baseVersion: 1, payload: { status: 'in_progress' } })

  await expect(request).rejects.toEqual(expect.objectContaining({ reason: 'no_access', details: {} }))
})

test('refuses an action that another user queued on the same phone', async () => {
  const item = await createTestItem(event)

  const request = sendAction(lead, item, {
    kind: 'setNeedsAttention',
    userId: producer.id,
    payload: { needsAttention: true },
  })

  await expect(request).rejects.toMatchObject({ reason: 'unauthenticated' })
  expect(await readItem(item)).toMatchObject({ needsAttention: false })
})
