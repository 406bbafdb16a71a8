// PushService on expo-notifications: permission, token registration, taps and the local reminder.
import * as Notifications from 'expo-notifications'
import pLimit from 'p-limit'
import { createTokenRegistrar } from './createTokenRegistrar.js'
import { getPermission, requestPermission } from './notificationPermission.js'
import { cancelReminder, scheduleReminder } from './reminder.js'

/** Without a sound, Android shows no banner. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}

function getData(notification) {
  return notification.request.content.data ?? {}
}

export function createPushService({ database, reportError }) {
  const runInOrder = pLimit(1)
  let lastOpenedKey = null

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })

  return {
    getPermission,
    requestPermission,
    ...createTokenRegistrar({ database, reportError }),
    scheduleReminder: (reminder) => runInOrder(scheduleReminder, reminder),
    cancelReminder: () => runInOrder(cancelReminder),

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(getData(notification)),
      )
      return () => subscription.remove()
    },

    /** Also delivers, once, the latest tap from before the subscription, such as the one that launched the app. */
    onOpen(listener) {
      function deliverResponse({ notification }) {
        Notifications.clearLastNotificationResponse()
        // A launch tap can arrive both ways. The date is part of the key because the reminder reuses its identifier.
        const key = `${notification.request.identifier}:${notification.date}`
        if (key === lastOpenedKey) return
        lastOpenedKey = key
        listener(getData(notification))
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse)
      const earlierResponse = Notifications.getLastNotificationResponse()
      if (earlierResponse) deliverResponse(earlierResponse)
      return () => subscription.remove()
    },
  }
}
