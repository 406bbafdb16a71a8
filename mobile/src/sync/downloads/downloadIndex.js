// Tracks the size and last use of each download, and deletes the least recently used ones beyond the size cap.
import { parseStorageKey } from '@rigday/domain'
import { filesRemoved, filesSaved } from '../../store/downloadsSlice.js'
import { getDownloadPath, listDownloadedKeys } from './downloadPaths.js'

export const MAX_DOWNLOAD_BYTES = 500_000_000
const INDEX_ADDRESS = { name: 'downloads' }
const SAVE_DELAY_MS = 2000

export function createDownloadIndex({ services, store, userId, signal, cache }, maxSizeBytes = MAX_DOWNLOAD_BYTES) {
  const { fileStorage, reportError } = services
  // In order of use, most recent last.
  const downloadsByKey = new Map()
  let totalBytes = 0
  let saveTimer = null

  signal.addEventListener('abort', () => clearTimeout(saveTimer))

  function scheduleSave() {
    if (signal.aborted) return
    saveTimer ??= setTimeout(() => {
      saveTimer = null
      const records = [...downloadsByKey.values()].map(({ storageKey, sizeBytes }) => [storageKey, sizeBytes])
      cache.write(INDEX_ADDRESS, { records })
    }, SAVE_DELAY_MS)
  }

  function deleteEntry(storageKey) {
    totalBytes -= downloadsByKey.get(storageKey)?.sizeBytes ?? 0
    downloadsByKey.delete(storageKey)
  }

  function appendEntry(storageKey, sizeBytes) {
    deleteEntry(storageKey)
    downloadsByKey.set(storageKey, { ...parseStorageKey(storageKey), storageKey, sizeBytes })
    totalBytes += sizeBytes
  }

  async function removeFiles(storageKeys) {
    if (signal.aborted || storageKeys.length === 0) return
    storageKeys.forEach(deleteEntry)
    store.dispatch(filesRemoved(storageKeys))
    scheduleSave()
    await Promise.all(storageKeys.map((key) => fileStorage.remove(getDownloadPath(userId, key)).catch(reportError)))
  }

  async function measureFile(storageKey) {
    return fileStorage.getSizeBytes(await fileStorage.getUri(getDownloadPath(userId, storageKey)))
  }

  return {
    /** The directory says which files exist. The saved index, which can lag behind it, adds their sizes and order. */
    async load() {
      const storedKeys = new Set(await listDownloadedKeys(fileStorage, userId))
      for (const [storageKey, sizeBytes] of (await cache.read(INDEX_ADDRESS))?.records ?? []) {
        if (storedKeys.has(storageKey)) appendEntry(storageKey, sizeBytes)
      }
      for (const storageKey of storedKeys) {
        if (!downloadsByKey.has(storageKey)) appendEntry(storageKey, await measureFile(storageKey))
      }
      store.dispatch(filesSaved([...storedKeys]))
    },

    async add(storageKey, sizeBytes) {
      if (signal.aborted) return
      appendEntry(storageKey, sizeBytes)
      store.dispatch(filesSaved([storageKey]))
      scheduleSave()
      while (totalBytes > maxSizeBytes && downloadsByKey.size > 1 && !signal.aborted) {
        await removeFiles([downloadsByKey.keys().next().value])
      }
    },

    /** Returns whether the file is in the index. */
    markUsed(storageKey) {
      const download = downloadsByKey.get(storageKey)
      if (!download) return false
      appendEntry(storageKey, download.sizeBytes)
      scheduleSave()
      return true
    },

    removeWhere(matchesDownload) {
      return removeFiles([...downloadsByKey.values()].filter(matchesDownload).map(({ storageKey }) => storageKey))
    },
  }
}
