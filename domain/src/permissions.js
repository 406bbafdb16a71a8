// Who may read an item and apply each kind of action. `member` is `{ userId, role }`.
const allowEveryRole = () => true
const isProducer = (member) => member.role === 'producer'
const isProducerOrLead = (member) => isProducer(member) || member.role === 'crew_lead'
const isCommentAuthor = (member, comment) => comment.authorId === member.userId
const isFileUploader = (member, file) => file.uploaderId === member.userId
const isQuickItemCreator = (member, item) =>
  isProducer(member) && item.source === 'onsite' && item.createdBy === member.userId

const PERMISSION_CHECKS = {
  changeStatus: allowEveryRole,
  completeItem: allowEveryRole,
  reopenItem: isProducer,
  assignItem: isProducer,
  setNeedsAttention: isProducer,
  createQuickItem: isProducer,
  deleteQuickItem: isQuickItemCreator,
  setChecklistEntryDone: allowEveryRole,
  addChecklistEntry: isProducerOrLead,
  renameChecklistEntry: isProducerOrLead,
  deleteChecklistEntry: isProducerOrLead,
  addComment: allowEveryRole,
  editComment: isCommentAuthor,
  deleteComment: isCommentAuthor,
  addFile: allowEveryRole,
  deleteFile: isFileUploader,
}

export function canReadAllItems(member) {
  return isProducerOrLead(member) || member.role === 'team'
}

export function canReadItem(member, item) {
  return canReadAllItems(member) || item.assigneeIds.includes(member.userId)
}

/**
 * Returns whether `member` may apply an action of `kind` to an item that they can read. `ownedRecord` is the item for
 * `deleteQuickItem`, the comment for `editComment` and `deleteComment`, and the file for `deleteFile`.
 */
export function canApplyAction(kind, member, ownedRecord) {
  return PERMISSION_CHECKS[kind](member, ownedRecord)
}

/** Returns whether `item` was ever completed, which prevents `deleteQuickItem`. */
export function hasCompletion(item) {
  return item.status === 'done' || item.hasBeenCompleted === true
}

/** Returns whether `file` is the photo of the current completion of `item`, which prevents `deleteFile`. */
export function isCurrentCompletionPhoto(item, file) {
  return item.status === 'done' && item.completionPhotoFileId === file.id
}
