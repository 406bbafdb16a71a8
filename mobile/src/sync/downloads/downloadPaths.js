// Where downloads are kept. A path holds only the ids of the storage key, so the directory is its own list of files.
import { getStorageKey, parseStorageKey } from '@rigday/domain'

export const DOWNLOADS_DIRECTORY = 'downloads'

export function getDownloadPath(userId, storageKey) {
  const { eventId, itemId, uploaderId, fileId, variant } = parseStorageKey(storageKey)
  return `${DOWNLOADS_DIRECTORY}/${userId}/${eventId}/${[itemId, uploaderId, fileId, variant].join('.')}`
}

/** Returns the storage key of each of the user's downloads. */
export async function listDownloadedKeys(fileStorage, userId) {
  const userDirectory = `${DOWNLOADS_DIRECTORY}/${userId}`
  const storageKeys = []
  for (const eventId of await fileStorage.list(userDirectory)) {
    for (const fileName of await fileStorage.list(`${userDirectory}/${eventId}`)) {
      const [itemId, uploaderId, fileId, ...variantParts] = fileName.split('.')
      storageKeys.push(getStorageKey({ eventId, itemId, uploaderId, fileId, variant: variantParts.join('.') }))
    }
  }
  return storageKeys.filter((storageKey) => parseStorageKey(storageKey))
}
