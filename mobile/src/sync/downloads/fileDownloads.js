// Resolves a storage key to a file on the phone, downloading it once if it is not there.
import { AppError, parseStorageKey } from '@rigday/domain'
import pLimit from 'p-limit'
import { createDownloadIndex } from './downloadIndex.js'
import { getDownloadPath } from './downloadPaths.js'
import { startTransfer } from './startTransfer.js'

const CONCURRENCY_PER_VARIANT = 4

export async function openFileDownloads(context, maxSizeBytes) {
  const { services, userId } = context
  const { fileStorage, mediaStore } = services
  const index = createDownloadIndex(context, maxSizeBytes)
  const transfersByKey = new Map()
  // Separate limits keep a screen of thumbnails from delaying a file that the user tapped.
  const limitsByVariant = { original: pLimit(CONCURRENCY_PER_VARIANT), thumbnail: pLimit(CONCURRENCY_PER_VARIANT) }

  async function downloadFile(storageKey, { signal, onProgress }) {
    const path = getDownloadPath(userId, storageKey)
    const url = await mediaStore.getUrl(storageKey)
    await limitsByVariant[parseStorageKey(storageKey).variant](async () => {
      if (signal.aborted) return
      onProgress(0)
      const { sizeBytes } = await fileStorage.download(url, path, { signal, onProgress })
      // Sign-out or lost access can coincide with the last byte.
      await (signal.aborted ? fileStorage.remove(path) : index.add(storageKey, sizeBytes))
    })
  }

  function getTransfer(storageKey) {
    const runningTransfer = transfersByKey.get(storageKey)
    if (runningTransfer && !runningTransfer.isAborted()) return runningTransfer

    const transfer = startTransfer((options) => downloadFile(storageKey, options))
    const removeTransfer = () => transfersByKey.get(storageKey) === transfer && transfersByKey.delete(storageKey)
    transfersByKey.set(storageKey, transfer)
    transfer.promise.then(removeTransfer, removeTransfer)
    return transfer
  }

  context.signal.addEventListener('abort', () => transfersByKey.forEach((transfer) => transfer.abort()))
  await index.load().catch(services.reportError)

  return {
    markUsed: index.markUsed,

    async getFileUri({ storageKey }, { signal, onProgress } = {}) {
      if (!parseStorageKey(storageKey)) {
        throw new AppError('not_found', `${storageKey} is not a storage key`, { recordType: 'file' })
      }
      const path = getDownloadPath(userId, storageKey)
      const savedUri = index.markUsed(storageKey) && (await fileStorage.getUri(path))
      if (savedUri) return savedUri

      if (context.signal.aborted) throw new AppError('cancelled', 'The session has ended')
      await getTransfer(storageKey).join({ signal, onProgress })
      return fileStorage.getUri(path)
    },

    /** Deletes or aborts each download for which `matchesDownload({ storageKey, eventId, itemId })` is true. */
    removeWhere(matchesDownload) {
      for (const [storageKey, transfer] of transfersByKey) {
        if (matchesDownload({ ...parseStorageKey(storageKey), storageKey })) transfer.abort()
      }
      return index.removeWhere(matchesDownload)
    },
  }
}
