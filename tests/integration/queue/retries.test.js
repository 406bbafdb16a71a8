// Lost requests, lost replies, timeouts and long periods offline.
import { jest } from '@jest/globals'
import { millisecondsInHour } from 'date-fns/constants'
import { addComment, changeStatus, completeItem, setEntryDone } from '../../support/writePath/actionInputs.js'
import { readRecords } from '../../../admin/src/records/documents.js'
import { setObjectStoreFault } from '../../../dev/servers/devObjectStore.js'
import { selectComments } from '../../../mobile/src/store/optimisticSelectors.js'
import { selectUnsentCounts } from '../../../mobile/src/store/queueSelectors.js'
import { waitUntil } from '../../support/waitUntil.js'
import { deliverRequest, dropReply, dropRequest } from '../../support/writePath/openPhone.js'
import { createEventClients } from './createEventClients.js'

/** Sockets and `waitUntil` keep running on real time. */
function installFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'performance',
      'hrtime',
    ],
  })
}

describe('with fake timeouts', () => {
  afterEach(() => jest.useRealTimers())

  test('an action backs off, fails on the tenth attempt and is sent by Retry', async () => {
    const { phone, readItem } = await createEventClients()
    const attemptTimesMs = []
    phone.interceptRequest = () => {
      attemptTimesMs.push(Date.now())
      return dropRequest()
    }

    installFakeTimeouts()
    const action = await phone.enqueue(changeStatus('in_progress'))
    await jest.advanceTimersByTimeAsync(millisecondsInHour / 2)
    jest.useRealTimers()

    const delaysInSeconds = attemptTimesMs.slice(1).map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000)
    expect(delaysInSeconds).toEqual([1, 5, 30, 120, 120, 120, 120, 120, 120])
    expect(await phone.readStoredActions()).toMatchObject([{ attempts: 10, failure: { reason: 'network' } }])

    phone.interceptRequest = deliverRequest
    await phone.getSession().queue.retryAction(action.id)
    await phone.waitUntilSent()
    expect((await readItem()).status).toBe('in_progress')
  })

  test('an hour offline marks nothing as failed', async () => {
    const { phone, readItem } = await createEventClients()
    phone.setOnline(false)

    installFakeTimeouts()
    await phone.enqueue(changeStatus('in_progress'))
    await jest.advanceTimersByTimeAsync(millisecondsInHour)
    jest.useRealTimers()
    expect(await phone.readStoredActions()).toMatchObject([{ attempts: 0, failure: null }])

    phone.setOnline(true)
    await phone.waitUntilSent()
    expect((await readItem()).status).toBe('in_progress')
  })

  test('an upload that never answers times out, and other actions pass it', async () => {
    const { phone, item, entryId, readItem } = await createEventClients()
    const removeFault = await setObjectStoreFault({ keyPrefix: `events/${item.eventId}/`, delayMs: millisecondsInHour })
    const upload = jest.spyOn(phone.services.fileStorage, 'upload')

    installFakeTimeouts()
    await phone.enqueue(completeItem(await phone.stagePhoto()))
    await waitUntil(() => expect(upload).toHaveBeenCalled())
    await phone.enqueue(setEntryDone(entryId))
    await waitUntil(async () => expect(await phone.readStoredActions()).toMatchObject([{ attempts: 0 }]))
    expect(await readItem()).toMatchObject({ status: 'todo', checklistDoneCount: 1 })

    await jest.advanceTimersByTimeAsync(30_000)
    jest.useRealTimers()
    expect(await phone.readStoredActions()).toMatchObject([{ kind: 'completeItem', attempts: 1, failure: null }])

    await removeFault()
    phone.device.appState.setActive(true)
    await phone.waitUntilSent()
    expect((await readItem()).status).toBe('done')
  })
})

describe('when the server commits and the reply is dropped', () => {
  test('a comment exists once, with one Activity entry and one notification', async () => {
    const { phone, teammate, readSection, readUserActivity } = await createEventClients()
    // With the item open, its snapshot would confirm the comment and nothing would be sent twice.
    phone.closeItem()
    phone.nextInterceptors.push(dropReply)

    await phone.enqueue(addComment('comment-1', { body: '@Maya check rigging', mentionIds: [teammate.id] }))
    await phone.waitUntilSent()

    expect(await readSection('comments')).toHaveLength(1)
    expect(await readUserActivity()).toHaveLength(1)
    await waitUntil(async () => {
      expect(await readRecords('notifications', { userId: teammate.id, type: 'mention' })).toHaveLength(1)
    })
  })

  test('the open thread shows the comment once', async () => {
    const { phone, item } = await createEventClients()
    const commentCounts = new Set()
    phone.nextInterceptors.push(dropReply)

    await phone.enqueue(addComment('comment-1'))
    phone.client.store.subscribe(() => commentCounts.add(phone.select(selectComments, item.id).length))
    await phone.waitUntilSent()

    expect([...commentCounts]).toEqual([1])
  })

  test('a status change is applied once and causes no conflict', async () => {
    const { phone, item, readItem } = await createEventClients()
    phone.nextInterceptors.push(dropReply)

    await phone.enqueue(changeStatus('in_progress'))
    await phone.waitUntilSent()

    expect(await readItem()).toMatchObject({ status: 'in_progress', version: item.version + 1 })
    expect(phone.select(selectUnsentCounts)).toEqual({ pendingCount: 0, failedCount: 0 })
  })
})

test.each([
  ['request', dropRequest],
  ['reply', dropReply],
])('a tick whose %s is lost, then an untick, leaves the entry unticked', async (description, interceptRequest) => {
  const { phone, entryId, readItem, readSection } = await createEventClients()
  phone.nextInterceptors.push(interceptRequest)

  await phone.enqueue(setEntryDone(entryId, true))
  await phone.enqueue(setEntryDone(entryId, false))
  await phone.waitUntilSent()

  expect(await readSection('checklist')).toMatchObject([{ done: false }])
  expect((await readItem()).checklistDoneCount).toBe(0)
})
