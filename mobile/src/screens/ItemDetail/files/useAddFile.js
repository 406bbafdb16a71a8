// Picks a file, copies it into the app's storage and queues its upload.
import { useState } from 'react'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useExclusiveTask } from '../../../hooks/useExclusiveTask.js'
import { useRecoverablePick } from '../../../hooks/useRecoverablePick.js'
import { useItemContext } from '../ItemContext.js'

const REFUSAL_REASONS = ['invalid_input', 'camera_denied', 'image_unreadable']

/**
 * Returns `addFile(source)` for 'camera', 'library' or 'documents', the `activeSource` while that runs, and `refusal`,
 * the error of a pick that cannot be attached. Any other error shows in a snackbar.
 */
export function useAddFile(onAdded) {
  const { mediaPicker } = useServices()
  const { attachments } = useSession()
  const { item, enqueueAction } = useItemContext()
  const { isRunning, runTask } = useExclusiveTask()
  const runPick = useRecoverablePick()
  const [latestSource, setLatestSource] = useState(null)
  const [refusal, setRefusal] = useState(null)

  /** Resolves to the staged file, or to null when the user cancels. */
  async function pickFile(source) {
    if (source === 'documents') {
      const documentPick = await mediaPicker.pickDocument()
      return documentPick && attachments.stageDocument(documentPick)
    }
    const openPicker = source === 'camera' ? mediaPicker.takePhoto : mediaPicker.pickFromLibrary
    const photoPick = await runPick(openPicker, { eventId: item.eventId, itemId: item.id, purpose: 'attachment' })
    return photoPick && attachments.stagePhoto(photoPick)
  }

  async function enqueueUpload(file) {
    if (await enqueueAction('addFile', { file })) onAdded()
    else await attachments.discardStagedFile(file)
  }

  async function addFile(source) {
    setLatestSource(source)
    setRefusal(null)
    try {
      const file = await pickFile(source)
      if (file) await enqueueUpload(file)
    } catch (error) {
      if (!REFUSAL_REASONS.includes(error.reason)) throw error
      setRefusal(error)
    }
  }

  return { addFile: (source) => runTask(() => addFile(source)), activeSource: isRunning ? latestSource : null, refusal }
}
