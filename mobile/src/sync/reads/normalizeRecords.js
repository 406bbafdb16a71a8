// Fills in the fields that the screens rely on and that a write from the web can omit.
import { ITEM_STATUSES, NEW_ITEM_FIELDS } from '@rigday/domain'

const toList = (value) => (Array.isArray(value) ? value : [])
const toTimeMs = (value) => (Number.isFinite(value) ? value : null)

export function normalizeItem(item) {
  return {
    ...NEW_ITEM_FIELDS,
    ...item,
    title: String(item.title ?? ''),
    itemNumber: item.itemNumber?.toString() ?? null,
    status: ITEM_STATUSES.includes(item.status) ? item.status : NEW_ITEM_FIELDS.status,
    locationId: item.locationId ?? null,
    startsAt: toTimeMs(item.startsAt),
    endsAt: toTimeMs(item.endsAt),
    assigneeIds: toList(item.assigneeIds),
    tags: toList(item.tags),
  }
}

/** A trigger copies `displayName` to a new membership a moment after its creation. */
export function normalizeMembership(membership) {
  return { ...membership, displayName: membership.displayName ?? '', avatarUrl: membership.avatarUrl ?? null }
}

export const normalizeChecklistEntry = (entry) => ({
  ...entry,
  done: entry.done ?? false,
  sortOrder: entry.sortOrder ?? 0,
})
export const normalizeComment = (comment) => ({ ...comment, mentionIds: toList(comment.mentionIds) })
export const normalizeActivity = (activity) => ({ ...activity, data: activity.data ?? {} })
