// Sends pushes to iOS devices through the Apple Push Notification service.
import { Notification, Provider } from '@parse/node-apn'
import { readRequiredVariable } from './environment.js'

const UNREGISTERED_STATUS = 410

/** Returns the `createApnsSender` configuration in `env`. */
export function readApnsConfig(env) {
  const key = readRequiredVariable(env, 'APNS_PRIVATE_KEY')
  // The library treats any other text as a file name, and would print the secret in its error.
  if (!key.includes('-----BEGIN PRIVATE KEY-----'))
    throw new Error('APNS_PRIVATE_KEY must be the content of a .p8 file')
  return {
    bundleId: readRequiredVariable(env, 'APNS_BUNDLE_ID'),
    token: { key, keyId: readRequiredVariable(env, 'APNS_KEY_ID'), teamId: readRequiredVariable(env, 'APNS_TEAM_ID') },
  }
}

/** `gatewayOptions` holds the library's connection options for each value of a registration's `apnsEnvironment`. */
export function createApnsSender({
  bundleId,
  token,
  gatewayOptions = { development: { production: false }, production: { production: true } },
}) {
  const providers = {
    development: new Provider({ token, ...gatewayOptions.development }),
    production: new Provider({ token, ...gatewayOptions.production }),
  }

  return {
    async sendPush({ deviceToken, apnsEnvironment }, { title, body, data, collapseKey }) {
      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: collapseKey,
        threadId: data.eventId,
        alert: { title, body },
        sound: 'default',
        // expo-notifications takes `content.data` only from a top-level `body` object.
        payload: { body: data },
      })
      const { failed } = await providers[apnsEnvironment ?? 'production'].send(notification, deviceToken)
      if (failed.length === 0) return { isTokenUnregistered: false }

      const [{ status, response, error }] = failed
      // BadDeviceToken also reports a wrong environment, so it does not show that the token is unusable.
      if (status === UNREGISTERED_STATUS) return { isTokenUnregistered: true }
      throw error ?? new Error(`APNs returned HTTP ${status}: ${response?.reason}`)
    },

    async close() {
      await Promise.all(Object.values(providers).map((provider) => provider.shutdown()))
    },
  }
}
