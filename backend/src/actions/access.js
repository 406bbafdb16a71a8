// Access checks that the callables share.
import { AppError, canReadItem } from '@rigday/domain'

export function createNotFoundError(recordType) {
  return new AppError('not_found', `The ${recordType} does not exist`, { recordType })
}

export function assertMember(member) {
  if (!member) throw new AppError('no_access', 'The caller is not a member of the event')
}

/** An item of another event gets the same refusal as an absent one. */
export function assertItemReadable(member, item) {
  if (item?.eventId !== member.eventId) throw createNotFoundError('item')
  if (!canReadItem(member, item)) throw new AppError('no_access', 'The caller is not an assignee of the item')
}
