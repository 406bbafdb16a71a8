// Writes one sample event with its members, locations and items.
import { createDocument } from '@rigday/admin/src/records/documents.js'
import { getEventTimes } from '@rigday/admin/src/records/eventDates.js'
import { createLocations, saveEvent } from '@rigday/admin/src/records/events.js'
import { createMembership } from '@rigday/admin/src/records/memberships.js'
import { describeEventAssignment } from '@rigday/backend/src/notifications/notificationContent.js'
import { DateTime } from 'luxon'
import { TIME_ZONE } from './createSeedClock.js'
import { PEOPLE } from './data/people.js'
import { seedItem } from './seedItem.js'
import { seedNotifications } from './seedNotifications.js'

function createEvent(batch, { fields, firstDayOffset, days }) {
  const firstDate = DateTime.local({ zone: TIME_ZONE }).startOf('day').plus({ days: firstDayOffset })
  const lastDate = firstDate.plus({ days: days.length - 1 })
  const times = getEventTimes({ firstDate, lastDate, timeZone: TIME_ZONE })
  return saveEvent(batch, {
    timeZone: TIME_ZONE,
    ...times,
    requirePhotoOnComplete: true,
    status: 'planning',
    ...fields,
  })
}

function createMembers(batch, event, userIdsByRole, createdAt) {
  for (const [role, userIds] of Object.entries(userIdsByRole)) {
    for (const id of userIds) createMembership(batch, { eventId: event.id, user: { id, ...PEOPLE[id] }, role })
    const content = describeEventAssignment({ event, role })
    seedNotifications(batch, { userIds, content, eventId: event.id, createdAt, read: true })
  }
}

/** Adds `sample`, an entry of EVENTS, to `batch`. */
export async function seedEvent(batch, sample, { getTimeMs, objectStore }) {
  const { firstDayOffset, userIdsByRole, days, unscheduledRows = [], detailsByItemNumber = {} } = sample
  const plannedAt = getTimeMs(sample.plannedDayOffset, '15:20')
  const event = createEvent(batch, sample)
  const locationIdsByName = createLocations(batch, { eventId: event.id, names: sample.locationNames })
  createMembers(batch, event, userIdsByRole, plannedAt)

  const quickItemCount = Object.values(detailsByItemNumber).filter(({ createdOnsite }) => createdOnsite).length
  createDocument(batch, 'eventCounters', { id: event.id, quickItemCount })

  function seedRow([itemNumber, title, locationName, start, end, assigneeIds, tags], dayIndex) {
    const fields = {
      id: `${event.id}-${itemNumber}`,
      eventId: event.id,
      itemNumber,
      title,
      locationId: locationIdsByName.get(locationName) ?? null,
      startsAt: start && getTimeMs(firstDayOffset + dayIndex, start),
      endsAt: end && getTimeMs(firstDayOffset + dayIndex, end),
      assigneeIds,
      tags,
    }
    const context = { event, producerIds: userIdsByRole.producer, plannedAt, getTimeMs, objectStore }
    return seedItem(batch, fields, detailsByItemNumber[itemNumber] ?? {}, context)
  }

  await Promise.all([
    ...days.flatMap((rows, dayIndex) => rows.map((row) => seedRow(row, dayIndex))),
    ...unscheduledRows.map((row) => seedRow(row)),
  ])
}
