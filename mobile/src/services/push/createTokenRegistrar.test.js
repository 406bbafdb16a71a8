// Tests the DeviceRegistration documents that result from the phone's native push token.
import '../../../../tests/support/native/androidChannelModules.js'
import { isRunningInExpoGo } from 'expo'
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createTokenRegistrar } from './createTokenRegistrar.js'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }))
jest.mock('expo-application')
jest.mock('expo-device', () => ({ isDevice: true }))
jest.mock('expo-notifications')

const OWNER = { userId: 'user-1', installationId: 'phone-1' }
const DOCUMENT_PATH = 'deviceRegistrations/user-1_phone-1'

const documentsByPath = new Map()
const tokenListeners = new Set()
const database = {
  setDocument: jest.fn(async (path, data) => documentsByPath.set(path, data)),
  deleteDocument: jest.fn(async (path) => documentsByPath.delete(path)),
}
let registrar

function emitToken(data) {
  return Promise.all([...tokenListeners].map((listener) => listener({ type: Platform.OS, data })))
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
  documentsByPath.clear()
  tokenListeners.clear()
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' })
  Notifications.unregisterForNotificationsAsync.mockResolvedValue()
  Notifications.addPushTokenListener.mockImplementation((listener) => {
    tokenListeners.add(listener)
    return { remove: () => tokenListeners.delete(listener) }
  })
  // Both native modules also emit the token that they return.
  Notifications.getDevicePushTokenAsync.mockImplementation(async () => {
    emitToken('token-1')
    return { type: Platform.OS, data: 'token-1' }
  })
  registrar = createTokenRegistrar({ database, reportError: jest.fn() })
})

test('register writes the native token once, with its platform and APNs environment', async () => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue('development')

  await registrar.register(OWNER)

  expect(database.setDocument).toHaveBeenCalledTimes(1)
  expect(documentsByPath.get(DOCUMENT_PATH)).toEqual({
    userId: 'user-1',
    deviceToken: 'token-1',
    platform: Platform.OS,
    apnsEnvironment: Platform.select({ ios: 'development', android: null }),
    updatedAt: expect.any(Date),
  })
})

test('a store build, which has no provisioning profile, registers for production APNs', async () => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(null)

  await registrar.register(OWNER)

  expect(documentsByPath.get(DOCUMENT_PATH).apnsEnvironment).toBe(Platform.select({ ios: 'production', android: null }))
})

test('register requests no token without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true })

  await registrar.register(OWNER)

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled()
})

test('register calls neither token function in Expo Go, where they throw', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true)

  await registrar.register(OWNER)

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled()
  expect(Notifications.addPushTokenListener).not.toHaveBeenCalled()
})

test('a rotated token replaces the stored one', async () => {
  await registrar.register(OWNER)

  await emitToken('token-2')

  expect(documentsByPath.get(DOCUMENT_PATH).deviceToken).toBe('token-2')
})

test('register resolves when the token request hangs, and a late token is still written', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}))
  await Promise.all([registrar.register(OWNER), jest.advanceTimersByTimeAsync(5000)])

  await emitToken('late-token')

  expect(documentsByPath.get(DOCUMENT_PATH).deviceToken).toBe('late-token')
})

test('register rejects when the write fails, and the next call writes again', async () => {
  database.setDocument.mockRejectedValueOnce(new Error('offline'))
  await expect(registrar.register(OWNER)).rejects.toThrow('offline')

  await registrar.register(OWNER)

  expect(documentsByPath.has(DOCUMENT_PATH)).toBe(true)
})

test('unregister deletes the document, and a later token does not restore it', async () => {
  await registrar.register(OWNER)

  await registrar.unregister(OWNER)
  await emitToken('token-2')

  expect(documentsByPath.size).toBe(0)
})

test('signing out during registration leaves no document', async () => {
  await Promise.all([registrar.register(OWNER), registrar.unregister(OWNER)])

  expect(documentsByPath.size).toBe(0)
})

test('unregister invalidates the token and clears shown notifications even when the delete fails', async () => {
  database.deleteDocument.mockRejectedValueOnce(new Error('offline'))

  await expect(registrar.unregister(OWNER)).rejects.toThrow('offline')

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1)
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1)
})

test('unregister resolves after five seconds when neither the server nor the push gateway answers', async () => {
  database.deleteDocument.mockReturnValueOnce(new Promise(() => {}))
  Notifications.unregisterForNotificationsAsync.mockReturnValueOnce(new Promise(() => {}))
  const onResolve = jest.fn()

  registrar.unregister(OWNER).then(onResolve)
  await jest.advanceTimersByTimeAsync(5000)

  expect(onResolve).toHaveBeenCalledTimes(1)
})
