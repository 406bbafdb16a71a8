// The `database` service in memory, with the two item triggers that the read path relies on. It has no security rules.
import { AppError } from '@rigday/domain'
import { runQuery } from './runQuery.js'

const isItemPath = (path) => /^items\/[^/]+$/.test(path)
const areSameRecords = (left, right) =>
  left?.length === right.length && left.every((record, index) => record === right[index])

/** Applies an update in which a key such as 'a.b' sets one field of the map `a`. */
function mergeFields(record, fields) {
  const merged = { ...record }
  for (const [fieldPath, value] of Object.entries(fields)) {
    const [field, nestedField] = fieldPath.split('.')
    merged[field] = nestedField ? { ...merged[field], [nestedField]: value } : value
  }
  return merged
}

/** `server` is `{ isReachable, timeMs, assertReachable() }`. */
export function createMemoryDatabase(server) {
  const recordsByPath = new Map()
  const subscriptions = new Set()
  const failingPathPrefixes = new Set()
  const reads = []

  function readRecords(query, cursor) {
    const path = query.documentPath ?? query.collectionPath
    if ([...failingPathPrefixes].some((prefix) => path.startsWith(prefix))) {
      throw new AppError('no_access', `Reads of ${path} are set to fail`)
    }
    return runQuery(recordsByPath, query, cursor)
  }

  function deliver(subscription) {
    const { query, observer, records: previousRecords } = subscription
    if (!server.isReachable) {
      subscription.records = null
      return observer.onStale()
    }
    try {
      subscription.records = readRecords(query)
    } catch (error) {
      subscriptions.delete(subscription)
      return observer.onError(error)
    }
    if (areSameRecords(previousRecords, subscription.records)) return undefined
    reads.push({ query, records: subscription.records.filter((record) => !previousRecords?.includes(record)) })
    return observer.onRecords(subscription.records)
  }

  /** Like the SDK, it never calls an observer synchronously. */
  function notify() {
    Promise.resolve().then(() => subscriptions.forEach(deliver))
  }

  function setDocument(path, data) {
    const fields = Object.entries(data).map(([field, value]) => [
      field,
      value instanceof Date ? value.getTime() : value,
    ])
    const record = { ...Object.fromEntries(fields), id: path.split('/').at(-1) }
    if (isItemPath(path)) record.updatedAt ??= server.timeMs
    recordsByPath.set(path, record)
    notify()
  }

  function deleteDocument(path) {
    const record = recordsByPath.get(path)
    recordsByPath.delete(path)
    if (record && isItemPath(path)) {
      setDocument(`itemTombstones/${record.id}`, { eventId: record.eventId, deletedAt: server.timeMs })
    }
    notify()
  }

  async function updateDocuments(updates) {
    server.assertReachable()
    const missingUpdate = updates.find(({ path }) => !recordsByPath.has(path))
    if (missingUpdate) throw new AppError('not_found', `No document at ${missingUpdate.path}`)
    for (const { path, data } of updates) setDocument(path, mergeFields(recordsByPath.get(path), data))
  }

  const service = {
    async getPage(query, cursor) {
      server.assertReachable()
      const records = readRecords(query, cursor)
      reads.push({ query, records })
      return { records, nextCursor: records.length === query.limit ? records.at(-1) : null }
    },
    async getCount(query) {
      server.assertReachable()
      return readRecords(query).length
    },
    subscribe(query, observer) {
      const subscription = { query, observer, records: null }
      subscriptions.add(subscription)
      notify()
      return () => subscriptions.delete(subscription)
    },
    reconnect: async () => notify(),
    async setDocument(path, data) {
      server.assertReachable()
      setDocument(path, data)
    },
    async deleteDocument(path) {
      server.assertReachable()
      deleteDocument(path)
    },
    updateDocument: (path, data) => updateDocuments([{ path, data }]),
    updateDocuments,
  }

  const controls = {
    setDocument,
    deleteDocument,
    getDocument: (path) => recordsByPath.get(path),
    getSubscriptionCount: () => subscriptions.size,
    /** Lists `{ query, records }` for each page, and for each snapshot with its new or changed records. */
    reads,

    /** Makes reads of paths that start with `pathPrefix` fail. Returns a function that ends the failure. */
    failReads(pathPrefix) {
      failingPathPrefixes.add(pathPrefix)
      notify()
      return () => failingPathPrefixes.delete(pathPrefix)
    },
  }

  return { service, controls, notify }
}
