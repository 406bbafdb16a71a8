// Enumerated values of the data model.
export const ITEM_STATUSES = ['todo', 'in_progress', 'blocked', 'done']
export const EVENT_STATUSES = ['planning', 'live', 'closed']

/** Maps a notification type to its key in `notificationPreferences`. An absent key means enabled. */
export const PREFERENCE_KEY_BY_NOTIFICATION_TYPE = {
  assigned_event: 'assignments',
  assigned_item: 'assignments',
  mention: 'mentions',
  attention: 'attention',
}
