// Retry, Discard and "Add photo to Files", and the versions that they send.
import { changeStatus, completeItem } from '../../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  createWritePathHarness,
  OTHER_ITEM_ID,
} from '../../../../tests/support/writePath/createWritePathHarness.js'

/** Returns a phone that has queued a start and a block of one item, and has sent the start. */
async function queueTwoStatusChanges() {
  const phone = await createWritePathHarness()
  const firstAction = await phone.enqueue(changeStatus('in_progress'))
  await phone.enqueue(changeStatus('blocked'))
  return { phone, firstAction }
}

async function createCompletionConflict() {
  const phone = await createWritePathHarness()
  const file = await phone.stagePhoto()
  const action = await phone.enqueue(completeItem(file, 'At trim'))
  await phone.uploads[0].resolve()
  await phone.requests[0].reject('version_conflict', { version: 4, status: 'done' })
  return { phone, file, action }
}

test('Retry on a conflict gives the queued actions of that item, and of no other, the stored version', async () => {
  const { phone, firstAction } = await queueTwoStatusChanges()
  await phone.enqueue(changeStatus('in_progress'), { itemId: OTHER_ITEM_ID })
  await phone.requests[0].reject('version_conflict', { version: 4 })
  phone.receiveItem({ version: 5 })

  await phone.queue.retryAction(firstAction.id)

  expect(await phone.readStoredActions()).toMatchObject([{ baseVersion: 5 }, { baseVersion: 5 }, { baseVersion: 3 }])
  expect(phone.requests.at(-1)).toMatchObject({ id: firstAction.id, baseVersion: 5 })
})

test('Retry on a conflict takes the version of the conflict message when the stored item is older', async () => {
  const { phone, firstAction } = await queueTwoStatusChanges()
  await phone.requests[0].reject('version_conflict', { version: 4 })

  await phone.queue.retryAction(firstAction.id)

  expect(await phone.readStoredActions()).toMatchObject([{ baseVersion: 4, failure: null }, { baseVersion: 4 }])
})

test('Retry after ten network failures keeps every baseVersion', async () => {
  const { phone, firstAction } = await queueTwoStatusChanges()
  await phone.failAttempts(10)
  phone.receiveItem({ version: 4 })

  await phone.queue.retryAction(firstAction.id)

  expect(await phone.readStoredActions()).toMatchObject([{ baseVersion: 3, failure: null }, { baseVersion: 3 }])
  expect(phone.requests).toHaveLength(11)
})

test('Discard of a conflict sends the next action with its own baseVersion', async () => {
  const { phone, firstAction } = await queueTwoStatusChanges()
  await phone.requests[0].reject('version_conflict', { version: 4 })
  phone.receiveItem({ version: 4 })

  await phone.queue.discardAction(firstAction.id)

  expect(phone.requests[1]).toMatchObject({ baseVersion: 3, payload: { status: 'blocked' } })
})

test('a conflict keeps the photo and note across a restart', async () => {
  const { phone, file } = await createCompletionConflict()

  await phone.restart()

  expect(await phone.readStoredActions()).toMatchObject([{ payload: { file, note: 'At trim' } }])
  expect(await phone.listStagedFileIds()).toEqual([file.id])
})

test('"Add photo to Files" replaces the completion with an upload of its photo', async () => {
  const { phone, file, action } = await createCompletionConflict()

  await phone.queue.addConflictPhotoToFiles(action.id)
  const restartedPhone = await phone.restart()
  await restartedPhone.uploads[0].resolve()

  expect(restartedPhone.requests).toMatchObject([{ kind: 'addFile', payload: { file: { id: file.id } } }])
})

test('reports a confirmation and a refusal to listeners, but not a failed attempt', async () => {
  const { phone } = await queueTwoStatusChanges()
  const events = []
  phone.queue.onActionSettled((event) => events.push(event))

  await phone.requests[0].reject('network')
  await advanceTime(1000)
  await phone.requests[1].resolve()
  await phone.requests[2].reject('version_conflict', { version: 5 })

  expect(events).toMatchObject([
    { action: { payload: { status: 'in_progress' } }, error: null },
    { action: { payload: { status: 'blocked' } }, error: { reason: 'version_conflict', details: { version: 5 } } },
  ])
})
