// Notifies the members that a comment newly mentions.
import { canReadItem } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import { describeMention } from '../notifications/notificationContent.js'
import { notifyMembers } from '../notifications/notifyMembers.js'
import { getItemReference, getItemSubcollection, readMembers, toItem, toRecord } from '../services/documents.js'

function getMentionIds(snapshot) {
  return snapshot.get('deletedAt') ? [] : (snapshot.get('mentionIds') ?? [])
}

/** Uses the current comment and item, so a late trigger discloses neither deleted text nor an inaccessible item. */
export async function handleCommentWritten({ data: { before, after }, params: { itemId, commentId } }) {
  const excludedIds = [after.get('authorId'), ...getMentionIds(before)]
  const addedIds = getMentionIds(after).filter((userId) => !excludedIds.includes(userId))
  if (addedIds.length === 0) return

  const commentReference = getItemSubcollection(itemId, 'comments').doc(commentId)
  const [itemSnapshot, commentSnapshot] = await getFirestore().getAll(getItemReference(itemId), commentReference)
  const item = toItem(itemSnapshot)
  const recipientIds = addedIds.filter((userId) => getMentionIds(commentSnapshot).includes(userId))
  if (!item || recipientIds.length === 0) return

  const members = await readMembers(getFirestore(), item.eventId, recipientIds)
  const recipients = members.filter((member) => canReadItem(member, item))
  const content = describeMention({ item, comment: toRecord(commentSnapshot) })
  await notifyMembers(recipients, { causeId: commentReference.path, itemId, content })
}
