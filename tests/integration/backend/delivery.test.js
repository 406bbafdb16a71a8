// Versions, repeated delivery, concurrency and the times that an action records.
import { randomUUID } from 'node:crypto'
import { runAction } from '../../../backend/src/actions/runAction.js'
import {
  createTestItem,
  deleteTestItem,
  event,
  firestore,
  lead,
  producer,
  readItem,
  readItemRecords,
  readRecord,
  sendAction,
  updateTestItem,
} from './support/isolatedBackend.js'
import { buildAction, buildComment } from './support/requests.js'

const HOUR_MS = 3_600_000
const THIRTY_DAYS_MS = 30 * 24 * HOUR_MS
const START = { kind: 'changeStatus', payload: { status: 'in_progress' } }
const BLOCK = { kind: 'changeStatus', payload: { status: 'blocked' } }

let item

beforeEach(async () => {
  item = await createTestItem(event, { version: 3, checklist: ['Motors', 'Truss', 'Safeties', 'Trim'] })
})

/** Asserts that `timeMs` is `offsetMs` after some instant between `startMs` and now. */
function expectTimeOffset(timeMs, { startMs, offsetMs }) {
  expect(timeMs - offsetMs).toBeGreaterThanOrEqual(startMs)
  expect(timeMs - offsetMs).toBeLessThanOrEqual(Date.now())
}

describe('versions', () => {
  test('an older baseVersion conflicts, and the refusal describes the latest change', async () => {
    await sendAction(lead, item, START)

    await expect(sendAction(producer, item, BLOCK)).rejects.toMatchObject({
      reason: 'version_conflict',
      details: {
        version: 4,
        status: 'in_progress',
        change: {
          type: 'status_changed',
          data: { to: 'in_progress' },
          actorName: 'Diego Ruiz',
          createdAt: expect.any(Number),
        },
      },
    })
    expect(await readItem(item)).toMatchObject({ status: 'in_progress', version: 4, updatedBy: lead.id })
  })

  test('consecutive actions from one phone apply with the same baseVersion', async () => {
    await sendAction(lead, item, START)
    await sendAction(lead, item, BLOCK)

    expect(await readItem(item)).toMatchObject({ status: 'blocked', version: 5 })
  })

  test('the same user on another phone conflicts', async () => {
    await sendAction(lead, item, START)

    const request = sendAction(lead, item, { ...BLOCK, installationId: 'tablet' })

    await expect(request).rejects.toMatchObject({ reason: 'version_conflict' })
  })

  test('a web edit between two actions from one phone conflicts', async () => {
    await sendAction(lead, item, START)
    await updateTestItem(item, { title: 'Fly the upstage truss' })

    await expect(sendAction(lead, item, BLOCK)).rejects.toMatchObject({
      details: { version: 5, change: { type: 'updated', actorName: 'Organizer' } },
    })
  })

  test('a conflict has no change when the writer logged none', async () => {
    const request = sendAction(lead, item, { ...START, baseVersion: 2 })

    await expect(request).rejects.toMatchObject({ reason: 'version_conflict', details: { change: null } })
  })

  test("a teammate's tick and comment cause no conflict", async () => {
    await sendAction(producer, item, {
      kind: 'setChecklistEntryDone',
      payload: { entryId: item.checklist[0].id, done: true },
    })
    await sendAction(producer, item, { kind: 'addComment', payload: buildComment() })

    await sendAction(lead, item, START)

    expect(await readItem(item)).toMatchObject({ status: 'in_progress', version: 4 })
  })
})

