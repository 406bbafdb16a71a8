// The layout of keys in the object store.
const STORAGE_KEY_PATTERN = /^events\/([\w-]+)\/items\/([\w-]+)\/([\w-]+)\/([\w-]+)\/(original|thumbnail)$/

/** `variant` is 'original' or 'thumbnail'. The key holds only ids, never a file name. */
export function getStorageKey({ eventId, itemId, uploaderId, fileId, variant }) {
  return `events/${eventId}/items/${itemId}/${uploaderId}/${fileId}/${variant}`
}

/** Returns the parameters of `getStorageKey` for `storageKey`, or null when it has another format. */
export function parseStorageKey(storageKey) {
  const match = STORAGE_KEY_PATTERN.exec(storageKey)
  if (!match) return null

  const [, eventId, itemId, uploaderId, fileId, variant] = match
  return { eventId, itemId, uploaderId, fileId, variant }
}
