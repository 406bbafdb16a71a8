// Notifies members when an item is assigned, flagged or blocked.
import { canReadItem } from '@rigday/domain'
import { getFirestore } from 'firebase-admin/firestore'
import {
  describeBlockedItem,
  describeFlaggedItem,
  describeItemAssignment,
} from '../notifications/notificationContent.js'
import { notifyMembers } from '../notifications/notifyMembers.js'
import {
  getCollection,
  getEventReference,
  getItemReference,
  readMembers,
  toItem,
  toRecord,
} from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'

/** An item created on the web is part of the plan, so its first assignees are not notified. */
function getAddedAssigneeIds(previousItem, item) {
  if (!previousItem) return item.source === 'onsite' ? item.assigneeIds : []
  return item.assigneeIds.filter((userId) => !previousItem.assigneeIds.includes(userId))
}

async function readProducers(eventId) {
  const memberships = await matchFields(getCollection('memberships'), { eventId, role: 'producer' }).get()
  return memberships.docs.map(toRecord)
}

/** Returns `{ describe, readCandidates }` for each notification that the change calls for. It reads nothing itself. */
function listAlerts(previousItem, item) {
  const readEventMembers = (userIds) => readMembers(getFirestore(), item.eventId, userIds)
  const addedAssigneeIds = getAddedAssigneeIds(previousItem, item)
  const alerts = []
  if (addedAssigneeIds.length > 0) {
    alerts.push({ describe: describeItemAssignment, readCandidates: () => readEventMembers(addedAssigneeIds) })
  }
  if (item.needsAttention && !previousItem?.needsAttention) {
    alerts.push({ describe: describeFlaggedItem, readCandidates: () => readEventMembers(item.assigneeIds) })
  }
  if (item.status === 'blocked' && previousItem && previousItem.status !== 'blocked') {
    alerts.push({ describe: describeBlockedItem, readCandidates: () => readProducers(item.eventId) })
  }
  return alerts
}

/** Returns null when the write left `version` unchanged, as a console edit does: `updatedBy` is then outdated. */
async function readActor(previousItem, item) {
  if (!item.updatedBy || item.version === previousItem?.version) return null

  const [actor = null] = await readMembers(getFirestore(), item.eventId, [item.updatedBy])
  return actor
}

/** Checks access against the current item, so a late trigger tells an unassigned vendor nothing. */
export async function notifyItemChange({ causeId, previousItem, item }) {
  const alerts = listAlerts(previousItem, item)
  if (alerts.length === 0) return

  const [event, currentItem, actor] = await Promise.all([
    getEventReference(item.eventId).get().then(toRecord),
    getItemReference(item.id).get().then(toItem),
    readActor(previousItem, item),
  ])
  if (!event || !currentItem) return

  for (const { describe, readCandidates } of alerts) {
    const candidates = await readCandidates()
    const recipients = candidates.filter(
      (member) => member.userId !== actor?.userId && canReadItem(member, currentItem),
    )
    const content = describe({ event, item, actorName: actor?.displayName })
    await notifyMembers(recipients, { causeId, itemId: item.id, content })
  }
}
