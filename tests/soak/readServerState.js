// Reads the result of a scenario with the Admin SDK and from the object store.
import { readRecords } from '../../admin/src/records/documents.js'
import { readObjectText } from '../support/writePath/readObjectText.js'

async function addSections(item) {
  const readSection = (name) => readRecords(`items/${item.id}/${name}`, {})
  const [checklist, comments, fileRecords] = await Promise.all(['checklist', 'comments', 'files'].map(readSection))
  const files = await Promise.all(
    fileRecords.map(async (file) => ({ ...file, content: await readObjectText(file.storageKey) })),
  )
  return { ...item, checklist, comments, files }
}

/** Returns the event's `items` with their sections, and the `activity` of `itemIds`, which outlives a deleted item. */
export async function readServerState(eventId, itemIds) {
  const items = await Promise.all((await readRecords('items', { eventId })).map(addSections))
  const activity = await Promise.all([...new Set(itemIds)].map((itemId) => readRecords(`items/${itemId}/activity`, {})))
  return { items, activity: activity.flat() }
}
