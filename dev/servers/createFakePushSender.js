// A push sender that delivers to the push relay.
import { LOOPBACK_HOST, PORTS } from '../config.js'
import { sendJson } from './sendJson.js'

export function getPushRelayUrl(deviceToken) {
  return `http://${LOOPBACK_HOST}:${PORTS.pushRelay}/devices/${encodeURIComponent(deviceToken)}/pushes`
}

export function createFakePushSender() {
  return {
    async sendPush({ deviceToken }, { title, body, data }) {
      await sendJson('POST', getPushRelayUrl(deviceToken), { title, body, data })
      return { isTokenUnregistered: false }
    },
  }
}
