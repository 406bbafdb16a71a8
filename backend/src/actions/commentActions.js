// Handlers of the actions on comments.
import { canReadItem } from '@rigday/domain'
import { getItemSubcollection, readMembers } from '../services/documents.js'

/** Drops a mention of anyone who cannot read the item, so that an outdated mention never loses the comment. */
async function filterMentionIds({ transaction, action, item }) {
  const members = await readMembers(transaction, action.eventId, action.payload.mentionIds)
  return members.filter((member) => canReadItem(member, item)).map((member) => member.userId)
}

export async function addComment(context) {
  const { transaction, action, member, occurredAt, updatedAt } = context
  const { commentId, body } = action.payload
  const mentionIds = await filterMentionIds(context)
  transaction.create(getItemSubcollection(action.itemId, 'comments').doc(commentId), {
    itemId: action.itemId,
    authorId: member.userId,
    authorName: member.displayName,
    body,
    mentionIds,
    editedAt: null,
    deletedAt: null,
    createdAt: occurredAt,
    updatedAt,
  })
  return { type: 'commented', data: { commentId } }
}

export async function editComment(context) {
  const { transaction, action, recordReference, occurredAt, updatedAt } = context
  const mentionIds = await filterMentionIds(context)
  transaction.update(recordReference, { body: action.payload.body, mentionIds, editedAt: occurredAt, updatedAt })
  return null
}

export function deleteComment({ transaction, recordReference, occurredAt, updatedAt }) {
  transaction.update(recordReference, { body: '', mentionIds: [], deletedAt: occurredAt, updatedAt })
  return null
}
