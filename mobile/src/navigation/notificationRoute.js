// Maps a notification to the screen that it is about.

/** Accepts a Notification record, the data of a push, or the data of the unsent-changes reminder. */
export function getNotificationRoute({ type, eventId, itemId }) {
  if (type === 'unsent_changes') return { name: 'UnsentChanges' }
  if (!eventId) return { name: 'NotificationList' }
  if (!itemId) return { name: 'Board', params: { eventId } }
  if (type === 'mention') return { name: 'ItemDetail', params: { eventId, itemId, tab: 'comments' } }
  return { name: 'ItemDetail', params: { eventId, itemId } }
}
