// Tests which screen each type of notification opens.
import { getNotificationRoute } from './notificationRoute.js'

const eventId = 'summit'
const itemId = 'truss'

test.each([
  [{ type: 'assigned_event', eventId, itemId: null }, 'Board', { eventId }],
  [{ type: 'assigned_item', eventId, itemId }, 'ItemDetail', { eventId, itemId }],
  [{ type: 'attention', eventId, itemId }, 'ItemDetail', { eventId, itemId }],
  [{ type: 'mention', eventId, itemId }, 'ItemDetail', { eventId, itemId, tab: 'comments' }],
  [{ type: 'unsent_changes' }, 'UnsentChanges', undefined],
  [{ type: 'unknown_type' }, 'NotificationList', undefined],
])('maps %j to %s', (notification, expectedName, expectedParams) => {
  expect(getNotificationRoute(notification)).toEqual({ name: expectedName, params: expectedParams })
})
