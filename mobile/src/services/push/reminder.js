// The app's single local notification. The system delivers it even when the app is suspended or closed.
import * as Notifications from 'expo-notifications'
import { CHANNEL_ID, ensureChannel, getPermission } from './notificationPermission.js'

const REMINDER_ID = 'reminder'

/** Replaces any scheduled reminder. Does nothing without the permission. */
export async function scheduleReminder({ title, body, delaySeconds, data }) {
  if ((await getPermission()) !== 'granted') return
  await ensureChannel()
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
      channelId: CHANNEL_ID,
    },
  })
}

/** Also removes a reminder that has been delivered. */
export async function cancelReminder() {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID)
  await Notifications.dismissNotificationAsync(REMINDER_ID)
}
