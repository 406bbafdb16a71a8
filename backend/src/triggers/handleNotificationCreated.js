// Pushes a new notification to its user's devices.
import { PREFERENCE_KEY_BY_NOTIFICATION_TYPE } from '@rigday/domain'
import * as logger from 'firebase-functions/logger'
import { createPushMessage } from '../notifications/createPushMessage.js'
import { deleteIfUnchanged, getCollection, getUserReference, toRecord } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'

/** A failed trigger is redelivered for 24 hours. A push that late would mislead. */
const MAX_PUSH_DELAY_MS = 60 * 60 * 1000

/** Logs a failed send: the senders retry on their own, and a redelivery would alert the user's other devices again. */
async function pushToDevice(pushSender, registration, message) {
  try {
    const { isTokenUnregistered } = await pushSender.sendPush(registration.data(), message)
    if (isTokenUnregistered) await deleteIfUnchanged(registration)
  } catch (error) {
    logger.error(`Push of notification ${message.data.notificationId} to ${registration.ref.path} failed`, error)
  }
}

export async function handleNotificationCreated({ data: snapshot, time }, { pushSender }) {
  if (Date.now() - Date.parse(time) > MAX_PUSH_DELAY_MS) return

  const notification = toRecord(snapshot)
  const { userId, type } = notification
  const registrations = await matchFields(getCollection('deviceRegistrations'), { userId }).get()
  if (registrations.empty) return

  const user = toRecord(await getUserReference(userId).get())
  if (!user || user.notificationPreferences?.[PREFERENCE_KEY_BY_NOTIFICATION_TYPE[type]] === false) return

  const message = createPushMessage(notification)
  await Promise.all(registrations.docs.map((registration) => pushToDevice(pushSender, registration, message)))
}
