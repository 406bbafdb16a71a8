// Keeps a board current by reading only what changed after a cursor, never the whole event again.
import { AppError } from '@rigday/domain'
import { QUERIES } from '../queries.js'
import { createBoardReplica } from './boardReplica.js'
import { createReadMonitor, reportUnexpectedError } from './readMonitor.js'

// `updatedAt` is the time of a write's request, which can precede its commit.
const CURSOR_OVERLAP_MS = 60_000
const FIRST_PAGE_SIZE = 100
const PAGE_SIZE = 500
// The SDK's cost for one change grows with the size of the subscription's result.
const MAX_SUBSCRIBED_RECORD_COUNT = 500

function assertNotAborted(signal) {
  if (signal.aborted) throw new AppError('cancelled', 'The board synchronization was stopped or restarted')
}

export function startBoardSync(context, eventId) {
  const { auth, database } = context.services
  const replica = createBoardReplica(context, eventId)
  const monitor = createReadMonitor(context, { name: 'board', id: eventId }, syncBoard)
  let runController = null
  let isRestored = false
  // A retry continues the first fetch from `pageCursor`, so a weak connection still finishes it.
  let firstFetch = null
  let tokenRefreshTimer = null

  /** Pages are read at different times. The subscription from `syncedAt`, which precedes them all, corrects that. */
  async function fetchAllItems(syncedAt, signal) {
    firstFetch ??= { syncedAt, pageCursor: null }
    do {
      const query = { ...QUERIES.allItems({ eventId }), limit: firstFetch.pageCursor ? PAGE_SIZE : FIRST_PAGE_SIZE }
      const { records, nextCursor } = await database.getPage(query, firstFetch.pageCursor)
      assertNotAborted(signal)
      firstFetch.pageCursor = nextCursor
      monitor.setStatus('connecting')
      replica.addFirstFetchPage(records)
    } while (firstFetch.pageCursor)
    assertNotAborted(signal)
    replica.finishFirstFetch(firstFetch.syncedAt)
  }

  async function fetchAllPages(query, signal, pageCursor = null) {
    const { records, nextCursor } = await database.getPage({ ...query, limit: PAGE_SIZE }, pageCursor)
    assertNotAborted(signal)
    monitor.setStatus('connecting')
    return nextCursor ? records.concat(await fetchAllPages(query, signal, nextCursor)) : records
  }

  async function fetchChanges(syncedAt, signal) {
    const parameters = { eventId, sinceMs: replica.getLastSyncAt() }
    const [fetchedRecords, tombstones] = await Promise.all([
      fetchAllPages(QUERIES.changedItems(parameters), signal),
      fetchAllPages(QUERIES.tombstones(parameters), signal),
    ])
    assertNotAborted(signal)
    // An item that changes between two pages is in both, and the later copy is the newer one.
    const recordsById = new Map(fetchedRecords.map((record) => [record.id, record]))
    replica.applyChanges({ records: [...recordsById.values()], tombstones, syncedAt })
  }

  /** A new token moves the cursor past a bulk change, such as an import, once the overlap has elapsed. */
  function scheduleTokenRefresh() {
    tokenRefreshTimer ??= setTimeout(() => {
      tokenRefreshTimer = null
      auth.refreshToken().catch((error) => reportUnexpectedError(context.services, error))
    }, 2 * CURSOR_OVERLAP_MS)
  }

  function subscribeToChanges(signal) {
    const staleQueryNames = new Set(['changedItems', 'tombstones'])
    const appliedRecords = new WeakSet()

    function subscribe(queryName, applyRecords) {
      const unsubscribe = database.subscribe(QUERIES[queryName]({ eventId, sinceMs: replica.getLastSyncAt() }), {
        onRecords(records) {
          if (records.length > MAX_SUBSCRIBED_RECORD_COUNT) scheduleTokenRefresh()
          const newRecords = records.filter((record) => !appliedRecords.has(record))
          for (const record of newRecords) appliedRecords.add(record)
          applyRecords(newRecords)
          staleQueryNames.delete(queryName)
          if (staleQueryNames.size === 0 && !signal.aborted) monitor.setStatus('live')
        },
        onStale() {
          staleQueryNames.add(queryName)
          monitor.markWaiting()
        },
        onError: failRun,
      })
      signal.addEventListener('abort', unsubscribe)
    }

    subscribe('changedItems', (records) => replica.applyChanges({ records }))
    subscribe('tombstones', (tombstones) => replica.applyChanges({ tombstones }))
    monitor.markWaiting()
  }

  function failRun(error) {
    runController.abort()
    monitor.markFailed(error)
  }

  async function syncBoard() {
    runController?.abort()
    runController = new AbortController()
    const { signal } = runController
    try {
      if (!isRestored) await replica.restore(signal)
      assertNotAborted(signal)
      isRestored = true
      monitor.markWaiting()

      // The token's issue time is server time, so the cursor does not depend on the phone's clock.
      const syncedAt = (await auth.getTokenIssuedAtMs()) - CURSOR_OVERLAP_MS
      assertNotAborted(signal)
      if (replica.getLastSyncAt() === null) await fetchAllItems(syncedAt, signal)
      else if (replica.getLastSyncAt() < syncedAt) await fetchChanges(syncedAt, signal)

      assertNotAborted(signal)
      subscribeToChanges(signal)
    } catch (error) {
      if (!signal.aborted) failRun(error)
    }
  }

  const unsubscribeFromToken = auth.onTokenChange(monitor.restart)
  syncBoard()

  return {
    stop() {
      runController.abort()
      unsubscribeFromToken()
      clearTimeout(tokenRefreshTimer)
      monitor.stop()
      replica.unload()
    },
  }
}
