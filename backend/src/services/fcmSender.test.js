// The FCM sender against a stand-in for the Admin SDK's Messaging service.
import { jest } from '@jest/globals'
import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging'
import { createFcmSender } from './fcmSender.js'

const DATA = { notificationId: 'n1', userId: 'maya', type: 'attention', eventId: 'show', itemId: 'truss' }

function sendPushWith(send) {
  const message = { title: 'Needs your attention', body: 'Fly the truss', data: DATA, collapseKey: 'collapse-key' }
  return createFcmSender({ send }).sendPush({ deviceToken: 'token' }, message)
}

const failWith = (errorInfo) => () => Promise.reject(new FirebaseMessagingError(errorInfo))

test("sends a high-priority notification on the app's channel, with flat data", async () => {
  const send = jest.fn()

  expect(await sendPushWith(send)).toEqual({ isTokenUnregistered: false })
  expect(send).toHaveBeenCalledWith({
    token: 'token',
    notification: { title: 'Needs your attention', body: 'Fly the truss' },
    data: DATA,
    android: { priority: 'high', notification: { channelId: 'default', tag: 'collapse-key' } },
  })
})

test('reports an unregistered token', async () => {
  const result = await sendPushWith(failWith(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED))

  expect(result).toEqual({ isTokenUnregistered: true })
})

test('rejects on invalid-argument, so that the token is kept', async () => {
  await expect(sendPushWith(failWith(MessagingClientErrorCode.INVALID_ARGUMENT))).rejects.toThrow(
    FirebaseMessagingError,
  )
})
