// Every read of the database, as data. services/firebase/database.js runs them.

const matchEvent = (eventId) => ['eventId', '==', eventId]
const matchUser = (userId) => ['userId', '==', userId]
const NEWEST_FIRST = ['createdAt', 'desc']

/**
 * Each function takes `{ userId, eventId, itemId, sinceMs }` and returns `{ documentPath }` or
 * `{ collectionPath, where?: [[field, operator, value]], orderBy?: [field, direction] }`. The caller may add `limit`.
 */
export const QUERIES = {
  profile: ({ userId }) => ({ documentPath: `users/${userId}` }),
  memberships: ({ userId }) => ({ collectionPath: 'memberships', where: [matchUser(userId)] }),
  notifications: ({ userId }) => ({
    collectionPath: 'notifications',
    where: [matchUser(userId)],
    orderBy: NEWEST_FIRST,
  }),
  unreadNotifications: ({ userId }) => ({
    collectionPath: 'notifications',
    where: [matchUser(userId), ['read', '==', false]],
    orderBy: NEWEST_FIRST,
  }),

  event: ({ eventId }) => ({ documentPath: `events/${eventId}` }),
  locations: ({ eventId }) => ({ collectionPath: 'locations', where: [matchEvent(eventId)] }),
  members: ({ eventId }) => ({ collectionPath: 'memberships', where: [matchEvent(eventId)] }),
  // The default order is by id, which no edit changes, so paging cannot skip an item.
  allItems: ({ eventId }) => ({ collectionPath: 'items', where: [matchEvent(eventId)] }),
  doneItems: ({ eventId }) => ({ collectionPath: 'items', where: [matchEvent(eventId), ['status', '==', 'done']] }),
  assignedItems: ({ eventId, userId }) => ({
    collectionPath: 'items',
    where: [matchEvent(eventId), ['assigneeIds', 'array-contains', userId]],
  }),
  changedItems: ({ eventId, sinceMs }) => ({
    collectionPath: 'items',
    where: [matchEvent(eventId), ['updatedAt', '>', new Date(sinceMs)]],
    orderBy: ['updatedAt', 'asc'],
  }),
  tombstones: ({ eventId, sinceMs }) => ({
    collectionPath: 'itemTombstones',
    where: [matchEvent(eventId), ['deletedAt', '>', new Date(sinceMs)]],
    orderBy: ['deletedAt', 'asc'],
  }),

  vendorServices: ({ itemId }) => ({ collectionPath: `items/${itemId}/services` }),
  checklist: ({ itemId }) => ({ collectionPath: `items/${itemId}/checklist` }),
  files: ({ itemId }) => ({ collectionPath: `items/${itemId}/files` }),
  comments: ({ itemId }) => ({ collectionPath: `items/${itemId}/comments`, orderBy: NEWEST_FIRST }),
  activity: ({ itemId }) => ({ collectionPath: `items/${itemId}/activity`, orderBy: NEWEST_FIRST }),
}
