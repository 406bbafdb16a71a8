// The notification permission as 'granted', 'denied' or 'undetermined', and the Android channel that it depends on.
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

/** The backend's FCM messages name the same channel. */
export const CHANNEL_ID = 'default'

/** Android 13 shows the permission prompt only once a channel exists. */
export async function ensureChannel() {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Assignments, mentions and alerts',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android 13 reports `denied` before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

export async function requestPermission() {
  await ensureChannel()
  const { status } = await Notifications.requestPermissionsAsync()
  return status === 'granted' ? 'granted' : 'denied'
}
