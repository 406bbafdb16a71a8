// Keeps a query's result in the store while it is open: first from the cache, then from a subscription.
import { resultReceived, resultRemoved } from '../../store/resultsSlice.js'
import { selectResult } from '../../store/storedSelectors.js'
import { createReadMonitor } from './readMonitor.js'
import { getPageSize, getResultQuery, toResult } from './resultDefinitions.js'

function startResult(context, address, id) {
  const { store, services, cache, userId } = context
  const { name } = address
  const monitor = createReadMonitor(context, { name, id }, subscribe)
  let recordLimit = getPageSize(name)
  let unsubscribe = null
  let isStopped = false

  function receiveRecords(serverRecords) {
    const result = toResult(name, serverRecords, recordLimit)
    cache.write(address, result)
    store.dispatch(resultReceived({ name, id, ...result }))
    if (!isStopped) monitor.setStatus('live')
  }

  function subscribe() {
    if (isStopped) return
    unsubscribe?.()
    unsubscribe = services.database.subscribe(getResultQuery(address, userId, recordLimit), {
      onRecords: receiveRecords,
      onStale: monitor.markWaiting,
      onError: monitor.markFailed,
    })
    monitor.markWaiting()
  }

  async function restoreAndSubscribe() {
    const savedResult = await cache.read(address)
    if (savedResult && !isStopped) store.dispatch(resultReceived({ name, id, ...savedResult }))
    subscribe()
  }

  restoreAndSubscribe().catch(monitor.markFailed)

  return {
    // One subscription keeps every loaded record live. Doubling its limit keeps the total reads linear.
    loadMore() {
      const result = selectResult(store.getState(), name, id)
      if (!unsubscribe || !result?.hasMore || result.records.length < recordLimit) return
      recordLimit = result.records.length * 2
      monitor.restart()
    },

    stop() {
      isStopped = true
      unsubscribe?.()
      monitor.stop()
      store.dispatch(resultRemoved({ name, id }))
    },
  }
}

/** `address` is `{ name, eventId?, itemId? }`, where `name` is a key of QUERIES. Returns the close function. */
export function openResult(context, address) {
  const id = address.itemId ?? address.eventId ?? context.userId
  return context.resources.acquire(`${address.name}/${id}`, () => startResult(context, address, id))
}

export function loadMoreRecords(context, name, id) {
  context.resources.get(`${name}/${id}`)?.loadMore()
}
