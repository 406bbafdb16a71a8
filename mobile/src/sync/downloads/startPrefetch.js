// Saves the user's own open items before they are needed: details on any network, files on Wi-Fi only.
import pLimit from 'p-limit'
import { selectConnection, selectStoredOpenItems } from '../../store/storedSelectors.js'
import { reportUnexpectedError } from '../reads/readMonitor.js'
import { combineStops, watchStore } from '../reads/watchStore.js'
import { MAX_DOWNLOAD_BYTES } from './downloadIndex.js'
import { readSavedDetails, saveEventNames, saveFile, saveItemDetails } from './saveItemDetails.js'

const MAX_ITEM_COUNT = 200
// Well below the size cap, so that prefetched files do not evict each other and download again.
const MAX_FILE_BYTES = MAX_DOWNLOAD_BYTES / 4
const CHECK_INTERVAL_MS = 2 * 60_000
// Each fetch costs at least five reads, so a run of checklist ticks causes one fetch, not one each.
const CHANGED_ITEM_MAX_AGE_MS = 60_000
// A new comment or file does not change the item's `updatedAt`.
const UNCHANGED_ITEM_MAX_AGE_MS = 60 * 60_000

async function prefetchDetails(context, item) {
  const ids = { eventId: item.eventId, itemId: item.id }
  const saved = await readSavedDetails(context, ids)
  const maxAgeMs = saved?.itemUpdatedAt === item.updatedAt ? UNCHANGED_ITEM_MAX_AGE_MS : CHANGED_ITEM_MAX_AGE_MS
  return saved && saved.ageMs < maxAgeMs ? saved.files : saveItemDetails(context, ids)
}

async function prefetchFiles(context, files, signal) {
  let totalBytes = 0
  for (const file of files) {
    totalBytes += file.sizeBytes
    if (signal.aborted || totalBytes > MAX_FILE_BYTES) return
    await saveFile(context, file, { signal })
  }
}

/** Returns the stop function. */
export function startPrefetch(context, eventId) {
  const { store, services } = context
  const runInOrder = pLimit(1)

  async function prefetchItems({ includesFiles, signal }) {
    const items = selectStoredOpenItems(store.getState(), eventId).slice(0, MAX_ITEM_COUNT)
    if (items.length === 0 || signal.aborted) return
    await saveEventNames(context, eventId)

    const files = []
    for (const item of items) {
      if (signal.aborted) return
      files.push(...(await prefetchDetails(context, item)))
    }
    if (includesFiles) await prefetchFiles(context, files, signal)
  }

  function prefetchWhileConnected({ isWifi }) {
    const controller = new AbortController()
    let isScheduled = false

    function schedulePrefetch() {
      if (isScheduled) return
      isScheduled = true
      runInOrder(() => {
        isScheduled = false
        return prefetchItems({ includesFiles: isWifi, signal: controller.signal })
      }).catch((error) => reportUnexpectedError(services, error))
    }

    const timer = setInterval(schedulePrefetch, CHECK_INTERVAL_MS)
    return combineStops(
      watchStore(store, (state) => selectStoredOpenItems(state, eventId), schedulePrefetch),
      () => clearInterval(timer),
      () => controller.abort(),
    )
  }

  return watchStore(
    store,
    (state) => selectConnection(state, 'assignedItems', eventId) === 'live' && state.connection,
    (connection) => connection && prefetchWhileConnected(connection),
  )
}
