// Writes one sample item, with the records that its history produces.
import { addActivity, ORGANIZER } from '@rigday/admin/src/records/activity.js'
import { createDocument } from '@rigday/admin/src/records/documents.js'
import { createFile } from '@rigday/admin/src/records/files.js'
import { createItem } from '@rigday/admin/src/records/items.js'
import { saveVendorService } from '@rigday/admin/src/records/vendorServices.js'
import { PEOPLE } from './data/people.js'
import { HISTORY_STEPS } from './historySteps.js'

function getActor(userId) {
  return userId === ORGANIZER.id ? ORGANIZER : { id: userId, displayName: PEOPLE[userId].displayName }
}

/** Returns the history of a finished item: its first assignee starts it, ticks every entry and completes it on time. */
function getCompletionHistory({ startsAt, endsAt, assigneeIds }, { checklist = [], photo, note }) {
  const steps = [['start'], ...checklist.map(() => ['tick']), ['complete', { photo, note }]]
  const intervalMs = Math.floor((0.9 * (endsAt - startsAt)) / (steps.length - 1))
  return steps.map((step, index) => [startsAt + index * intervalMs, assigneeIds[0], ...step])
}

async function replayHistory(batch, records, history, objectStore) {
  const { item } = records
  for (const [createdAt, userId, stepName, argument] of history) {
    const actor = getActor(userId)
    const { type, data, itemFields } = await HISTORY_STEPS[stepName](
      records,
      { actor, createdAt, objectStore },
      argument,
    )
    if (itemFields)
      Object.assign(item, itemFields, { version: item.version + 1, updatedAt: createdAt, updatedBy: userId })
    if (type) addActivity(batch, item, { type, data, actor, createdAt, ...(itemFields && { version: item.version }) })
  }
}

/** Adds the item in `fields` to `batch`. `details` is its entry in the event's `detailsByItemNumber`. */
export async function seedItem(batch, fields, details, { getTimeMs, plannedAt, objectStore }) {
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
  await replayHistory(batch, records, steps, objectStore)

  createItem(batch, { ...item, checklist: records.checklist }, { actor: creator, createdAt })
  for (const comment of records.comments) createDocument(batch, `items/${item.id}/comments`, comment)
  for (const file of records.files) createFile(batch, file)
  for (const [index, [name, provider, quantity, notes]] of services.entries()) {
    saveVendorService(batch, { id: `service-${index}`, itemId: item.id, name, provider, quantity, notes })
  }
}
