// What a user can do on the open item, given what the screen shows.
import { randomUUID } from 'node:crypto'
import { canApplyAction, canChangeStatus, hasCompletion, isCurrentCompletionPhoto, ITEM_STATUSES } from '@rigday/domain'
import { selectChecklist, selectComments, selectFiles } from '../../mobile/src/store/optimisticSelectors.js'
import { selectCurrentMember } from '../../mobile/src/store/storedSelectors.js'
import { createQuickItem } from '../support/writePath/actionInputs.js'
import { chooseOption } from './chooseOption.js'

/** A photo's name equals its content, so the oracle can check the uploaded bytes. */
function stagePhoto({ device, getSession }, text) {
  const name = `${text}.jpg`
  return getSession().attachments.stagePhoto({ uri: device.fileStorage.createSourceFile(name), name })
}

const isIncomplete = (item) => item.status !== 'done' && !item.pendingCompletion

/** `getPayload(screen)` returns a falsy value when the screen does not offer the action. `text` is unique. */
export const USER_ACTIONS = {
  changeStatus: {
    weight: 12,
    getPayload: ({ item, choice }) =>
      isIncomplete(item) && {
        status: chooseOption(
          ITEM_STATUSES.filter((status) => canChangeStatus(item.status, status)),
          choice,
        ),
      },
  },
  completeItem: {
    weight: 5,
    getPayload: async ({ phone, item, text }) =>
      isIncomplete(item) && { note: text, file: await stagePhoto(phone, text) },
  },
  reopenItem: { weight: 14, getPayload: ({ item }) => item.status === 'done' && {} },
  assignItem: {
    weight: 3,
    getPayload: ({ userIds, choice }) => ({ assigneeIds: userIds.slice(choice % (userIds.length + 1)) }),
  },
  setNeedsAttention: { weight: 3, getPayload: ({ item }) => ({ needsAttention: !item.needsAttention }) },
  createQuickItem: { weight: 3, getPayload: ({ text }) => createQuickItem(text, { title: text }).payload },
  deleteQuickItem: { weight: 6, getPayload: ({ item }) => !hasCompletion(item) && {} },
  setChecklistEntryDone: { weight: 20, getPayload: ({ entry }) => entry && { entryId: entry.id, done: !entry.done } },
  addChecklistEntry: { weight: 4, getPayload: ({ text, choice }) => ({ entryId: text, text, sortOrder: choice }) },
  renameChecklistEntry: { weight: 4, getPayload: ({ entry, text }) => entry && { entryId: entry.id, text } },
  deleteChecklistEntry: { weight: 2, getPayload: ({ entry }) => entry && { entryId: entry.id } },
  addComment: { weight: 8, getPayload: ({ text }) => ({ commentId: text, body: text, mentionIds: [] }) },
  editComment: {
    weight: 6,
    getPayload: ({ comment, text }) => comment && { commentId: comment.id, body: text, mentionIds: [] },
  },
  deleteComment: { weight: 2, getPayload: ({ comment }) => comment && { commentId: comment.id } },
  addFile: { weight: 4, getPayload: async ({ phone, text }) => ({ file: await stagePhoto(phone, text) }) },
  deleteFile: {
    weight: 3,
    getPayload: ({ item, file }) => file && !isCurrentCompletionPhoto(item, file) && { fileId: file.id },
  },
}

function readScreen(phone, choice) {
  const item = phone.getItem()
  const userId = phone.user.id
  const comments = phone
    .select(selectComments, item.id)
    .filter((comment) => comment.authorId === userId && !comment.deletedAt)
  const files = phone.select(selectFiles, item.id).filter((file) => file.uploaderId === userId)
  return {
    item,
    entry: chooseOption(phone.select(selectChecklist, item.id), choice),
    comment: chooseOption(comments, choice),
    file: chooseOption(files, choice),
  }
}

/** Returns the input of the first of `kinds` that the open item's screen offers, or else of a comment. */
export async function createActionInput(phone, { kinds, choice }, userIds) {
  const screen = { ...readScreen(phone, choice), phone, choice, userIds, text: randomUUID() }
  const { id: itemId, eventId, version: baseVersion } = screen.item
  const member = phone.select(selectCurrentMember, eventId)
  const ownedRecords = { editComment: screen.comment, deleteComment: screen.comment, deleteFile: screen.file }

  for (const kind of kinds) {
    const isPermitted = canApplyAction(kind, member, ownedRecords[kind] ?? screen.item)
    const payload = isPermitted && (await USER_ACTIONS[kind].getPayload(screen))
    if (payload) return { kind, itemId: kind === 'createQuickItem' ? screen.text : itemId, payload, baseVersion }
  }
  return { kind: 'addComment', itemId, payload: USER_ACTIONS.addComment.getPayload(screen) }
}
