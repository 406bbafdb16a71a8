// Keeps mention notifications in step with their comment.
import { canReadItem } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import { describeMention } from '../notifications/notificationContent.js'
import { getNotificationReference, notifyMembers } from '../notifications/notifyMembers.js'
import {
  getItemReference,
  getItemSubcollection,
  readMembers,
  toItem,
  toRecord,
  updateIfPresent,
} from '../services/documents.js'

function getMentionIds(snapshot) {
  return snapshot.get('deletedAt') ? [] : (snapshot.get('mentionIds') ?? [])
}

/**
 * Notifies newly mentioned members, updates the text that the others have, and deletes the notifications of those who
 * are no longer mentioned. It uses the current comment and item, so a late trigger discloses neither deleted text nor
 * an inaccessible item.
 */
export async function handleCommentWritten({ data: { before, after }, params: { itemId, commentId } }) {
  const previousIds = getMentionIds(before)
  if (previousIds.length + getMentionIds(after).length === 0) return

  const commentReference = getItemSubcollection(itemId, 'comments').doc(commentId)
  const causeId = commentReference.path
  const getMentionReference = (userId) => getNotificationReference(userId, causeId, { type: 'mention' })
  const [itemSnapshot, commentSnapshot] = await getFirestore().getAll(getItemReference(itemId), commentReference)
  const currentIds = getMentionIds(commentSnapshot).filter((userId) => userId !== commentSnapshot.get('authorId'))

  const removedIds = previousIds.filter((userId) => !currentIds.includes(userId))
  await Promise.all(removedIds.map((userId) => getMentionReference(userId).delete()))

  const item = toItem(itemSnapshot)
  if (!item || currentIds.length === 0) return

  const members = await readMembers(getFirestore(), item.eventId, currentIds)
  const recipients = members.filter((member) => canReadItem(member, item))
  const newRecipients = recipients.filter(({ userId }) => !previousIds.includes(userId))
  const previousRecipients = recipients.filter(({ userId }) => previousIds.includes(userId))
  const content = describeMention({ item, comment: toRecord(commentSnapshot) })
  await Promise.all([
    notifyMembers(newRecipients, { causeId, itemId, content }),
    ...previousRecipients.map(({ userId }) => updateIfPresent(getMentionReference(userId), { text: content.text })),
  ])
}
