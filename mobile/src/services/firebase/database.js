// The `database` service, on Cloud Firestore. sync/queries.js describes the query format.
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createFirestoreQuery,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore'
import pLimit from 'p-limit'
import { createErrorMapper, runRequest } from './runRequest.js'

const toAppError = createErrorMapper({
  aborted: 'network',
  cancelled: 'network',
  'deadline-exceeded': 'network',
  internal: 'network',
  'resource-exhausted': 'network',
  unavailable: 'network',
  unknown: 'network',
  'not-found': 'not_found',
  'permission-denied': 'no_access',
  unauthenticated: 'unauthenticated',
})

/** Returns the document's fields and `id`, with Timestamps as whole epoch milliseconds. */
function toRecord(documentSnapshot) {
  const record = documentSnapshot.data()
  for (const field of Object.keys(record)) {
    if (record[field] instanceof Timestamp) record[field] = Math.floor(record[field].toMillis())
  }
  record.id = documentSnapshot.id
  return record
}

/** Returns a copy of `records` with the snapshot's changes. Unchanged documents are not decoded again. */
function applyQuerySnapshot(records, querySnapshot) {
  const nextRecords = [...records]
  for (const change of querySnapshot.docChanges()) {
    if (change.type !== 'added') nextRecords.splice(change.oldIndex, 1)
    if (change.type !== 'removed') nextRecords.splice(change.newIndex, 0, toRecord(change.doc))
  }
  return nextRecords
}

export function createDatabase(firestore) {
  const runReconnect = pLimit(1)
  const runDatabaseRequest = (sendRequest) => runRequest(sendRequest, toAppError)

  function buildQuery(query, cursor) {
    const constraints = (query.where ?? []).map((filter) => where(...filter))
    if (query.orderBy) constraints.push(orderBy(...query.orderBy))
    if (cursor) constraints.push(startAfter(cursor))
    if (query.limit) constraints.push(limit(query.limit))
    return createFirestoreQuery(collection(firestore, query.collectionPath), ...constraints)
  }

  return {
    /** Reads from the server. Pass `nextCursor` as `cursor` for the next page; it is null after the last one. */
    async getPage(query, cursor = null) {
      const { docs } = await runDatabaseRequest(() => getDocsFromServer(buildQuery(query, cursor)))
      return { records: docs.map(toRecord), nextCursor: docs.length === query.limit ? docs.at(-1) : null }
    },

    async getCount(query) {
      const snapshot = await runDatabaseRequest(() => getCountFromServer(buildQuery(query)))
      return snapshot.data().count
    },

    /**
     * Calls `onRecords` with each result that the server confirms, in which unchanged records keep their identity, and
     * `onStale` when the SDK is not in sync with the server. The subscription ends with `onError`.
     */
    subscribe(query, { onRecords, onStale, onError }) {
      let records = []

      function receiveSnapshot(snapshot) {
        if (query.documentPath) records = snapshot.exists() ? [toRecord(snapshot)] : []
        else records = applyQuerySnapshot(records, snapshot)

        if (snapshot.metadata.fromCache) onStale()
        else if (!snapshot.metadata.hasPendingWrites) onRecords(records)
      }

      const target = query.documentPath ? doc(firestore, query.documentPath) : buildQuery(query)
      return onSnapshot(target, { includeMetadataChanges: true }, receiveSnapshot, (error) =>
        onError(toAppError(error)),
      )
    },

    /** Replaces the SDK's connection now, where it would wait up to 90 s. Subscriptions resume by themselves. */
    reconnect() {
      return runDatabaseRequest(() =>
        runReconnect(async () => {
          await disableNetwork(firestore)
          await enableNetwork(firestore)
        }),
      )
    },

    setDocument: (path, data) => runDatabaseRequest(() => setDoc(doc(firestore, path), data)),
    updateDocument: (path, data) => runDatabaseRequest(() => updateDoc(doc(firestore, path), data)),
    deleteDocument: (path) => runDatabaseRequest(() => deleteDoc(doc(firestore, path))),

    updateDocuments(updates) {
      const batch = writeBatch(firestore)
      for (const { path, data } of updates) batch.update(doc(firestore, path), data)
      return runDatabaseRequest(() => batch.commit())
    },
  }
}
