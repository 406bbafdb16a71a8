// The `mediaStore` service: transfers through URLs that the backend signs for the object store.
import { AppError, LIMITS } from '@rigday/domain'
import DataLoader from 'dataloader'

// Long enough to collect the thumbnails of one rendered screen.
const URL_BATCH_WINDOW_MS = 20

export function createMediaStore({ functions, fileStorage }) {
  async function fetchDownloadUrls(storageKeys) {
    const { urlsByKey } = await functions.call('getDownloadUrls', { storageKeys })
    return storageKeys.map(
      (storageKey) =>
        urlsByKey[storageKey] ?? new AppError('not_found', `No readable file at ${storageKey}`, { recordType: 'file' }),
    )
  }

  const urlLoader = new DataLoader(fetchDownloadUrls, {
    cache: false,
    maxBatchSize: LIMITS.storageKeysPerRequest,
    batchScheduleFn: (sendBatch) => setTimeout(sendBatch, URL_BATCH_WINDOW_MS),
  })

  return {
    async upload({ path, thumbnailPath, ...file }, { eventId, itemId, signal, onProgress }) {
      const target = await functions.call('createUploadTarget', { eventId, itemId, file })
      if (target.isAccepted) return

      const originalShare = file.sizeBytes / (file.sizeBytes + (file.thumbnailSizeBytes ?? 0))
      await fileStorage.upload(path, {
        ...target.original,
        signal,
        onProgress: (fraction) => onProgress?.(fraction * originalShare),
      })
      if (!target.thumbnail) return

      await fileStorage.upload(thumbnailPath, {
        ...target.thumbnail,
        signal,
        onProgress: (fraction) => onProgress?.(originalShare + fraction * (1 - originalShare)),
      })
    },

    getUrl: (storageKey) => urlLoader.load(storageKey),
  }
}
