// The stored objects that make up an uploaded file.
import { AppError, getStorageKey } from '@rigday/domain'

/** Returns `{ key, sizeBytes, mimeType }` of the `original` and of the `thumbnail`, which may be null. */
export function getFileObjects({ eventId, itemId, userId }, file) {
  const getKey = (variant) => getStorageKey({ eventId, itemId, uploaderId: userId, fileId: file.id, variant })
  return {
    original: { key: getKey('original'), sizeBytes: file.sizeBytes, mimeType: file.mimeType },
    thumbnail: file.thumbnailSizeBytes
      ? { key: getKey('thumbnail'), sizeBytes: file.thumbnailSizeBytes, mimeType: 'image/jpeg' }
      : null,
  }
}

/** Returns the keys of `action.payload.file` that are absent from `objectStore` or differ from the declared size. */
export async function findMissingKeys(objectStore, action) {
  if (!action.payload.file) return []

  const objects = Object.values(getFileObjects(action, action.payload.file)).filter(Boolean)
  const storedSizes = await Promise.all(objects.map(({ key }) => objectStore.getObjectSize(key)))
  return objects.filter(({ sizeBytes }, index) => sizeBytes !== storedSizes[index]).map(({ key }) => key)
}

export function assertUploaded(missingKeys) {
  if (missingKeys.length > 0) {
    throw new AppError('upload_missing', `No object of the declared size exists at ${missingKeys.join(', ')}`)
  }
}
