// The save-event command.
import { AppError } from '@rigday/domain'
import { isUndefined, omitBy } from 'es-toolkit'
import { commitBatch, readRecord } from '../records/documents.js'
import { getEventDates, getEventTimes } from '../records/eventDates.js'
import { saveEvent } from '../records/events.js'

const REQUIRED_FLAGS_BY_OPTION = { name: '--name', venue: '--venue', timeZone: '--time-zone', start: '--start' }
const NEW_EVENT_FIELDS = { status: 'planning', requirePhotoOnComplete: true }

function assertRequiredOptions(options) {
  const missingFlags = Object.entries(REQUIRED_FLAGS_BY_OPTION).flatMap(([name, flag]) => (options[name] ? [] : flag))
  if (missingFlags.length > 0) {
    throw new AppError('invalid_input', `Event "${options.eventId}" is new, so it needs ${missingFlags.join(', ')}.`)
  }
}

/** Returns `startsAt` and `endsAt`, taking from `storedEvent` what the options leave out. */
function getTimeFields({ start, end, timeZone }, storedEvent) {
  const storedDates = storedEvent && getEventDates(storedEvent)
  const firstDate = start ?? storedDates.firstDate
  const lastDate = end ?? storedDates?.lastDate ?? firstDate
  if (lastDate < firstDate) {
    const message = `The last day, ${lastDate.toISODate()}, is before the first, ${firstDate.toISODate()}. Pass --end.`
    throw new AppError('invalid_input', message)
  }
  return getEventTimes({ firstDate, lastDate, timeZone: timeZone ?? storedEvent.timeZone })
}

export async function runSaveEvent(options) {
  const { eventId, name, venue, timeZone, start, end, status, requirePhoto, terminal } = options
  const storedEvent = await readRecord('events', eventId)
  if (!storedEvent) assertRequiredOptions(options)

  const fields = {
    ...(!storedEvent && NEW_EVENT_FIELDS),
    ...omitBy({ name, venue, timeZone, status, requirePhotoOnComplete: requirePhoto }, isUndefined),
    ...((start || end || timeZone) && getTimeFields(options, storedEvent)),
  }
  await commitBatch((batch) => saveEvent(batch, { id: eventId, ...fields }))

  const event = { ...storedEvent, ...fields }
  const { firstDate, lastDate } = getEventDates(event)
  if (storedEvent && (storedEvent.timeZone !== event.timeZone || storedEvent.startsAt !== event.startsAt)) {
    terminal.printWarnings(['Items keep their times. Import the schedule again to move them.'])
  }
  terminal.printLine(
    `${storedEvent ? 'Saved' : 'Created'} ${eventId}: ${event.name} at ${event.venue}, ` +
      `${firstDate.toISODate()} to ${lastDate.toISODate()} (${event.timeZone}), ${event.status}, ` +
      `completion photo ${event.requirePhotoOnComplete ? 'required' : 'optional'}.`,
  )
}
