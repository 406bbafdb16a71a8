// What the user can do with a completion draft. Nothing here waits for the network.
import { useNavigation } from '@react-navigation/native'
import { useServices, useSession } from '../../context/ServicesContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { usePostNote } from '../../hooks/usePostNote.js'
import { useShareStagedFile } from '../../hooks/useShareStagedFile.js'
import { getCompletionDraftKey } from '../../store/photoDrafts.js'
import { confirmDiscard } from '../../utils/confirmDiscard.js'

export function useDraftActions({ eventId, itemId, baseVersion, note, file }) {
  const navigation = useNavigation()
  const { dialogs } = useServices()
  const { attachments, drafts, queue } = useSession()
  const { runTask } = useExclusiveTask()
  const postNote = usePostNote()
  const shareStagedFile = useShareStagedFile()
  const text = note.trim()

  // The screen closes first: without a draft it would start the camera again.
  function closeDraft() {
    navigation.goBack()
    return drafts.clearDraft(getCompletionDraftKey(itemId))
  }

  async function confirmCompletion() {
    await queue.enqueueAction({ kind: 'completeItem', eventId, itemId, baseVersion, payload: { note, file } })
    await closeDraft()
  }

  async function attachToItem() {
    if (file) await queue.enqueueAction({ kind: 'addFile', eventId, itemId, payload: { file } })
    if (text) await postNote({ eventId, itemId, note })
    await closeDraft()
  }

  async function discardDraft() {
    if (!(await confirmDiscard(dialogs, { file, text }))) return
    await closeDraft()
    if (file) await attachments.discardStagedFile(file)
  }

  return {
    confirmCompletion: () => runTask(confirmCompletion),
    attachToItem: () => runTask(attachToItem),
    sharePhoto: () => shareStagedFile(file),
    discardDraft: () => runTask(discardDraft),
  }
}
