// Converts a notification to the message that a push sender delivers.
import { hashParts } from './hashParts.js'

// FCM and APNs accept 4,096 bytes. JSON escaping at most doubles the text, and the rest needs under 1,000 bytes.
const MAX_TITLE_BYTES = 400
const MAX_BODY_BYTES = 1000

/** Returns `text` on one line, cut at a character boundary after at most `maxBytes` of UTF-8. */
function toExcerpt(text, maxBytes) {
  const line = text.toWellFormed().replace(/[\s\p{Cc}]+/gu, ' ')
  const { read: length } = new TextEncoder().encodeInto(line, new Uint8Array(maxBytes))
  return length < line.length ? `${line.slice(0, length)}…` : line
}

/**
 * A push replaces an earlier one with the same key. A redelivery therefore shows once, and so does a burst of
 * assignments in one event or of alerts about one item. Each mention stays visible.
 */
function getCollapseKey({ id, type, eventId, itemId }) {
  const scopeByType = { assigned_item: eventId, attention: itemId }
  return hashParts([type, scopeByType[type] ?? id])
}

export function createPushMessage(notification) {
  const { id, userId, type, eventId, itemId } = notification
  return {
    title: toExcerpt(notification.title, MAX_TITLE_BYTES),
    body: toExcerpt(notification.text, MAX_BODY_BYTES),
    data: { notificationId: id, userId, type, eventId, ...(itemId && { itemId }) },
    collapseKey: getCollapseKey(notification),
  }
}
