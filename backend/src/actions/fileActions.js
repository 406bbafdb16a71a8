// Handlers of the actions on an item's files.
import { AppError, isCurrentCompletionPhoto } from '@rigday/domain'
import { getItemSubcollection } from '../services/documents.js'
import { assertUploaded, getFileObjects } from './uploads.js'

/** Creates the File record of `action.payload.file` and returns it. `kind` is 'attachment' or 'completion'. */
export function createFile({ transaction, action, member, missingKeys, occurredAt, updatedAt }, kind) {
  assertUploaded(missingKeys)

  const { file } = action.payload
  const { original, thumbnail } = getFileObjects(action, file)
  const fields = {
    itemId: action.itemId,
    uploaderId: member.userId,
    uploaderName: member.displayName,
    name: file.name,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    storageKey: original.key,
    thumbnailKey: thumbnail?.key ?? null,
    kind,
    uploadState: 'uploaded',
    createdAt: occurredAt,
    updatedAt,
  }
  transaction.create(getItemSubcollection(action.itemId, 'files').doc(file.id), fields)
  return { id: file.id, ...fields }
}

export function addFile(context) {
  const file = createFile(context, 'attachment')
  return { type: 'file_added', data: { fileId: file.id, name: file.name, thumbnailKey: file.thumbnailKey } }
}

/** The file trigger removes the stored objects. */
export function deleteFile({ transaction, item, record: file, recordReference }) {
  if (isCurrentCompletionPhoto(item, file)) {
    throw new AppError('completion_photo_in_use', `File ${file.id} is the photo of the current completion`)
  }
  transaction.delete(recordReference)
  return { type: 'file_removed', data: { name: file.name } }
}
