// Removes the stored objects of a deleted File record.
import { getItemSubcollection } from '../services/documents.js'

function getStorageKeys(file) {
  return [file.get('storageKey'), file.get('thumbnailKey')].filter(Boolean)
}

/** Keeps the objects of a file that was added again under the same id before this trigger ran. */
export async function handleFileDeleted({ data: deletedFile, params: { itemId, fileId } }, { objectStore }) {
  const keysInUse = getStorageKeys(await getItemSubcollection(itemId, 'files').doc(fileId).get())
  const unusedKeys = getStorageKeys(deletedFile).filter((key) => !keysInUse.includes(key))
  await Promise.all(unusedKeys.map((key) => objectStore.removeObject(key)))
}
