// Save for offline: stores the details and files of the items that a board shows, with progress and cancellation.
import { AppError } from '@rigday/domain'
import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import { offlineSaveChanged } from '../../store/downloadsSlice.js'
import { selectIsFileSaved, selectIsOnline } from '../../store/storedSelectors.js'
import { openItems } from '../reads/openBoard.js'
import { MAX_DOWNLOAD_BYTES } from './downloadIndex.js'
import { readSavedDetails, saveFile, saveItemDetails } from './saveItemDetails.js'

const ITEM_CONCURRENCY = 5
// saveOffline reuses what prepareOfflineSave fetched while the user read the size.
const PREPARED_MAX_AGE_MS = 10 * 60_000

const sumSizes = (files) => files.reduce((sum, file) => sum + file.sizeBytes, 0)

async function collectFiles(context, { eventId, itemIds, maxAgeMs }, { signal, reportProgress }) {
  let completedCount = 0
  const reportCount = () => reportProgress({ phase: 'preparing', completedCount, totalCount: itemIds.length })
  reportCount()

  const fileLists = await pLimit(ITEM_CONCURRENCY).map(itemIds, async (itemId) => {
    if (signal.aborted) return []
    const saved = await readSavedDetails(context, { eventId, itemId })
    const files = saved && saved.ageMs < maxAgeMs ? saved.files : await saveItemDetails(context, { eventId, itemId })
    completedCount += 1
    reportCount()
    return files
  })

  const files = fileLists.flat()
  const sizeBytes = sumSizes(files)
  if (sizeBytes > MAX_DOWNLOAD_BYTES) {
    const message = `Downloads are limited to ${MAX_DOWNLOAD_BYTES} bytes; the files hold ${sizeBytes}`
    throw new AppError('offline_save_too_large', message, { sizeBytes, limitBytes: MAX_DOWNLOAD_BYTES })
  }
  // Marking the saved files as used keeps the new ones from evicting them.
  for (const file of files) context.fileDownloads.markUsed(file.storageKey)
  return files.filter((file) => !selectIsFileSaved(context.store.getState(), file.storageKey))
}

async function downloadFiles(context, files, { signal, reportProgress }) {
  const totals = { phase: 'downloading', totalCount: files.length, totalBytes: sumSizes(files) }
  let savedBytes = 0

  for (const [completedCount, file] of files.entries()) {
    if (signal.aborted) return
    const onProgress = (fraction) =>
      reportProgress({ ...totals, completedCount, completedBytes: Math.round(savedBytes + fraction * file.sizeBytes) })
    onProgress(0)
    await saveFile(context, file, { signal, onProgress })
    savedBytes += file.sizeBytes
  }
}

/** One job runs at a time. Starting another, or `cancelOfflineSave`, makes it reject with `cancelled`. */
export function createOfflineSave(context) {
  const { store, resources } = context
  let stopJob = null

  function startJob(eventId, controller) {
    // The job needs the items even if the user leaves the board.
    const closeItems = openItems(context, eventId)
    return () => {
      controller.abort()
      closeItems()
      store.dispatch(offlineSaveChanged(null))
    }
  }

  async function runJob(eventId, runSteps) {
    if (!selectIsOnline(store.getState())) throw new AppError('network', 'Save for offline needs a network')
    stopJob?.()
    const controller = new AbortController()
    const { signal } = controller
    const release = resources.run(() => startJob(eventId, controller))
    stopJob = release

    function reportProgress(progress) {
      if (!signal.aborted)
        store.dispatch(offlineSaveChanged({ eventId, completedBytes: 0, totalBytes: 0, ...progress }))
    }

    try {
      return await pTimeout(runSteps({ signal, reportProgress }), { milliseconds: Infinity, signal })
    } catch (error) {
      throw signal.aborted ? new AppError('cancelled', 'Save for offline was cancelled') : error
    } finally {
      release()
    }
  }

  return {
    /** Saves the items' details, and returns the `{ fileCount, sizeBytes }` that remain to be downloaded. */
    async prepareOfflineSave(eventId, itemIds) {
      const files = await runJob(eventId, (job) => collectFiles(context, { eventId, itemIds, maxAgeMs: 0 }, job))
      return { fileCount: files.length, sizeBytes: sumSizes(files) }
    },

    saveOffline(eventId, itemIds) {
      return runJob(eventId, async (job) => {
        const files = await collectFiles(context, { eventId, itemIds, maxAgeMs: PREPARED_MAX_AGE_MS }, job)
        await downloadFiles(context, files, job)
      })
    },

    cancelOfflineSave: () => stopJob?.(),
  }
}
