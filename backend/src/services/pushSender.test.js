// Routing of pushes by platform.
import { createPushSender } from './pushSender.js'

const createSender = (gateway) => ({ sendPush: async (registration, message) => ({ gateway, registration, message }) })

test.each([
  ['android', 'FCM'],
  ['ios', 'APNs'],
])('sends a push for %s through %s', async (platform, gateway) => {
  const pushSender = createPushSender({ android: createSender('FCM'), ios: createSender('APNs') })
  const registration = { platform, deviceToken: 'token' }
  const message = { title: 'Title' }

  expect(await pushSender.sendPush(registration, message)).toEqual({ gateway, registration, message })
})
