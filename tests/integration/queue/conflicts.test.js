// Offline work on an item that a teammate may have changed meanwhile.
import { changeStatus, completeItem, setEntryDone } from '../../support/writePath/actionInputs.js'
import { selectStoredItem } from '../../../mobile/src/store/storedSelectors.js'
import { updateTestItem } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { deliverRequest, dropRequest } from '../../support/writePath/openPhone.js'
import { readObjectText } from '../../support/writePath/readObjectText.js'
import { createEventClients } from './createEventClients.js'

async function queueWorkOffline({ phone, entryId }) {
  phone.setOnline(false)
  await phone.enqueue(changeStatus('in_progress'))
  await phone.enqueue(setEntryDone(entryId))
  await phone.enqueue(completeItem(await phone.stagePhoto(), 'At trim'))
}

/** Blocks the item as the web platform does, and waits until `phone` has stored that version. */
async function blockItemOnWeb({ phone, item }) {
  const { version } = await updateTestItem(item, { status: 'blocked' })
  phone.setOnline(true)
  await waitUntil(() => expect(phone.select(selectStoredItem, item.eventId, item.id).version).toBe(version))
}

test('a start, a tick and a completion made offline apply in order with no conflict', async () => {
  const fixture = await createEventClients()
  await queueWorkOffline(fixture)

  fixture.phone.setOnline(true)
  await fixture.phone.waitUntilSent()

  expect(await fixture.readItem()).toMatchObject({ status: 'done', checklistDoneCount: 1, completionNote: 'At trim' })
  const versionsByType = Object.fromEntries(
    (await fixture.readUserActivity()).map(({ type, version }) => [type, version]),
  )
  expect(versionsByType).toStrictEqual({ status_changed: 2, checklist: undefined, completed: 3 })
})

test("a teammate's change shows as a conflict that names them, and one Retry applies everything", async () => {
  const fixture = await createEventClients()
  await queueWorkOffline(fixture)
  const teammatePhone = await fixture.openTeammatePhone()
  await teammatePhone.enqueue({ kind: 'setNeedsAttention', payload: { needsAttention: true } })
  await teammatePhone.waitUntilSent()

  fixture.phone.setOnline(true)
  const failedAction = await fixture.phone.waitForFailure()
  expect(failedAction.failure).toMatchObject({
    reason: 'version_conflict',
    details: { change: { type: 'attention_changed', actorName: 'Maya' } },
  })
  await waitUntil(() =>
    expect(fixture.phone.getItem()).toMatchObject({ status: 'todo', needsAttention: true, version: 2 }),
  )

  await fixture.phone.getSession().queue.retryAction(failedAction.id)
  await fixture.phone.waitUntilSent()
  expect(await fixture.readItem()).toMatchObject({ status: 'done', checklistDoneCount: 1, version: 4 })
})

test('Retry works when the teammate made the same status change', async () => {
  const fixture = await createEventClients()
  await queueWorkOffline(fixture)
  await updateTestItem(fixture.item, { status: 'in_progress' })
  fixture.phone.setOnline(true)

  await fixture.phone.getSession().queue.retryAction((await fixture.phone.waitForFailure()).id)

  await fixture.phone.waitUntilSent()
  expect((await fixture.readItem()).status).toBe('done')
})

test("Retry after a network failure does not overwrite a teammate's change", async () => {
  const fixture = await createEventClients()
  const { phone } = fixture
  phone.interceptRequest = dropRequest
  const action = await phone.enqueue(changeStatus('in_progress'))
  await blockItemOnWeb(fixture)
  // Each foreground skips one retry delay.
  await waitUntil(async () => {
    const [{ failure }] = await phone.readStoredActions()
    if (!failure) phone.device.appState.setActive(true)
    expect(failure?.reason).toBe('network')
  })

  phone.interceptRequest = deliverRequest
  await phone.getSession().queue.retryAction(action.id)

  expect((await phone.waitForFailure()).failure.reason).toBe('version_conflict')
  expect((await fixture.readItem()).status).toBe('blocked')
})

test("Discard of an earlier action does not let the next one overwrite a teammate's change", async () => {
  const fixture = await createEventClients()
  const { phone } = fixture
  await queueWorkOffline(fixture)
  await blockItemOnWeb(fixture)

  await phone.getSession().queue.discardAction((await phone.waitForFailure()).id)

  expect(await phone.waitForFailure()).toMatchObject({ kind: 'completeItem', failure: { reason: 'version_conflict' } })
  expect((await fixture.readItem()).status).toBe('blocked')
})

test('when two people complete one item, one of them offline, both photos end up in Files', async () => {
  const { phone, openTeammatePhone, readSection } = await createEventClients()
  phone.setOnline(false)
  await phone.enqueue(completeItem(await phone.stagePhoto('offline photo')))
  const teammatePhone = await openTeammatePhone()
  await teammatePhone.enqueue(completeItem(await teammatePhone.stagePhoto('online photo')))
  await teammatePhone.waitUntilSent()

  phone.setOnline(true)
  const failedAction = await phone.waitForFailure()
  expect(failedAction.failure).toMatchObject({ reason: 'version_conflict', details: { status: 'done' } })
  await phone.getSession().queue.addConflictPhotoToFiles(failedAction.id)
  await phone.waitUntilSent()

  const files = await readSection('files')
  const contents = await Promise.all(files.map(async (file) => [file.kind, await readObjectText(file.storageKey)]))
  expect(contents.sort()).toEqual([
    ['attachment', 'offline photo'],
    ['completion', 'online photo'],
  ])
})
