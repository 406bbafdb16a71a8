// The steps of an item's sample history.
import { randomUUID } from 'node:crypto'
import { uploadFile } from '@rigday/admin/src/records/files.js'
import {
  describeBlockedItem,
  describeFlaggedItem,
  describeMention,
} from '@rigday/backend/src/notifications/notificationContent.js'
import { PEOPLE } from './data/people.js'
import { ATTACHMENT_RENDERERS } from './media/attachments.js'
import { renderPhoto } from './media/renderPhoto.js'

function changeStatus(item, status, blockedReason) {
  return {
    type: 'status_changed',
    data: { from: item.status, to: status, blockedReason },
    itemFields: { status, blockedReason },
  }
}

async function addFile({ item, files }, { actor, createdAt, objectStore }, { kind, ...content }) {
  const file = await uploadFile(objectStore, item, { uploader: actor, ...content })
  files.push({ ...file, kind, createdAt })
  return { fileId: file.id, thumbnailKey: file.thumbnailKey }
}

/**
 * Each step takes the item's `records`, a `context` and its argument, and updates the checklist, comments or files in
 * `records`. It returns the `type` and `data` of its Activity entry, the `itemFields` of a versioned change, and the
 * `notification` that the backend's triggers would create.
 */
export const HISTORY_STEPS = {
  start: ({ item }) => changeStatus(item, 'in_progress', null),

  block({ item }, { event, producerIds, actor }, blockedReason) {
    const content = describeBlockedItem({ event, item: { ...item, blockedReason }, actorName: actor.displayName })
    return { ...changeStatus(item, 'blocked', blockedReason), notification: { userIds: producerIds, content } }
  },

  flag({ item }, { event }) {
    const itemFields = { needsAttention: true }
    const notification = { userIds: item.assigneeIds, content: describeFlaggedItem({ event, item }) }
    return { type: 'attention_changed', data: itemFields, itemFields, notification }
  },

  assign({ item: { assigneeIds } }) {
    const addedNames = assigneeIds.map((userId) => PEOPLE[userId].displayName)
    return { type: 'assigned', data: { addedNames, removedNames: [] }, itemFields: { assigneeIds } }
  },

  tick({ checklist }, { actor }) {
    const entry = checklist.find(({ done }) => !done)
    Object.assign(entry, { done: true, doneBy: actor.id, doneByName: actor.displayName })
    return { type: 'checklist', data: { change: 'ticked', text: entry.text } }
  },

  comment({ item, comments }, { actor, createdAt }, body) {
    const id = randomUUID()
    const mentionIds = Object.keys(PEOPLE).filter((userId) => body.includes(`@${PEOPLE[userId].displayName}`))
    const author = { authorId: actor.id, authorName: actor.displayName }
    comments.push({ id, itemId: item.id, ...author, body, mentionIds, editedAt: null, deletedAt: null, createdAt })
    const notification = { userIds: mentionIds, content: describeMention({ item, comment: comments.at(-1) }) }
    return { type: 'commented', data: { commentId: id }, notification }
  },

  editComment({ comments }, { createdAt }) {
    comments.at(-1).editedAt = createdAt
    return {}
  },

  async attach(records, context, name) {
    const content = await ATTACHMENT_RENDERERS[name]()
    const file = await addFile(records, context, { kind: 'attachment', name, ...content })
    return { type: 'file_added', data: { name, ...file } }
  },

  async complete(records, context, { photo, note = null }) {
    const content = await renderPhoto(...photo)
    const file = await addFile(records, context, { kind: 'completion', name: 'Completion photo.png', ...content })
    const itemFields = {
      status: 'done',
      hasBeenCompleted: true,
      completedAt: context.createdAt,
      completedBy: context.actor.id,
      completionNote: note,
      completionPhotoFileId: file.fileId,
      completionThumbnailKey: file.thumbnailKey,
    }
    return { type: 'completed', data: { note, ...file }, itemFields }
  },
}
