// Writes the files of an item.
import { randomUUID } from 'node:crypto'
import { getStorageKey } from '@rigday/domain'
import { FieldValue } from 'firebase-admin/firestore'
import { addActivity } from './activity.js'
import { createDocument, getReference } from './documents.js'

/** Uploads `body` and the optional `thumbnailBody`, and returns the File record, which is not yet in Firestore. */
export async function uploadFile(objectStore, item, { uploader, name, mimeType, body, thumbnailBody }) {
  const fileId = randomUUID()

  async function uploadVariant(variant, variantBody) {
    const key = getStorageKey({ eventId: item.eventId, itemId: item.id, uploaderId: uploader.id, fileId, variant })
    await objectStore.putObject({ key, body: variantBody, mimeType })
    return key
  }

  return {
    id: fileId,
    itemId: item.id,
    uploaderId: uploader.id,
    uploaderName: uploader.displayName,
    name,
    mimeType,
    sizeBytes: body.length,
    storageKey: await uploadVariant('original', body),
    thumbnailKey: thumbnailBody ? await uploadVariant('thumbnail', thumbnailBody) : null,
    kind: 'attachment',
    uploadState: 'uploaded',
    createdAt: FieldValue.serverTimestamp(),
  }
}

export function createFile(batch, file) {
  createDocument(batch, `items/${file.itemId}/files`, file)
}

/** Adds `file`, a result of `uploadFile`, to `item` and logs it. */
export function addAttachment(batch, item, file) {
  createFile(batch, file)
  const data = { fileId: file.id, name: file.name, thumbnailKey: file.thumbnailKey }
  addActivity(batch, item, { type: 'file_added', data })
}

/** The backend's file trigger removes the stored objects. */
export function removeAttachment(batch, item, file) {
  batch.delete(getReference(`items/${item.id}/files`, file.id))
  addActivity(batch, item, { type: 'file_removed', data: { name: file.name } })
}
