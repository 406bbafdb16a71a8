// Writes sample notifications. The seed runs without triggers, so that they can be dated in the past.
import { createDocument } from '@rigday/admin/src/records/documents.js'

/** Adds a notification with `content` and `fields` for each of `userIds`. */
export function seedNotifications(batch, { userIds, content, ...fields }) {
  for (const userId of userIds) {
    createDocument(batch, 'notifications', { userId, itemId: null, attentionReason: null, ...content, ...fields })
  }
}
