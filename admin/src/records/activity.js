// Writes the Activity log of an item.
import { FieldValue } from 'firebase-admin/firestore'
import { createDocument } from './documents.js'

/** The actor of every write from the command line. It has no account. */
export const ORGANIZER = { id: 'organizer', displayName: 'Organizer' }

/** `entry` has `type`, `data`, and `version` when the same write changes the version of `item`. */
export function addActivity(batch, item, { actor = ORGANIZER, ...entry }) {
  createDocument(batch, `items/${item.id}/activity`, {
    eventId: item.eventId,
    itemId: item.id,
    actorId: actor.id,
    actorName: actor.displayName,
    createdAt: FieldValue.serverTimestamp(),
    ...entry,
  })
}
