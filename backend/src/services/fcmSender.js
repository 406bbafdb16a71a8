// Sends pushes to Android devices through Firebase Cloud Messaging.

/** The notification channel that the app creates. */
const ANDROID_CHANNEL_ID = 'default'

export function createFcmSender(messaging) {
  return {
    async sendPush({ deviceToken }, { title, body, data, collapseKey }) {
      try {
        await messaging.send({
          token: deviceToken,
          notification: { title, body },
          data,
          // Android replaces a displayed notification that has the same tag.
          android: { priority: 'high', notification: { channelId: ANDROID_CHANNEL_ID, tag: collapseKey } },
        })
        return { isTokenUnregistered: false }
      } catch (error) {
        // invalid-argument also covers payload errors, so it does not show that the token is unusable.
        if (error.code !== 'messaging/registration-token-not-registered') throw error
        return { isTokenUnregistered: true }
      }
    },
  }
}
