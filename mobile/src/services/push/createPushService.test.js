// Tests PushService's permission, taps and reminder against expo-notifications' interface.
import '../../../../tests/support/native/androidChannelModules.js'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createPushService } from './createPushService.js'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
jest.mock('expo-notifications')

const DATA = { type: 'mention', eventId: 'event-1', itemId: 'item-1' }
const REMINDER = { title: 'Changes not sent', body: 'Open Rigday to send them.', delaySeconds: 120, data: DATA }

let push

function createResponse({ date = 1000 } = {}) {
  return { notification: { date, request: { identifier: 'notification-1', content: { data: DATA } } } }
}

function emitResponse(response) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  listener(response)
}

beforeEach(() => {
  jest.clearAllMocks()
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  Notifications.getLastNotificationResponse.mockReturnValue(null)
  push = createPushService({ database: {}, reportError: jest.fn() })
})

describe('permission', () => {
  test.each([
    ['an allowed app', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['a permanent refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['notifications turned off in Settings', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('getPermission describes %s', async (description, nativePermission, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativePermission)

    expect(await push.getPermission()).toBe(expectedPermission)
  })

  test.each(['granted', 'denied'])('requestPermission returns %s from the prompt', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true })

    expect(await push.requestPermission()).toBe(status)
  })

  test('requestPermission creates the Android channel before it prompts', async () => {
    let channelIdsAtPrompt
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId)
      return { status: 'granted' }
    })

    await push.requestPermission()

    expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ['default'], ios: [] }))
  })
})

describe('incoming notifications', () => {
  test('a push in the foreground shows as a banner and stays in the list', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true })
  })

  test('onReceive delivers the data of a push', () => {
    const listener = jest.fn()
    push.onReceive(listener)
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall

    emitNotification(createResponse().notification)

    expect(listener.mock.calls).toEqual([[DATA]])
  })

  test('onOpen delivers and clears the tap that launched the app', () => {
    const listener = jest.fn()
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse())

    push.onOpen(listener)

    expect(listener.mock.calls).toEqual([[DATA]])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })

  test('onOpen delivers a launch tap once when it also arrives as an event', () => {
    const listener = jest.fn()
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse())
    push.onOpen(listener)

    emitResponse(createResponse())

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('onOpen delivers taps on two notifications that share an identifier', () => {
    const listener = jest.fn()
    push.onOpen(listener)

    emitResponse(createResponse({ date: 1000 }))
    emitResponse(createResponse({ date: 2000 }))

    expect(listener.mock.calls).toEqual([[DATA], [DATA]])
  })
})

describe('reminder', () => {
  test('scheduleReminder schedules a local notification after the delay', async () => {
    await push.scheduleReminder(REMINDER)

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: REMINDER.title, body: REMINDER.body, data: DATA, sound: true },
      trigger: { type: 'timeInterval', seconds: 120, channelId: 'default' },
    })
  })

  test('scheduleReminder does nothing without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' })

    await push.scheduleReminder(REMINDER)

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  test('cancelReminder cancels a reminder that is still being scheduled', async () => {
    const scheduledIds = new Set()
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => scheduledIds.add(identifier))
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
      scheduledIds.delete(identifier),
    )

    await Promise.all([push.scheduleReminder(REMINDER), push.cancelReminder()])

    expect([...scheduledIds]).toEqual([])
  })
})
