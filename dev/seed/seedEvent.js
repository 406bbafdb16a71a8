// Writes one sample event with its members, locations and items.
import { createLocations, saveEvent } from '@rigday/admin/src/records/events.js'
import { createMembership } from '@rigday/admin/src/records/memberships.js'
import { DateTime } from 'luxon'
import { TIME_ZONE } from './createSeedClock.js'
import { PEOPLE } from './data/people.js'
import { seedItem } from './seedItem.js'

const PLANNING_LEAD_DAYS = 6

/** Adds `sample`, an entry of EVENTS, to `batch`. */
export async function seedEvent(batch, sample, { getTimeMs, objectStore }) {
  const { firstDayOffset, days, unscheduledRows = [], detailsByItemNumber = {} } = sample
  const firstDay = DateTime.local({ zone: TIME_ZONE }).startOf('day').plus({ days: firstDayOffset })
  const lastDay = firstDay.plus({ days: days.length - 1 })

  const { id: eventId } = saveEvent(batch, {
    timeZone: TIME_ZONE,
    startsAt: firstDay.toMillis(),
    endsAt: lastDay.endOf('day').toMillis(),
    requirePhotoOnComplete: true,
    status: 'planning',
    ...sample.fields,
  })
  for (const [role, userIds] of Object.entries(sample.userIdsByRole)) {
    for (const id of userIds) createMembership(batch, { eventId, user: { id, ...PEOPLE[id] }, role })
  }
  const locationIdsByName = createLocations(batch, { eventId, names: sample.locationNames })
  const plannedAt = getTimeMs(Math.min(firstDayOffset, 0) - PLANNING_LEAD_DAYS, '15:20')

  function seedRow([itemNumber, title, locationName, start, end, assigneeIds, tags], dayIndex) {
    const fields = {
      id: `${eventId}-${itemNumber}`,
      eventId,
      itemNumber,
      title,
      locationId: locationIdsByName.get(locationName) ?? null,
      startsAt: start && getTimeMs(firstDayOffset + dayIndex, start),
      endsAt: end && getTimeMs(firstDayOffset + dayIndex, end),
      assigneeIds,
      tags,
    }
    return seedItem(batch, fields, detailsByItemNumber[itemNumber] ?? {}, { getTimeMs, plannedAt, objectStore })
  }

  await Promise.all([
    ...days.flatMap((rows, dayIndex) => rows.map((row) => seedRow(row, dayIndex))),
    ...unscheduledRows.map((row) => seedRow(row)),
  ])
}
