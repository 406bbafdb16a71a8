// What the queue stores, and what survives a full disk, a damaged entry, a restart and a change of user.
import { jest } from '@jest/globals'
import { millisecondsInDay } from 'date-fns/constants'
import {
  addComment,
  addFile,
  changeStatus,
  createQuickItem,
  editComment,
  setEntryDone,
} from '../../../../tests/support/writePath/actionInputs.js'
import {
  advanceTime,
  createWritePathHarness,
  EVENT_ID,
  ITEM_ID,
  USER_ID,
} from '../../../../tests/support/writePath/createWritePathHarness.js'
import { selectComments, selectItem } from '../../store/optimisticSelectors.js'
import { selectUnsentActions } from '../../store/queueSelectors.js'
import { sessionEnded } from '../../store/sessionSlice.js'

const getIds = (records) => records.map(({ id }) => id)

/** Makes the next write to `keyValueStorage` take `delayMs`. */
function delayNextWrite(keyValueStorage, delayMs) {
  const { setItem } = keyValueStorage
  jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs))
    await setItem(key, value)
  })
}

test('neither shows nor sends an action until it is stored', async () => {
  const phone = await createWritePathHarness()
  delayNextWrite(phone.device.keyValueStorage, 50)

  phone.enqueue(changeStatus('in_progress'))
  await advanceTime(49)
  expect(phone.select(selectItem, EVENT_ID, ITEM_ID).status).toBe('todo')
  expect(phone.requests).toEqual([])

  await advanceTime(1)
  expect(phone.select(selectItem, EVENT_ID, ITEM_ID).status).toBe('in_progress')
  expect(phone.requests).toHaveLength(1)
})

test('keeps an action stored until the server replies', async () => {
  const phone = await createWritePathHarness()

  const action = await phone.enqueue(changeStatus('in_progress'))
  expect(await phone.readStoredActions()).toEqual([action])

  await phone.requests[0].resolve()
  expect(await phone.readStoredActions()).toEqual([])
})

test('stores the item title and entry text, which outlive the item', async () => {
  const phone = await createWritePathHarness()

  await phone.enqueue(setEntryDone('entry-2'))

  expect(await phone.readStoredActions()).toMatchObject([
    { itemTitle: 'Title of item-1', recordLabel: 'Text of entry-2' },
  ])
})

test.each([
  ['a blank comment', addComment('comment-1', { body: '  ' }), 'body'],
  ['a versioned action without baseVersion', { ...changeStatus('in_progress'), baseVersion: undefined }, 'baseVersion'],
  ['an item id that is a path', { ...addComment('comment-1'), itemId: '../item-2' }, 'itemId'],
])('rejects %s and stores nothing', async (description, input, field) => {
  const phone = await createWritePathHarness()

  await expect(phone.enqueue(input)).rejects.toMatchObject({ reason: 'invalid_input', details: { field } })

  expect(await phone.readStoredActions()).toEqual([])
})

test('reports a full disk without showing or sending the change', async () => {
  const phone = await createWritePathHarness()
  phone.device.keyValueStorage.setFull(true)

  await expect(phone.enqueue(addComment('comment-1'))).rejects.toMatchObject({ reason: 'storage_full' })

  expect(phone.select(selectComments, ITEM_ID)).toEqual([])
  expect(phone.requests).toEqual([])
})

test('removes an entry that storage kept although it reported a failure', async () => {
  const phone = await createWritePathHarness()
  const { setItem } = phone.device.keyValueStorage
  jest.spyOn(phone.device.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value)
    throw new Error('Failed to write manifest file')
  })

  await expect(phone.enqueue(addComment('comment-1'))).rejects.toMatchObject({ reason: 'storage_full' })

  expect(await phone.readStoredActions()).toEqual([])
})

test('retries and empties the queue while the disk is full', async () => {
  const phone = await createWritePathHarness()
  await phone.enqueue(addComment('comment-1'))
  phone.device.keyValueStorage.setFull(true)

  await phone.requests[0].reject('network')
  expect(phone.requests).toHaveLength(1)
  await advanceTime(1000)
  await phone.requests[1].resolve()

  expect(await phone.readStoredActions()).toEqual([])
})

test('keeps the order of overlapping calls when the first write is slower', async () => {
  const phone = await createWritePathHarness()
  delayNextWrite(phone.device.keyValueStorage, 50)

  phone.enqueue(setEntryDone('entry-1', true))
  phone.enqueue(setEntryDone('entry-1', false))
  await advanceTime(50)

  expect(await phone.readStoredActions()).toMatchObject([{ payload: { done: true } }, { payload: { done: false } }])
  expect(phone.requests).toMatchObject([{ payload: { done: true } }])
})

