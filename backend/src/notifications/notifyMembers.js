// Writes Notification documents.
import { FieldValue } from 'firebase-admin/firestore'
import { createIfAbsent, getCollection } from '../services/documents.js'
import { hashParts } from './hashParts.js'

export function getNotificationReference(userId, causeId, { type, attentionReason }) {
  return getCollection('notifications').doc(hashParts([userId, causeId, type, attentionReason]))
}

/** Creates at most one notification per member, `causeId` and kind of `content`, however often a trigger runs. */
export async function notifyMembers(members, { causeId, itemId = null, content }) {
  const creations = members.map(({ userId, eventId }) =>
    createIfAbsent(getNotificationReference(userId, causeId, content), {
      userId,
      eventId,
      itemId,
      attentionReason: null,
      ...content,
      read: false,
      createdAt: FieldValue.serverTimestamp(),
    }),
  )
  await Promise.all(creations)
}
