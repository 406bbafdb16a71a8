// Tests the development PushService against a real push relay.
import { waitUntil } from '../../tests/support/waitUntil.js'
import { LOOPBACK_HOST } from '../config.js'
import { createPushRelayApp } from '../servers/createPushRelayApp.js'
import { sendJson } from '../servers/sendJson.js'
import { startServer } from '../servers/startServer.js'
import { createMemoryDevice } from './createMemoryDevice.js'
import { createRelayPush } from './createRelayPush.js'

const OWNER = { userId: 'user-1', installationId: 'phone-1' }
const NOTIFICATION = { title: 'Maya mentioned you', body: 'Check rigging', data: { type: 'mention' } }

let relay
let relayUrl
let device
let documentsByPath
let push
let presentedNotifications

beforeEach(async () => {
  relay = await startServer(createPushRelayApp(), { host: LOOPBACK_HOST, port: 0 })
  relayUrl = `http://${LOOPBACK_HOST}:${relay.port}`
  device = createMemoryDevice()
  documentsByPath = new Map()
  presentedNotifications = []
  const database = {
    setDocument: async (path, data) => documentsByPath.set(path, data),
    deleteDocument: async (path) => documentsByPath.delete(path),
  }
  push = createRelayPush({ ...device, database }, relayUrl)
  push.onPresent((notification) => presentedNotifications.push(notification))
})

afterEach(async () => {
  await push.unregister(OWNER)
  await relay.stop()
})

test('presents a push that is sent to the registered token', async () => {
  await push.requestPermission()
  await push.register(OWNER)
  const { deviceToken } = documentsByPath.get('deviceRegistrations/user-1_phone-1')

  await sendJson('POST', `${relayUrl}/devices/${deviceToken}/pushes`, NOTIFICATION)

  await waitUntil(() => expect(presentedNotifications).toEqual([NOTIFICATION]))
})

test('registers nothing after the user refuses the permission', async () => {
  device.dialogs.setAnswer(false)
  await push.requestPermission()

  await push.register(OWNER)

  expect(documentsByPath.size).toBe(0)
})

test('asks for the permission only once', async () => {
  await push.requestPermission()

  expect(await push.requestPermission()).toBe('granted')
  expect(device.dialogs.requests).toHaveLength(1)
})

test('presents only the latest scheduled reminder', async () => {
  push.scheduleReminder({ ...NOTIFICATION, title: 'Replaced', delaySeconds: 0 })
  push.scheduleReminder({ ...NOTIFICATION, delaySeconds: 0 })

  await waitUntil(() => expect(presentedNotifications).toEqual([NOTIFICATION]))
})
