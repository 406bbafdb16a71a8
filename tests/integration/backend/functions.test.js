// The functions as the emulator serves them: the callable protocol, and the document path of each trigger.
import { randomUUID } from 'node:crypto'
import { readRecord, readRecords } from '../../../admin/src/records/documents.js'
import { getPushRelayUrl } from '../../../dev/servers/createFakePushSender.js'
import { createTestEvent, createTestItem, createTestUser, firestore } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { buildAction, buildComment } from './support/requests.js'
import { signInCaller } from './support/signInCaller.js'
import { testMediaFlow } from './support/testMediaFlow.js'

const lead = await createTestUser({ displayName: 'Diego Ruiz' })
const teammate = await createTestUser()
const event = await createTestEvent({
  members: [
    { user: lead, role: 'crew_lead' },
    { user: teammate, role: 'team' },
  ],
})
const item = await createTestItem(event, { version: 2 })
const callAsLead = await signInCaller(lead)

function registerDevice({ id: userId }, deviceToken) {
  return firestore.doc(`deviceRegistrations/${userId}_phone`).set({ userId, deviceToken, platform: 'android' })
}

describe('callables', () => {
  test.each(['applyAction', 'createUploadTarget', 'getDownloadUrls'])(
    '%s refuses a signed-out caller',
    async (name) => {
      const callFunction = await signInCaller(null)

      await expect(callFunction(name, {})).rejects.toMatchObject({
        code: 'functions/unauthenticated',
        details: { reason: 'unauthenticated' },
      })
    },
  )

  test.each([
    ['invalid-argument', { reason: 'invalid_input', field: 'kind' }, { kind: 'setRole' }],
    ['permission-denied', { reason: 'not_permitted' }, { kind: 'reopenItem' }],
    ['aborted', { reason: 'version_conflict', version: 2 }, { kind: 'completeItem', baseVersion: 1 }],
    ['failed-precondition', { reason: 'photo_required' }, { kind: 'completeItem' }],
  ])('a refusal arrives as %s with details %j', async (code, details, fields) => {
    const request = callAsLead('applyAction', buildAction(lead, item, { payload: { file: null }, ...fields }))

    await expect(request).rejects.toMatchObject({ code: `functions/${code}`, details })
  })
})

describe('media', testMediaFlow)

describe('triggers', () => {
  test("a mention reaches the teammate's device as a push", async () => {
    const deviceToken = randomUUID()
    await registerDevice(teammate, deviceToken)

    const payload = buildComment({ body: '@李明 check rigging', mentionIds: [teammate.id] })
    await callAsLead('applyAction', buildAction(lead, item, { kind: 'addComment', payload }))

    await waitUntil(async () =>
      expect(await (await fetch(getPushRelayUrl(deviceToken))).json()).toContainEqual({
        title: 'Diego Ruiz mentioned you',
        body: '@李明 check rigging',
        data: {
          notificationId: expect.any(String),
          userId: teammate.id,
          type: 'mention',
          eventId: event.id,
          itemId: item.id,
        },
      }),
    )
  })

  test('a new membership notifies its user', async () => {
    const filters = { userId: lead.id, type: 'assigned_event' }

    await waitUntil(async () => expect(await readRecords('notifications', filters)).toHaveLength(1))
  })

  test("a user's new name reaches their membership", async () => {
    await firestore.doc(`users/${teammate.id}`).update({ displayName: '李明' })

    await waitUntil(async () =>
      expect(await readRecords('memberships', { userId: teammate.id })).toMatchObject([{ displayName: '李明' }]),
    )
  })

  test('a checklist entry from the web is counted', async () => {
    await firestore.collection(`items/${item.id}/checklist`).add({ text: 'Motors', done: true })

    await waitUntil(async () => expect(await readRecord('items', item.id)).toMatchObject({ checklistDoneCount: 1 }))
  })

  test("a second user's registration replaces the first on a shared phone", async () => {
    const deviceToken = randomUUID()
    await registerDevice(teammate, deviceToken)
    await registerDevice(lead, deviceToken)

    await waitUntil(async () =>
      expect(await readRecords('deviceRegistrations', { deviceToken })).toMatchObject([{ userId: lead.id }]),
    )
  })
})