describe('repeated delivery', () => {
  test('returns the first result and writes nothing', async () => {
    const action = { id: randomUUID(), kind: 'addComment', payload: buildComment() }
    const firstResult = await sendAction(lead, item, action)

    expect(await sendAction(lead, item, action)).toEqual(firstResult)
    expect(await readItemRecords(item, 'comments')).toHaveLength(1)
    expect(await readItemRecords(item, 'activity', { type: 'commented' })).toHaveLength(1)
  })

  test.each([
    ['changed', () => updateTestItem(item, { status: 'todo' })],
    ['deleted', () => deleteTestItem(item)],
  ])('succeeds after the item was %s', async (_, changeItem) => {
    const action = { ...START, id: randomUUID() }
    const firstResult = await sendAction(lead, item, action)
    await changeItem()

    expect(await sendAction(lead, item, action)).toEqual(firstResult)
  })

  test("does not mistake another user's action with the same id for a repetition", async () => {
    const id = randomUUID()
    await sendAction(lead, item, { id, kind: 'addComment', payload: buildComment() })
    await sendAction(producer, item, { id, kind: 'addComment', payload: buildComment() })

    expect(await readItemRecords(item, 'comments')).toHaveLength(2)
  })

  test('is recognized for 30 days', async () => {
    const id = randomUUID()
    const startMs = Date.now()
    await sendAction(lead, item, { ...START, id })

    const { expiresAt } = await readRecord('processedActions', `${lead.id}_${id}`)
    expectTimeOffset(expiresAt, { startMs, offsetMs: THIRTY_DAYS_MS })
  })
})

describe('concurrency', () => {
  /** Bypasses the per-instance mutex of `applyAction`. */
  function runOnSeparateInstances(actions) {
    const runTransaction = (action) =>
      firestore.runTransaction((transaction) =>
        runAction(transaction, { action, missingKeys: [], receivedAtMs: Date.now() }),
      )
    return Promise.allSettled(actions.map(runTransaction))
  }

  test('concurrent ticks on one item are all counted', async () => {
    const tickEntry = ({ id }) =>
      sendAction(lead, item, { kind: 'setChecklistEntryDone', payload: { entryId: id, done: true } })

    await Promise.all(item.checklist.map(tickEntry))

    expect(await readItem(item)).toMatchObject({ checklistDoneCount: 4, checklistTotalCount: 4 })
  })

  test('of two users who change one version on separate instances, one conflicts', async () => {
    const results = await runOnSeparateInstances([buildAction(lead, item, START), buildAction(producer, item, START)])

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'version_conflict' } },
    ])
    expect(await readItem(item)).toMatchObject({ version: 4 })
  })

  test('an action that reaches two instances at once applies once', async () => {
    const action = buildAction(lead, item, START)

    const results = await runOnSeparateInstances([action, action])

    const { version, updatedAt } = await readItem(item)
    expect(results.map(({ value }) => value)).toEqual([{ updatedAt }, { updatedAt }])
    expect(version).toBe(4)
  })
})

describe('times', () => {
  test('updatedAt increases even when the stored one is ahead of the clock', async () => {
    const futureItem = await createTestItem(event, { updatedAt: Date.now() + HOUR_MS })

    const result = await sendAction(lead, futureItem, START)

    expect(result).toEqual({ updatedAt: futureItem.updatedAt + 1 })
    expect(await readItem(futureItem)).toMatchObject(result)
  })

  test.each([
    ['by its age', HOUR_MS, HOUR_MS],
    ['by at most 30 days', Number.MAX_SAFE_INTEGER, THIRTY_DAYS_MS],
  ])('the Activity entry of a queued action is backdated %s', async (_, ageMs, expectedAgeMs) => {
    const startMs = Date.now()
    await sendAction(lead, item, { ...START, ageMs })

    const [{ createdAt }] = await readItemRecords(item, 'activity', { type: 'status_changed' })
    expectTimeOffset(createdAt, { startMs, offsetMs: -expectedAgeMs })
  })

  test('updatedAt of a queued action is not backdated, so other phones sync it', async () => {
    const startMs = Date.now()

    const { updatedAt } = await sendAction(lead, item, { ...START, ageMs: HOUR_MS })

    expectTimeOffset(updatedAt, { startMs, offsetMs: 0 })
  })
})
