// Keeps the signed-in user's DeviceRegistration equal to the phone's native FCM or APNs token.
import { isRunningInExpoGo } from 'expo'
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application'
import { isDevice } from 'expo-device'
import * as Notifications from 'expo-notifications'
import pTimeout from 'p-timeout'
import { Platform } from 'react-native'
import { deleteDeviceRegistration, saveDeviceRegistration } from './deviceRegistrations.js'
import { ensureChannel, getPermission } from './notificationPermission.js'

/** Offline, the native token calls can stay pending. With `message: false`, a timeout resolves to undefined. */
const TOKEN_TIMEOUT = { milliseconds: 5000, message: false }

/** App Store builds and simulator builds both lack the provisioning profile that states the environment. */
async function getApnsEnvironment() {
  if (Platform.OS !== 'ios') return null
  return (await getIosPushNotificationServiceEnvironmentAsync()) ?? (isDevice ? 'production' : 'development')
}

function invalidateToken() {
  return pTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_TIMEOUT)
}

export function createTokenRegistrar({ database, reportError }) {
  let currentOwner = null
  let tokenSubscription = null
  let latestWrite = null

  /** Writes a token once, although fetching it also emits it to the rotation listener. */
  async function saveToken({ data: deviceToken }) {
    const apnsEnvironment = await getApnsEnvironment()
    if (!currentOwner) return

    if (latestWrite?.deviceToken !== deviceToken) {
      const device = { deviceToken, platform: Platform.OS, apnsEnvironment }
      latestWrite = { deviceToken, promise: saveDeviceRegistration(database, currentOwner, device) }
    }
    await latestWrite.promise
  }

  return {
    invalidateToken,

    /** `owner` is `{ userId, installationId }`. Does nothing without the permission, or in Expo Go. */
    async register(owner) {
      currentOwner = owner
      latestWrite = null
      if (isRunningInExpoGo() || (await getPermission()) !== 'granted') return

      await ensureChannel()
      // The listener also receives a token that arrives after the timeout.
      tokenSubscription ??= Notifications.addPushTokenListener((token) => saveToken(token).catch(reportError))
      const token = await pTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT)
      if (token) await saveToken(token)
    },

    /** Invalidates the native token too, so pushes stop even when the document cannot be deleted. */
    async unregister(owner) {
      currentOwner = null
      tokenSubscription?.remove()
      tokenSubscription = null
      await Promise.all([
        deleteDeviceRegistration(database, owner),
        invalidateToken(),
        Notifications.dismissAllNotificationsAsync(),
      ])
    },
  }
}
