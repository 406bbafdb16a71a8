// Writes events and their locations.
import { createDocument, getReference, toDocumentData } from './documents.js'

/** Creates the event or merges `fields` into it, and returns the record. */
export function saveEvent(batch, { id, ...fields }) {
  const reference = getReference('events', id)
  batch.set(reference, toDocumentData(fields), { merge: true })
  return { id: reference.id, ...fields }
}

export function createLocation(batch, { id, eventId, name, sortOrder }) {
  return createDocument(batch, 'locations', { id, eventId, name, sortOrder })
}

/** Creates the locations of a new event, in the order of `names`, and returns a Map from name to location id. */
export function createLocations(batch, { eventId, names }) {
  return new Map(names.map((name, sortOrder) => [name, createLocation(batch, { eventId, name, sortOrder }).id]))
}
