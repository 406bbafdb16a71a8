// Builds valid requests for the callables.
import { randomUUID } from 'node:crypto'

export const PHOTO_BODY = Buffer.from('photo bytes')
export const THUMBNAIL_BODY = Buffer.from('thumb')

/** Returns an action of `user` on `item`, based on `item.version`. `fields` has `kind` and overrides the defaults. */
export function buildAction(user, item, fields) {
  return {
    id: randomUUID(),
    userId: user.id,
    installationId: 'phone',
    eventId: item.eventId,
    itemId: item.id,
    baseVersion: item.version,
    ageMs: 0,
    payload: {},
    ...fields,
  }
}

export function buildFile(fields) {
  return {
    id: randomUUID(),
    name: 'Truss.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: PHOTO_BODY.length,
    thumbnailSizeBytes: THUMBNAIL_BODY.length,
    ...fields,
  }
}

export function buildQuickItem(fields) {
  return { title: 'Extra chairs', locationId: null, startsAt: null, endsAt: null, assigneeIds: [], tags: [], ...fields }
}

export function buildComment(fields) {
  return { commentId: randomUUID(), body: 'Check the rigging', mentionIds: [], ...fields }
}
