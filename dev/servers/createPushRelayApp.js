// Stands in for FCM and APNs: holds pushes per device token until the fake PushService polls for them.
import { EventEmitter } from 'node:events'
import cors from 'cors'
import express, { json } from 'express'

const LONG_POLL_TIMEOUT_MS = 20_000

export function createPushRelayApp() {
  const pushesByDeviceToken = new Map()
  const pushEvents = new EventEmitter()
  const app = express().use(cors(), json()).disable('etag')

  app
    .route('/devices/:deviceToken/pushes')
    .post((request, response) => {
      const { deviceToken } = request.params
      pushesByDeviceToken.set(deviceToken, [...(pushesByDeviceToken.get(deviceToken) ?? []), request.body])
      pushEvents.emit(`push:${deviceToken}`)
      response.sendStatus(204)
    })
    .get((request, response) => {
      const { deviceToken } = request.params
      const timer = setTimeout(drainPushes, pushesByDeviceToken.has(deviceToken) ? 0 : LONG_POLL_TIMEOUT_MS)
      pushEvents.on(`push:${deviceToken}`, drainPushes)
      response.on('close', stopWaiting)

      function stopWaiting() {
        clearTimeout(timer)
        pushEvents.off(`push:${deviceToken}`, drainPushes)
      }

      function drainPushes() {
        stopWaiting()
        response.set('Cache-Control', 'no-store').json(pushesByDeviceToken.get(deviceToken) ?? [])
        pushesByDeviceToken.delete(deviceToken)
      }
    })

  return app
}
