// Delivery through the push relay.
import { once } from 'node:events'
import express from 'express'
import { LOOPBACK_HOST } from '../config.js'
import { createPushRelayApp } from './createPushRelayApp.js'
import { sendJson } from './sendJson.js'
import { startServer } from './startServer.js'

const app = express()
app.use((request, response, next) => {
  app.emit('request', response)
  next()
}, createPushRelayApp())
const server = await startServer(app, { host: LOOPBACK_HOST, port: 0 })

afterAll(() => server.stop())

const getUrl = (deviceToken) => `http://${LOOPBACK_HOST}:${server.port}/devices/${deviceToken}/pushes`
const sendPush = (deviceToken, title) => sendJson('POST', getUrl(deviceToken), { title })
const pollPushes = async (deviceToken, signal) => (await fetch(getUrl(deviceToken), { signal })).json()

test("a poll drains its device's pushes in order", async () => {
  await sendPush('phone', 'First')
  await sendPush('tablet', 'Other device')
  await sendPush('phone', 'Second')
  expect(await pollPushes('phone')).toEqual([{ title: 'First' }, { title: 'Second' }])

  await sendPush('phone', 'Third')
  expect(await pollPushes('phone')).toEqual([{ title: 'Third' }])
})

test('a waiting poll is answered by the next push', async () => {
  const poll = pollPushes('waiting')
  await once(app, 'request')

  await sendPush('waiting', 'First')

  expect(await poll).toEqual([{ title: 'First' }])
})

test('an abandoned poll does not consume a push', async () => {
  const controller = new AbortController()
  const poll = pollPushes('restarted', controller.signal)
  const [response] = await once(app, 'request')
  controller.abort()
  await Promise.allSettled([poll, once(response, 'close')])

  await sendPush('restarted', 'First')

  expect(await pollPushes('restarted')).toEqual([{ title: 'First' }])
})