test('keeps the order across restarts and a clock that jumps back, whatever the order of the keys', async () => {
  let phone = await createWritePathHarness({ isOnline: false })
  const { getAllKeys } = phone.device.keyValueStorage
  jest.spyOn(phone.device.keyValueStorage, 'getAllKeys').mockImplementation(async () => (await getAllKeys()).reverse())
  const actions = [await phone.enqueue(changeStatus('in_progress')), await phone.enqueue(changeStatus('blocked'))]

  phone = await phone.restart({ isOnline: false })
  phone.device.clock.setOffsetMs(-millisecondsInDay)
  actions.push(await phone.enqueue(changeStatus('in_progress')))
  phone = await phone.restart()

  expect(phone.select(selectUnsentActions)).toEqual(actions)
})

describe.each([
  ['is not JSON', '{"formatVersion":1,"val'],
  ['has a newer format', JSON.stringify({ formatVersion: 2, value: {} })],
  ['lacks fields', JSON.stringify({ formatVersion: 1, value: { kind: 'addComment' } })],
  ['is too large to read', 'x'.repeat(3_000_000)],
])('an entry that %s', (description, entry) => {
  const key = `queue:${USER_ID}:damaged`

  async function restartWithEntry() {
    const phone = await createWritePathHarness({ isOnline: false })
    await phone.enqueue(addComment('comment-1'))
    await phone.device.keyValueStorage.setItem(key, entry)
    return phone.restart()
  }

  test('shows as failed while the other entries are sent', async () => {
    const phone = await restartWithEntry()

    await phone.requests[0].resolve()
    await phone.queue.retryAction('damaged')

    expect(phone.requests).toMatchObject([{ kind: 'addComment' }])
    expect(phone.select(selectUnsentActions)).toMatchObject([
      { id: 'damaged', failure: { reason: 'unreadable_action' } },
    ])
  })

  test('stays in storage until it is discarded', async () => {
    const phone = await restartWithEntry()
    expect(await phone.device.keyValueStorage.getAllKeys()).toContain(key)

    await phone.queue.discardAction('damaged')

    expect(await phone.device.keyValueStorage.getAllKeys()).not.toContain(key)
  })
})

test('discards everything on a quick item, files included, with its creation', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  const creation = await phone.enqueue(createQuickItem('quick-1'))
  await phone.enqueue(addComment('comment-1'), { itemId: 'quick-1' })
  await phone.enqueue(addFile(await phone.stagePhoto()), { itemId: 'quick-1' })
  const unrelatedAction = await phone.enqueue(addComment('comment-2'))

  await phone.queue.discardAction(creation.id)

  expect(await phone.readStoredActions()).toEqual([unrelatedAction])
  expect(await phone.listStagedFileIds()).toEqual([])
})

test('discards the edits of a comment, but no other comment, with its creation', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  const creation = await phone.enqueue(addComment('comment-1'))
  await phone.enqueue(editComment('comment-1', 'Edited'))
  const otherComment = await phone.enqueue(addComment('comment-2'))

  await phone.queue.discardAction(creation.id)

  expect(await phone.readStoredActions()).toEqual([otherComment])
})

test('does not store a discarded action again when its request then fails', async () => {
  const phone = await createWritePathHarness()
  const action = await phone.enqueue(addComment('comment-1'))

  await Promise.all([phone.queue.discardAction(action.id), phone.requests[0].reject('network')])

  expect(await phone.readStoredActions()).toEqual([])
})

test('hides the queue from another user, even one whose id is a prefix, and keeps it for its owner', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  const file = await phone.stagePhoto()
  const action = await phone.enqueue(addFile(file))

  const otherUserPhone = await phone.restart({ userId: 'user' })
  expect(otherUserPhone.select(selectUnsentActions)).toEqual([])
  expect(otherUserPhone.uploads).toEqual([])

  const ownerPhone = await otherUserPhone.restart({ userId: USER_ID })
  expect(getIds(ownerPhone.select(selectUnsentActions))).toEqual([action.id])
  expect(await ownerPhone.listStagedFileIds()).toEqual([file.id])
})

test('keeps an action out of the store when its write finishes after sign-out', async () => {
  const phone = await createWritePathHarness()
  delayNextWrite(phone.device.keyValueStorage, 50)
  phone.enqueue(addComment('comment-1'))
  await advanceTime(10)

  phone.stop()
  phone.store.dispatch(sessionEnded({ hasExpired: true }))
  await advanceTime(40)

  expect(phone.select(selectUnsentActions)).toEqual([])
  expect(await phone.readStoredActions()).toHaveLength(1)
})

test('rejects an action after stop()', async () => {
  const phone = await createWritePathHarness()
  phone.stop()

  await expect(phone.enqueue(addComment('comment-1'))).rejects.toMatchObject({ reason: 'cancelled' })

  expect(await phone.readStoredActions()).toEqual([])
})
