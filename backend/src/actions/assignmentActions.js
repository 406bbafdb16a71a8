// Handler of the action that changes an item's assignees.
import { AppError } from '@rigday/domain'
import { getUserReference, readExistingDocuments, readMembers } from '../services/documents.js'
import { updateItem } from './updateItem.js'

/** Returns the membership of each of `userIds`, or throws `unknown_member`. */
export async function requireMembers({ transaction, action }, userIds) {
  const members = await readMembers(transaction, action.eventId, userIds)
  const userId = userIds.find((id) => !members.some((member) => member.userId === id))
  if (userId) throw new AppError('unknown_member', `User ${userId} is not a member of the event`, { userId })
  return members
}

/** Only added assignees must be members: a kept or removed one may have left the event. */
export async function assignItem(context) {
  const { assigneeIds } = context.action.payload
  const addedIds = assigneeIds.filter((id) => !context.item.assigneeIds.includes(id))
  const removedIds = context.item.assigneeIds.filter((id) => !assigneeIds.includes(id))
  const [addedMembers, removedUsers] = await Promise.all([
    requireMembers(context, addedIds),
    readExistingDocuments(context.transaction, removedIds.map(getUserReference)),
  ])

  updateItem(context, { assigneeIds })
  return {
    type: 'assigned',
    data: {
      addedNames: addedMembers.map((member) => member.displayName),
      removedNames: removedUsers.map((user) => user.get('displayName')),
    },
  }
}
