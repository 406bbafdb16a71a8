// What the screens show: stored server state plus the queue. A record keeps its identity until it or its actions change.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { mergeItems } from './itemOrder.js'
import {
  applyActions,
  filterByCollection,
  getOptimisticItem,
  getOptimisticRecord,
  getOptimisticRecords,
} from './optimisticRecords.js'
import { groupActions, isRefused } from './queuedActions.js'
import { getStableArray } from './queueSelectors.js'
import { selectConfirmedActions, selectQueuedActions } from './queueSlice.js'
import {
  selectStoredItem,
  selectStoredItems,
  selectStoredNotifications,
  selectStoredOpenItems,
  selectStoredProfile,
  selectStoredRecords,
  selectStoredUnreadNotifications,
  selectUserId,
} from './storedSelectors.js'

// Confirmed actions come first: on any one record they precede the unsent ones.
const selectActions = createSelector([selectConfirmedActions, selectQueuedActions], (confirmedActions, queuedActions) =>
  confirmedActions.concat(queuedActions),
)

// Actions on the user's own documents are under the key null.
const selectActionsByItemId = createSelector([selectActions], (actions) =>
  groupActions(actions, (action) => action.itemId),
)

function selectCollectionActions(state, itemId, collection) {
  return getStableArray(...filterByCollection(selectActionsByItemId(state).get(itemId) ?? [], collection))
}

export function selectItem(state, eventId, itemId) {
  const storedItem = selectStoredItem(state, eventId, itemId)
  const actions = selectActionsByItemId(state).get(itemId)
  if (!actions) return storedItem
  return getOptimisticItem(storedItem, selectStoredRecords(state, itemId, 'checklist'), ...actions)
}

const selectChangedItemIds = createSelector(
  [selectActionsByItemId, (state, eventId) => eventId],
  (actionsByItemId, eventId) =>
    [...actionsByItemId.keys()].filter((itemId) => actionsByItemId.get(itemId)[0].eventId === eventId),
)

/** One element for each of `selectChangedItemIds`, which is undefined for a deleted item. */
function selectChangedItems(state, eventId) {
  return getStableArray(...selectChangedItemIds(state, eventId).map((itemId) => selectItem(state, eventId, itemId)))
}

export const selectItems = createSelector(
  [selectStoredItems, selectChangedItemIds, selectChangedItems],
  (storedItems, changedItemIds, changedItems) => {
    if (changedItemIds.length === 0) return storedItems
    const removedIds = changedItemIds.filter((itemId, index) => !changedItems[index])
    return mergeItems(storedItems, changedItems.filter(Boolean), removedIds)
  },
)

/** The stored open items are live while the cached board may be stale, so the board only supplies additions. */
export function selectOpenItemCount(state, eventId) {
  const userId = selectUserId(state)
  const isOpen = (item) => Boolean(item) && item.status !== 'done' && item.assigneeIds.includes(userId)
  const openItems = selectStoredOpenItems(state, eventId)

  let openItemCount = openItems.length
  for (const itemId of selectChangedItemIds(state, eventId)) {
    const openItem = openItems.find((item) => item.id === itemId)
    const storedItem = openItem ?? selectStoredItem(state, eventId, itemId)
    const item = applyActions(storedItem, selectCollectionActions(state, itemId, 'items'))
    if (openItem && !isOpen(item)) openItemCount -= 1
    if (!isOpen(storedItem) && isOpen(item)) openItemCount += 1
  }
  return openItemCount
}

function createSectionSelector(section) {
  return createSelector(
    [
      (state, itemId) => selectStoredRecords(state, itemId, section),
      (state, itemId) => selectCollectionActions(state, itemId, section),
    ],
    getOptimisticRecords,
  )
}

export const selectChecklist = createSectionSelector('checklist')
export const selectComments = createSectionSelector('comments')
export const selectFiles = createSectionSelector('files')

export function selectProfile(state) {
  const storedProfile = selectStoredProfile(state)
  return storedProfile && getOptimisticRecord(storedProfile, ...selectCollectionActions(state, null, 'profile'))
}

function selectReadFlagActions(state) {
  return selectCollectionActions(state, null, 'notifications')
}

function isMarkedRead(notification, readFlagActions) {
  return readFlagActions.some((action) => {
    if (isRefused(action)) return false
    if (action.kind === 'markNotificationRead') return notification.id === action.payload.notificationId
    return notification.createdAt <= action.payload.latestCreatedAt
  })
}

const copyAsRead = weakMapMemoize((notification) => ({ ...notification, read: true }))

export const selectNotifications = createSelector(
  [selectStoredNotifications, selectReadFlagActions],
  (notifications, readFlagActions) =>
    notifications.map((notification) =>
      !notification.read && isMarkedRead(notification, readFlagActions) ? copyAsRead(notification) : notification,
    ),
)

export const selectUnreadCount = createSelector(
  [selectStoredUnreadNotifications, selectReadFlagActions],
  (notifications, readFlagActions) =>
    notifications.filter((notification) => !isMarkedRead(notification, readFlagActions)).length,
)
