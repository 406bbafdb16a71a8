// The triggers on notifications and device registrations.
import { randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import { handleRegistrationWritten } from '../../../backend/src/triggers/handleRegistrationWritten.js'
import { captureWrite, createTestUser, event, firestore, lead, readRecords } from './support/isolatedBackend.js'

// The Functions logger keeps the `console.error` that exists when it loads.
const logError = jest.spyOn(console, 'error').mockReturnValue(undefined)
const { handleNotificationCreated } = await import('../../../backend/src/triggers/handleNotificationCreated.js')

let user
let deviceToken

function registerDevice({ id: userId }, token, installationId = 'phone') {
  const registration = { userId, deviceToken: token, platform: 'android' }
  return captureWrite(`deviceRegistrations/${userId}_${installationId}`, {}, (reference) => reference.set(registration))
}

beforeEach(async () => {
  user = await createTestUser()
  deviceToken = randomUUID()
})

describe('notification created', () => {
  const acceptPush = () => ({ isTokenUnregistered: false })
  const readRegistrations = () => readRecords('deviceRegistrations', { userId: user.id })

  /** Creates a notification and runs its trigger. Returns the tokens whose push `respond(token)` did not fail. */
  async function deliverNotification({ type = 'mention', delayMs = 0, respond = acceptPush } = {}) {
    const reference = await firestore
      .collection('notifications')
      .add({ userId: user.id, type, eventId: event.id, title: 'Title', text: 'Text' })
    const answeredTokens = []
    async function sendPush(registration) {
      const response = await respond(registration.deviceToken)
      answeredTokens.push(registration.deviceToken)
      return response
    }
    const time = new Date(Date.now() - delayMs).toISOString()
    await handleNotificationCreated({ data: await reference.get(), time }, { pushSender: { sendPush } })
    return answeredTokens
  }

  beforeEach(() => registerDevice(user, deviceToken))

  test("pushes to each of the user's devices and to nobody else's", async () => {
    await registerDevice(user, 'tablet-token', 'tablet')
    await registerDevice(lead, 'lead-token')

    expect((await deliverNotification()).sort()).toEqual([deviceToken, 'tablet-token'])
  })

  test.each([
    ['assignments', ['mention', 'attention']],
    ['mentions', ['assigned_event', 'assigned_item', 'attention']],
    ['attention', ['assigned_event', 'assigned_item', 'mention']],
  ])('with %s turned off, pushes only %j', async (preferenceKey, expectedTypes) => {
    await firestore.doc(`users/${user.id}`).update({ notificationPreferences: { [preferenceKey]: false } })

    const pushedTypes = []
    for (const type of ['assigned_event', 'assigned_item', 'mention', 'attention']) {
      if ((await deliverNotification({ type })).length > 0) pushedTypes.push(type)
    }

    expect(pushedTypes).toEqual(expectedTypes)
  })

  test('sends no push for a delivery that is hours late', async () => {
    expect(await deliverNotification({ delayMs: 2 * 3_600_000 })).toEqual([])
  })

  test('a failed push is logged, deletes nothing and does not stop other devices', async () => {
    await registerDevice(user, 'tablet-token', 'tablet')
    const respond = (token) => (token === deviceToken ? Promise.reject(new Error('Simulated outage')) : acceptPush())

    expect(await deliverNotification({ respond })).toEqual(['tablet-token'])
    expect(await readRecords('notifications', { userId: user.id })).toHaveLength(1)
    expect(await readRegistrations()).toHaveLength(2)
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('Simulated outage'))
  })

  test('deletes the registration of an unregistered token', async () => {
    await deliverNotification({ respond: () => ({ isTokenUnregistered: true }) })

    expect(await readRegistrations()).toEqual([])
  })

  test('keeps a registration whose token rotated during the send', async () => {
    async function respond() {
      await registerDevice(user, 'rotated-token')
      return { isTokenUnregistered: true }
    }

    await deliverNotification({ respond })

    expect(await readRegistrations()).toMatchObject([{ deviceToken: 'rotated-token' }])
  })
})

describe('registration written', () => {
  test.each([
    ['earlier', 0],
    ['later', 1],
  ])("the %s registration's trigger leaves only the later user of a shared phone", async (_, eventIndex) => {
    const triggerEvents = [await registerDevice(lead, deviceToken), await registerDevice(user, deviceToken)]

    await handleRegistrationWritten(triggerEvents[eventIndex])

    expect(await readRecords('deviceRegistrations', { deviceToken })).toMatchObject([{ userId: user.id }])
  })
})
