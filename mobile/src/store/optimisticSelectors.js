// What the screens show: stored server state plus the queue. Unchanged records keep their identity.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { mergeItems } from './itemOrder.js'
import { applyActions, getOptimisticItem, getOptimisticRecords } from './optimisticRecords.js'
import { filterByCollection, groupByItemId, isRefused } from './queuedActions.js'
import { getStableArray } from './queueSelectors.js'
import { selectConfirmedActions, selectQueuedActions } from './queueSlice.js'
import {
  selectCurrentMember,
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
const selectActionsByItemId = createSelector([selectActions], groupByItemId)

function selectCollectionActions(state, itemId, collection) {
  return getStableArray(...filterByCollection(selectActionsByItemId(state).get(itemId) ?? [], collection))
}

// Without a membership nothing of the event shows, not even an unsent quick item.
const selectEventActions = createSelector([selectActions, selectCurrentMember], (actions, member) =>
  getStableArray(...actions.filter((action) => action.eventId === member?.eventId)),
)

const selectEventActionsByItemId = createSelector([selectEventActions], groupByItemId)

export function selectItem(state, eventId, itemId) {
  const storedItem = selectStoredItem(state, eventId, itemId)
  const actions = selectEventActionsByItemId(state, eventId).get(itemId)
  return actions ? getOptimisticItem(storedItem, ...actions) : storedItem
}

// The stored items that have actions, found in one pass over the board.
const selectTargetedItemsById = createSelector(
  [selectStoredItems, selectEventActionsByItemId],
  (storedItems, actionsByItemId) => {
    const targetedItems = actionsByItemId.size === 0 ? [] : storedItems.filter((item) => actionsByItemId.has(item.id))
    return new Map(targetedItems.map((item) => [item.id, item]))
  },
)

export const selectItems = createSelector(
  [selectStoredItems, selectTargetedItemsById, selectEventActionsByItemId],
  (storedItems, storedItemsById, actionsByItemId) => {
    if (actionsByItemId.size === 0) return storedItems

    const changedItems = []
    const removedIds = []
    for (const [itemId, actions] of actionsByItemId) {
      const item = getOptimisticItem(storedItemsById.get(itemId), ...actions)
      if (item) changedItems.push(item)
      else removedIds.push(itemId)
    }
    return mergeItems(storedItems, changedItems, removedIds)
  },
)

/** The stored open items are live while the cached board may be stale, so the board only supplies additions. */
export const selectOpenItemCount = createSelector(
  [selectStoredOpenItems, selectTargetedItemsById, selectEventActionsByItemId, selectUserId],
  (openItems, boardItemsById, actionsByItemId, userId) => {
    const isOpen = (item) => Boolean(item) && item.status !== 'done' && item.assigneeIds.includes(userId)

    let openItemCount = openItems.length
    for (const [itemId, actions] of actionsByItemId) {
      const openItem = openItems.find((item) => item.id === itemId)
      const storedItem = openItem ?? boardItemsById.get(itemId)
      const item = applyActions(storedItem, filterByCollection(actions, 'items'))
      if (openItem && !isOpen(item)) openItemCount -= 1
      if (!isOpen(storedItem) && isOpen(item)) openItemCount += 1
    }
    return openItemCount
  },
)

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

/** Owner writes are independent of each other, so a refused one hides only its own effect. */
function selectOwnerWrites(state, collection) {
  return getStableArray(...selectCollectionActions(state, null, collection).filter((action) => !isRefused(action)))
}

export const selectProfile = createSelector(
  [selectStoredProfile, (state) => selectOwnerWrites(state, 'profile')],
  (storedProfile, actions) => storedProfile && applyActions(storedProfile, actions),
)

const selectReadFlagActions = (state) => selectOwnerWrites(state, 'notifications')

function isMarkedRead({ id, createdAt }, readFlagActions) {
  return readFlagActions.some(({ kind, payload }) =>
    kind === 'markNotificationRead' ? id === payload.notificationId : createdAt <= payload.latestCreatedAt,
  )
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
