// Converts between records, whose times are epoch milliseconds, and Firestore documents.
import { mapValues } from 'es-toolkit'
import { getFirestore, Timestamp } from 'firebase-admin/firestore'

/** Returns a reference to `id` in `collectionPath`, or to a new random id when `id` is undefined. */
export function getReference(collectionPath, id) {
  const collection = getFirestore().collection(collectionPath)
  return id === undefined ? collection.doc() : collection.doc(id)
}

/** Returns `fields` with each numeric field whose name ends in "At" converted to a Timestamp. */
export function toDocumentData(fields) {
  return mapValues(fields, (value, name) =>
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  )
}

/** Returns the record in `snapshot` with its `id`, or null when the document does not exist. */
export function toRecord(snapshot) {
  if (!snapshot.exists) return null

  const fields = mapValues(snapshot.data(), (value) => (value instanceof Timestamp ? value.toMillis() : value))
  return { id: snapshot.id, ...fields }
}

/** Adds the creation of a document to `batch`, a WriteBatch or a Transaction, and returns the record with its `id`. */
export function createDocument(batch, collectionPath, { id, ...fields }) {
  const reference = getReference(collectionPath, id)
  batch.create(reference, toDocumentData(fields))
  return { id: reference.id, ...fields }
}

/** Commits the writes that `addWrites` adds to a new batch, atomically, and returns its result. */
export async function commitBatch(addWrites) {
  const batch = getFirestore().batch()
  const result = addWrites(batch)
  await batch.commit()
  return result
}

export async function readRecord(collectionPath, id) {
  return toRecord(await getReference(collectionPath, id).get())
}

/** Returns the records in `collectionPath` whose fields equal those of `filters`. */
export async function readRecords(collectionPath, filters = {}) {
  let query = getFirestore().collection(collectionPath)
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value)
  return (await query.get()).docs.map(toRecord)
}
