// The direct writes of the user's own documents. Each assigns values, so repeating one is harmless.
import { QUERIES } from '../queries.js'

const NOTIFICATIONS_PER_BATCH = 200

async function markNotificationRead({ database, payload }) {
  try {
    await database.updateDocument(`notifications/${payload.notificationId}`, { read: true })
  } catch (error) {
    // The rules deny an update of a deleted notification, which has no flag left to set.
    if (error.reason !== 'no_access' && error.reason !== 'not_found') throw error
  }
}

/** A notification newer than `latestCreatedAt` arrived after the user's tap and stays unread. */
async function markAllNotificationsRead({ database, userId, payload, signal }) {
  const unreadQuery = QUERIES.unreadNotifications({ userId })
  // Stored times have microseconds, which `latestCreatedAt` has lost.
  const where = [...unreadQuery.where, ['createdAt', '<', new Date(payload.latestCreatedAt + 1)]]

  let hasMore = true
  while (hasMore) {
    const { records } = await database.getPage({ ...unreadQuery, where, limit: NOTIFICATIONS_PER_BATCH })
    if (records.length === 0 || signal.aborted) return

    await database.updateDocuments(records.map(({ id }) => ({ path: `notifications/${id}`, data: { read: true } })))
    hasMore = records.length === NOTIFICATIONS_PER_BATCH
  }
}

const OWNER_WRITES = {
  markNotificationRead,
  markAllNotificationsRead,
  setNotificationPreference: ({ database, userId, payload }) =>
    database.updateDocument(`users/${userId}`, { [`notificationPreferences.${payload.key}`]: payload.isEnabled }),
  clearMustChangePassword: ({ database, userId }) =>
    database.updateDocument(`users/${userId}`, { mustChangePassword: false }),
}

export async function sendOwnerWrite(database, { kind, userId, payload }, signal) {
  await OWNER_WRITES[kind]({ database, userId, payload, signal })
}
