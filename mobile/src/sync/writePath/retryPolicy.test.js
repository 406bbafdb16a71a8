// When the queue attempts an action again.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { setEntryDone } from '../../../../tests/support/writePath/actionInputs.js'
import { advanceTime, createWritePathHarness } from '../../../../tests/support/writePath/createWritePathHarness.js'

/** Returns a phone whose only action has failed `attemptCount` times, the last time just now. */
async function createPhoneWithFailedAttempts(attemptCount) {
  const phone = await createWritePathHarness()
  await phone.enqueue(setEntryDone('entry-1'))
  await phone.failAttempts(attemptCount)
  return phone
}

test.each([
  [1, 1000],
  [2, 5000],
  [3, 30_000],
  [4, 120_000],
  [9, 120_000],
])('after failure %i, waits %i ms', async (attemptCount, delayMs) => {
  const phone = await createPhoneWithFailedAttempts(attemptCount)
  expect(await phone.readStoredActions()).toMatchObject([{ attempts: attemptCount, failure: null }])

  await advanceTime(delayMs - 1)
  expect(phone.requests).toHaveLength(attemptCount)

  await advanceTime(1)
  expect(phone.requests).toHaveLength(attemptCount + 1)
})

test('sends every attempt under the same id', async () => {
  const phone = await createPhoneWithFailedAttempts(3)

  expect(new Set(phone.requests.map(({ id }) => id)).size).toBe(1)
})

test('marks the action as failed on the tenth failure and stops', async () => {
  const phone = await createPhoneWithFailedAttempts(10)

  await advanceTime(millisecondsInHour)

  expect(await phone.readStoredActions()).toMatchObject([{ attempts: 10, failure: { reason: 'network' } }])
  expect(phone.requests).toHaveLength(10)
})

test('counts a request without a reply as a failure after 20 seconds', async () => {
  const phone = await createPhoneWithFailedAttempts(0)

  await advanceTime(20_000)

  expect(await phone.readStoredActions()).toMatchObject([{ attempts: 1, failure: null }])
})

test.each(['unauthenticated', 'unknown'])('retries after %s', async (reason) => {
  const phone = await createPhoneWithFailedAttempts(0)

  await phone.requests[0].reject(reason)
  await advanceTime(1000)

  expect(phone.requests).toHaveLength(2)
})

test.each(['version_conflict', 'not_permitted', 'no_access', 'invalid_input'])(
  'does not retry after %s, even on reconnect, foreground or restart',
  async (reason) => {
    const phone = await createPhoneWithFailedAttempts(0)

    await phone.requests[0].reject(reason, { field: 'done' })
    await phone.setOnline(false)
    await phone.setOnline(true)
    phone.device.appState.setActive(true)
    await advanceTime(millisecondsInHour)
    const restartedPhone = await phone.restart()

    expect([...phone.requests, ...restartedPhone.requests]).toHaveLength(1)
    expect(await phone.readStoredActions()).toMatchObject([{ failure: { reason, details: { field: 'done' } } }])
  },
)

test('attempts and counts nothing during an hour offline', async () => {
  const phone = await createWritePathHarness({ isOnline: false })
  await phone.enqueue(setEntryDone('entry-1'))

  await advanceTime(millisecondsInHour)

  expect(phone.requests).toEqual([])
  expect(await phone.readStoredActions()).toMatchObject([{ attempts: 0, failure: null }])
})

test('does not count a request that the loss of the network interrupts', async () => {
  const phone = await createPhoneWithFailedAttempts(0)

  await phone.setOnline(false)
  await phone.requests[0].reject('network')

  expect(await phone.readStoredActions()).toMatchObject([{ attempts: 0 }])
})

describe.each([
  ['a reconnect', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['a foreground', (phone) => phone.device.appState.setActive(true)],
  [
    'the end of a captive portal',
    (phone) => phone.setListenerStatus('offline').then(() => phone.setListenerStatus('live')),
  ],
])('%s', (description, triggerEvent) => {
  test.each([
    ['a waiting action', 4, 4],
    ['an action that failed ten times', 10, 0],
  ])('sends %s at once', async (actionDescription, attemptCount, expectedAttempts) => {
    const phone = await createPhoneWithFailedAttempts(attemptCount)

    await triggerEvent(phone)
    await advanceTime()

    expect(phone.requests).toHaveLength(attemptCount + 1)
    expect(await phone.readStoredActions()).toMatchObject([{ attempts: expectedAttempts, failure: null }])
  })
})

test('a new action re-queues the action on its record that failed ten times, and follows it', async () => {
  const phone = await createPhoneWithFailedAttempts(10)

  await phone.enqueue(setEntryDone('entry-1', false))
  await phone.requests[10].resolve()

  expect(phone.requests.slice(10)).toMatchObject([{ payload: { done: true } }, { payload: { done: false } }])
})

test('a restart re-queues an action that failed ten times', async () => {
  const phone = await (await createPhoneWithFailedAttempts(10)).restart()

  expect(phone.requests).toHaveLength(1)
})

test('a retry deadline survives a restart', async () => {
  const killedPhone = await createPhoneWithFailedAttempts(3)
  await advanceTime(10_000)
  const phone = await killedPhone.restart()

  await advanceTime(19_999)
  expect(phone.requests).toEqual([])

  await advanceTime(1)
  expect(phone.requests).toHaveLength(1)
})

describe.each([-millisecondsInDay, millisecondsInDay])('when the clock jumps by %i ms', (offsetMs) => {
  test('a retry is not postponed', async () => {
    const phone = await createPhoneWithFailedAttempts(3)

    phone.device.clock.setOffsetMs(offsetMs)
    await advanceTime(30_000)

    expect(phone.requests).toHaveLength(4)
  })

  test('a retry is not postponed after a restart', async () => {
    const killedPhone = await createPhoneWithFailedAttempts(3)

    killedPhone.device.clock.setOffsetMs(offsetMs)
    const phone = await killedPhone.restart()

    expect(phone.requests).toHaveLength(1)
  })
})
