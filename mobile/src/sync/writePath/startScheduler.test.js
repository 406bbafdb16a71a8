// The order and concurrency of requests and uploads.
import {
  addComment,
  addFile,
  changeStatus,
  completeItem,
  createQuickItem,
  setEntryDone,
} from '../../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  createWritePathHarness,
  EVENT_ID,
  ITEM_ID,
  USER_ID,
} from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectUploadProgress } from '../../store/queueSelectors.js'

const getKinds = (requests) => requests.map(({ kind }) => kind)

test('sends the age of the action and none of the fields that stay on the phone', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  const { path, thumbnailPath, ...fileInput } = await phone.stagePhoto()
  const action = await phone.enqueue(completeItem({ ...fileInput, path, thumbnailPath }, ' Trimmed '))
  await advanceTime(60_000)

  await phone.setOnline(true)
  await phone.uploads[0].resolve()

  const { resolve, reject, ...request } = phone.requests[0]
  expect(request).toEqual({
    kind: 'completeItem',
    id: action.id,
    userId: USER_ID,
    installationId: 'installation-1',
    eventId: EVENT_ID,
    itemId: ITEM_ID,
    baseVersion: 3,
    ageMs: 60_000,
    payload: { note: 'Trimmed', file: fileInput },
  })
})

test('sends the actions on one record one at a time, also across a retry', async () => {
  const phone = await createWritePathHarness()
  const tick = await phone.enqueue(setEntryDone('entry-1', true))
  const untick = await phone.enqueue(setEntryDone('entry-1', false))

  await phone.requests[0].reject('network')
  await advanceTime(1000)
  await phone.requests[1].resolve()

  expect(phone.requests.map(({ id }) => id)).toEqual([tick.id, tick.id, untick.id])
  expect(await phone.readStoredActions()).toEqual([untick])
})

test('a refused action blocks its own record only', async () => {
  const phone = await createWritePathHarness()
  await phone.enqueue(changeStatus('in_progress'))
  await phone.requests[0].reject('version_conflict', { version: 4 })

  await phone.enqueue(changeStatus('blocked'))
  await phone.enqueue(addComment('comment-1'))
  await phone.enqueue(setEntryDone('entry-1'))

  expect(getKinds(phone.requests)).toEqual(['changeStatus', 'addComment', 'setChecklistEntryDone'])
})

test('a discarded action blocks its record until its request settles', async () => {
  const phone = await createWritePathHarness()
  const tick = await phone.enqueue(setEntryDone('entry-1', true))
  await phone.queue.discardAction(tick.id)

  await phone.enqueue(setEntryDone('entry-1', false))
  expect(phone.requests).toHaveLength(1)

  await phone.requests[0].resolve()
  expect(phone.requests).toHaveLength(2)
})

test.each([
  ['a comment on a quick item waits for its creation', createQuickItem('quick-1'), addComment('comment-1')],
  ['deleting a quick item waits for its comment', addComment('comment-1'), { kind: 'deleteQuickItem' }],
  [
    'deleting a file waits for the reopening of its item',
    { kind: 'reopenItem' },
    { kind: 'deleteFile', payload: { fileId: 'file-1' } },
  ],
])('%s', async (description, firstInput, secondInput) => {
  const phone = await createWritePathHarness()
  await phone.enqueue(firstInput, { itemId: 'quick-1' })
  await phone.enqueue(secondInput, { itemId: 'quick-1' })
  expect(getKinds(phone.requests)).toEqual([firstInput.kind])

  await phone.requests[0].resolve()

  expect(getKinds(phone.requests)).toEqual([firstInput.kind, secondInput.kind])
})

test('flushes 200 actions on 40 items in at most an eighth of 200 round trips', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  const inputs = [
    changeStatus('in_progress'),
    setEntryDone('a'),
    setEntryDone('b'),
    addComment('c'),
    completeItem(null),
  ]
  for (let itemIndex = 0; itemIndex < 40; itemIndex += 1) {
    for (const input of inputs) await phone.enqueue(input, { itemId: `item-${itemIndex}` })
  }

  await phone.setOnline(true)
  let roundTripCount = 0
  while (phone.requests.length > 0) {
    await Promise.all(phone.requests.splice(0).map((request) => request.resolve()))
    roundTripCount += 1
  }

  expect(await phone.readStoredActions()).toEqual([])
  expect(roundTripCount).toBeLessThanOrEqual(200 / 8)
})

test.each([
  ['20 requests in all', (index) => `item-${index}`, 20],
  ['3 requests on one item', () => ITEM_ID, 3],
])('runs at most %s', async (description, getItemId, expectedCount) => {
  const phone = await createWritePathHarness()

  for (let index = 0; index < 25; index += 1)
    await phone.enqueue(addComment(`comment-${index}`), { itemId: getItemId(index) })

  expect(phone.requests).toHaveLength(expectedCount)
})

describe('uploads', () => {
  async function startUpload() {
    const phone = await createWritePathHarness()
    const action = await phone.enqueue(addFile(await phone.stagePhoto()))
    return { phone, action, upload: phone.uploads[0] }
  }

  test('run one at a time, while other actions pass them', async () => {
    const { phone, upload } = await startUpload()
    await phone.enqueue(addFile(await phone.stagePhoto()))
    await phone.enqueue(addComment('comment-1'))
    expect(phone.uploads).toHaveLength(1)

    await upload.resolve()

    expect(phone.uploads).toHaveLength(2)
    expect(getKinds(phone.requests)).toEqual(['addComment', 'addFile'])
  })

  test('report their progress until they end', async () => {
    const { phone, action, upload } = await startUpload()

    upload.onProgress(0.4)
    expect(phone.select(selectUploadProgress, action.id)).toBe(0.4)

    await upload.reject('network')
    upload.onProgress(0.5)
    expect(phone.select(selectUploadProgress, action.id)).toBeUndefined()
  })

  test('time out after 30 seconds without progress', async () => {
    const { phone, upload } = await startUpload()
    await advanceTime(29_999)
    upload.onProgress(0.001)
    await advanceTime(29_999)
    expect(upload.signal.aborted).toBe(false)

    await advanceTime(1)

    expect(upload.signal.aborted).toBe(true)
    expect(await phone.readStoredActions()).toMatchObject([{ attempts: 1, failure: null }])
  })

  test.each([
    ['are not repeated when only the request failed', 'network', 1],
    ['are repeated when the server lacks the object', 'upload_missing', 2],
  ])('%s', async (description, reason, expectedUploadCount) => {
    const { phone, upload } = await startUpload()
    await upload.resolve()

    await phone.requests[0].reject(reason)
    await advanceTime(1000)

    expect(phone.uploads).toHaveLength(expectedUploadCount)
  })

  test('are cancelled by a discard', async () => {
    const { phone, action, upload } = await startUpload()

    await phone.queue.discardAction(action.id)
    expect(upload.signal.aborted).toBe(true)

    await upload.resolve()
    expect(phone.requests).toEqual([])
    expect(phone.device.reportedErrors).toEqual([])
  })

  test('are cancelled by stop(), which keeps the action and its file', async () => {
    const { phone, action, upload } = await startUpload()

    phone.stop()
    expect(upload.signal.aborted).toBe(true)

    await upload.resolve()
    expect(phone.requests).toEqual([])
    expect(await phone.readStoredActions()).toEqual([action])
    expect(await phone.listStagedFileIds()).toEqual([action.payload.file.id])
  })
})
