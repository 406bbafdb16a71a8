// Keeps the done and total counts of an ongoing event without reading its items.
import { resultReceived, resultRemoved } from '../../store/resultsSlice.js'
import {
  selectAccountConnection,
  selectEventProgress,
  selectHasAllItems,
  selectRecords,
  selectResult,
} from '../../store/storedSelectors.js'
import { QUERIES } from '../queries.js'
import { reportUnexpectedError } from './readMonitor.js'
import { runWhile, watchStore } from './watchStore.js'

// A count cannot be subscribed to. Each costs one read per 1,000 items.
const COUNT_INTERVAL_MS = 60_000

/** Returns the stop function. */
export function trackEventProgress({ store, services, cache }, eventId) {
  const address = { name: 'progress', eventId }
  let isStopped = false

  function saveProgress(progress) {
    const [saved] = selectRecords(store.getState(), 'progress', eventId)
    if (isStopped || (saved?.doneCount === progress.doneCount && saved.totalCount === progress.totalCount)) return
    cache.write(address, { records: [progress] })
    store.dispatch(resultReceived({ name: 'progress', id: eventId, records: [progress] }))
  }

  async function restoreProgress() {
    const savedResult = await cache.read(address)
    if (savedResult && !selectResult(store.getState(), 'progress', eventId)) saveProgress(savedResult.records[0])
  }

  async function fetchProgress() {
    try {
      const queries = [QUERIES.doneItems({ eventId }), QUERIES.allItems({ eventId })]
      const [doneCount, totalCount] = await Promise.all(queries.map((query) => services.database.getCount(query)))
      if (!selectHasAllItems(store.getState(), eventId)) saveProgress({ doneCount, totalCount })
    } catch (error) {
      reportUnexpectedError(services, error)
    }
  }

  function startCounting() {
    fetchProgress()
    const timer = setInterval(fetchProgress, COUNT_INTERVAL_MS)
    return () => clearInterval(timer)
  }

  restoreProgress()
  const stopCopyingFromBoard = watchStore(
    store,
    (state) => selectHasAllItems(state, eventId) && selectEventProgress(state, eventId),
    (progress) => progress && saveProgress(progress),
  )
  const stopCounting = runWhile(
    store,
    (state) => selectAccountConnection(state) === 'live' && !selectHasAllItems(state, eventId),
    startCounting,
  )

  return () => {
    isStopped = true
    stopCopyingFromBoard()
    stopCounting()
    store.dispatch(resultRemoved({ name: 'progress', id: eventId }))
  }
}
