// Writes events and their locations.
import { createDocument, getReference, toDocumentData } from './documents.js'

/** Creates the event or merges `fields` into it, and returns the record. */
export function saveEvent(batch, { id, ...fields }) {
  const reference = getReference('events', id)
  batch.set(reference, toDocumentData(fields), { merge: true })
  return { id: reference.id, ...fields }
}

/** Creates a location for each of `names`, in order, and returns a Map from name to location id. */
export function createLocations(batch, { eventId, names, firstSortOrder = 0 }) {
  const locations = names.map((name, index) =>
    createDocument(batch, 'locations', { eventId, name, sortOrder: firstSortOrder + index }),
  )
  return new Map(locations.map(({ id, name }) => [name, id]))
}
