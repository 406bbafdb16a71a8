// Writes one sample item, with the records that its history produces.
import { addActivity, ORGANIZER } from '@rigday/admin/src/records/activity.js'
import { createDocument } from '@rigday/admin/src/records/documents.js'
import { createFile } from '@rigday/admin/src/records/files.js'
import { createItem } from '@rigday/admin/src/records/items.js'
import { saveVendorService } from '@rigday/admin/src/records/vendorServices.js'
import { PEOPLE } from './data/people.js'
import { HISTORY_STEPS } from './historySteps.js'
import { seedNotifications } from './seedNotifications.js'

const NOTIFICATIONS_READ_TIME = '09:00'

function getActor(userId) {
  return userId === ORGANIZER.id ? ORGANIZER : { id: userId, displayName: PEOPLE[userId].displayName }
}

/** Returns the history of a finished item: its first assignee starts it, ticks every entry and completes it on time. */
function getCompletionHistory({ startsAt, endsAt, assigneeIds }, { checklist = [], photo, note }) {
  const steps = [['start'], ...checklist.map(() => ['tick']), ['complete', { photo, note }]]
  const intervalMs = Math.floor((0.9 * (endsAt - startsAt)) / (steps.length - 1))
  return steps.map((step, index) => [startsAt + index * intervalMs, assigneeIds[0], ...step])
}

async function replayStep(batch, records, [createdAt, userId, stepName, argument], context) {
  const { item } = records
  const actor = getActor(userId)
  const result = await HISTORY_STEPS[stepName](records, { ...context, actor, createdAt }, argument)
  const { type, data, itemFields, notification } = result

  const versionFields = itemFields && { version: item.version + 1 }
  if (itemFields) Object.assign(item, itemFields, versionFields, { updatedAt: createdAt, updatedBy: userId })
  if (type) addActivity(batch, item, { type, data, actor, createdAt, ...versionFields })
  if (notification) {
    const read = createdAt < context.getTimeMs(0, NOTIFICATIONS_READ_TIME)
    seedNotifications(batch, { ...notification, eventId: item.eventId, itemId: item.id, createdAt, read })
  }
}

/** Adds the item in `fields` to `batch`. `details` is its entry in the event's `detailsByItemNumber`. */
export async function seedItem(batch, fields, details, context) {
  const { getTimeMs, plannedAt } = context
  const { description = null, checklist = [], services = [], history = [], createdOnsite } = details
  const createdAt = createdOnsite ? getTimeMs(0, createdOnsite.time) : plannedAt
  const creator = getActor(createdOnsite?.userId ?? ORGANIZER.id)
  const item = {
    ...fields,
    description,
    status: 'todo',
    version: 1,
    source: createdOnsite ? 'onsite' : 'web',
    createdBy: creator.id,
    updatedBy: creator.id,
    updatedAt: createdAt,
  }

  const records = { item, checklist: checklist.map((text) => ({ text })), comments: [], files: [] }
  const steps = details.photo
    ? getCompletionHistory(item, details)
    : history.map(([time, ...step]) => [getTimeMs(0, time), ...step])
  for (const step of steps) await replayStep(batch, records, step, context)

  createItem(batch, { ...item, checklist: records.checklist }, { actor: creator, createdAt })
  for (const comment of records.comments) createDocument(batch, `items/${item.id}/comments`, comment)
  for (const file of records.files) createFile(batch, file)
  for (const [index, [name, provider, quantity, notes]] of services.entries()) {
    saveVendorService(batch, { id: `service-${index}`, itemId: item.id, name, provider, quantity, notes })
  }
}
