// Copies picked files out of the purgeable cache into the user's upload directory, and deletes them from it.
import { fileInputSchema, LIMITS, mimeTypeSchema, parseInput } from '@rigday/domain'
import * as v from 'valibot'
import { selectDrafts } from '../../store/draftsSlice.js'
import { selectIsFileQueued } from '../../store/queueSelectors.js'
import { selectQueuedActions } from '../../store/queueSlice.js'

const JPEG_QUALITY = 0.8
const FALLBACK_MIME_TYPE = 'application/octet-stream'
const EXTENSION_PATTERN = /\.\w{1,10}$/
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/

/** Returns a display name within the length limit, which ends in `newExtension` if given and else in its own. */
function getFileName(pickedName, { fallbackStem, newExtension }) {
  const name = pickedName?.trim() ?? ''
  const extension = newExtension ?? EXTENSION_PATTERN.exec(name)?.[0] ?? ''
  const stem = name.replace(EXTENSION_PATTERN, '') || fallbackStem
  return (
    stem.slice(0, LIMITS.fileNameLength - extension.length).replace(TRAILING_HIGH_SURROGATE_PATTERN, '') + extension
  )
}

export function createAttachments({ services, store, userId, stopSignal, reportError }) {
  const { fileStorage, imageProcessor } = services
  const uploadDirectory = `uploads/${userId}`

  // A file that cannot be removed now is removed by the next removeOrphanedFiles.
  async function removeFile(fileId) {
    if (!stopSignal.aborted) await fileStorage.remove(`${uploadDirectory}/${fileId}`).catch(reportError)
  }

  /** Validates the sizes before it copies anything. Paths consist of ids, never of `name`. */
  async function stageFile({ name, mimeType, uri, thumbnailUri = null, pathExtension = '' }) {
    const file = parseInput(fileInputSchema, {
      id: services.createId(),
      name,
      mimeType,
      sizeBytes: await fileStorage.getSizeBytes(uri),
      thumbnailSizeBytes: thumbnailUri && (await fileStorage.getSizeBytes(thumbnailUri)),
    })
    const path = `${uploadDirectory}/${file.id}/original${pathExtension}`
    const thumbnailPath = thumbnailUri && `${uploadDirectory}/${file.id}/thumbnail${pathExtension}`
    try {
      await fileStorage.importFile(uri, path)
      if (thumbnailUri) await fileStorage.importFile(thumbnailUri, thumbnailPath)
    } catch (error) {
      await removeFile(file.id)
      throw error
    }
    return { ...file, path, thumbnailPath }
  }

  const attachments = {
    async stagePhoto({ uri, name }) {
      const photo = await imageProcessor.resizeToJpeg(uri, {
        maxEdgePixels: LIMITS.photoEdgePixels,
        quality: JPEG_QUALITY,
      })
      const thumbnail = await imageProcessor.resizeToJpeg(photo.uri, {
        maxEdgePixels: LIMITS.thumbnailEdgePixels,
        quality: JPEG_QUALITY,
      })
      return stageFile({
        name: getFileName(name, { fallbackStem: 'Photo', newExtension: '.jpg' }),
        mimeType: 'image/jpeg',
        uri: photo.uri,
        thumbnailUri: thumbnail.uri,
        pathExtension: '.jpg',
      })
    },

    stageDocument({ uri, name, mimeType }) {
      return stageFile({
        name: getFileName(name, { fallbackStem: 'Document' }),
        mimeType: v.is(mimeTypeSchema, mimeType) ? mimeType : FALLBACK_MIME_TYPE,
        uri,
      })
    },

    /** Does nothing while a queued action refers to `file`. */
    async discardStagedFile(file) {
      if (!selectIsFileQueued(store.getState(), file.id)) await removeFile(file.id)
    },
  }

  /** Runs before the session is usable, so no screen holds a file that it has not yet put in a draft or an action. */
  async function removeOrphanedFiles() {
    const state = store.getState()
    // An unreadable entry may refer to any of the files.
    if (selectQueuedActions(state).some(({ kind }) => kind === 'unreadable')) return

    const draftFileIds = Object.values(selectDrafts(state)).map((draft) => draft?.file?.id)
    for (const fileId of await fileStorage.list(uploadDirectory)) {
      if (!draftFileIds.includes(fileId) && !selectIsFileQueued(state, fileId)) await removeFile(fileId)
    }
  }

  return { attachments, removeOrphanedFiles }
}
