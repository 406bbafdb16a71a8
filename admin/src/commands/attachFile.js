// The attach-file command.
import { basename } from 'node:path'
import { createObjectStore, readObjectStoreConfig } from '@rigday/backend/src/services/objectStore.js'
import { LIMITS } from '@rigday/domain'
import mime from 'mime'
import { ORGANIZER } from '../records/activity.js'
import { commitBatch, readRecords } from '../records/documents.js'
import { addAttachment, removeAttachment, uploadFile } from '../records/files.js'
import { requireItem } from '../records/queries.js'
import { readInputFile } from '../sheets/readInputFile.js'

export async function runAttachFile(itemNumber, path, { eventId, terminal }) {
  const objectStore = createObjectStore(readObjectStoreConfig(process.env))
  const body = await readInputFile(path, LIMITS.fileSizeBytes)
  const item = await requireItem(eventId, itemNumber)
  const name = basename(path).normalize('NFC')
  const mimeType = mime.getType(name) ?? 'application/octet-stream'

  const earlierFiles = await readRecords(`items/${item.id}/files`, { name, uploaderId: ORGANIZER.id })
  const file = await uploadFile(objectStore, item, { uploader: ORGANIZER, name, mimeType, body })
  await commitBatch((batch) => {
    for (const earlierFile of earlierFiles) removeAttachment(batch, item, earlierFile)
    addAttachment(batch, item, file)
  })
  terminal.printLine(`${earlierFiles.length > 0 ? 'Replaced' : 'Attached'} ${name} on #${itemNumber} ${item.title}.`)
}
