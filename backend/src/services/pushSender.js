// Routes each push to the gateway of its device's platform.

/**
 * Every sender has `sendPush(registration, { title, body, data, collapseKey })`. It resolves to
 * `{ isTokenUnregistered }`, and rejects on any other failure.
 */
export function createPushSender(sendersByPlatform) {
  return {
    sendPush: (registration, message) => sendersByPlatform[registration.platform].sendPush(registration, message),
  }
}
