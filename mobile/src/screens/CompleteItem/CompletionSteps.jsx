// Moves between the camera and the preview, and keeps their result in the completion draft.
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useServices, useSession } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { useRecoverablePick } from '../../hooks/useRecoverablePick.js'
import { getCompletionDraftKey } from '../../store/photoDrafts.js'
import { selectEvent } from '../../store/storedSelectors.js'
import { createEmptyDraft, getConfirmationBlocker } from './completionRules.js'
import PhotoStep from './PhotoStep.jsx'
import PreviewStep from './PreviewStep.jsx'

/** `draft` is undefined until a photo is chosen or skipped. `item` is undefined unless `loadState` is 'ready'. */
export default function CompletionSteps({ item, loadState, draft: savedDraft }) {
  const { mediaPicker } = useServices()
  const { attachments, drafts } = useSession()
  const { showError } = useSnackbar()
  const { isRunning, runTask } = useExclusiveTask()
  const runPick = useRecoverablePick()
  // Created once, so that baseVersion is the version on screen when the camera opened.
  const [emptyDraft] = useState(() => createEmptyDraft(item, savedDraft))
  const [isRetaking, setIsRetaking] = useState(false)

  const draft = savedDraft ?? emptyDraft
  const isPhotoRequired = useSelector((state) => selectEvent(state, draft.eventId)?.requirePhotoOnComplete ?? true)
  const blocker = getConfirmationBlocker({ item, loadState, draft, isPhotoRequired })

  function saveDraft(changedFields) {
    return drafts.setDraft(getCompletionDraftKey(draft.itemId), { ...draft, ...changedFields })
  }

  /** The previous photo is deleted only after its replacement is saved. */
  function replacePhoto(getPhoto) {
    return runTask(async () => {
      const photo = await getPhoto()
      if (!photo) return
      await saveDraft({ file: await attachments.stagePhoto(photo) })
      setIsRetaking(false)
      if (draft.file) await attachments.discardStagedFile(draft.file)
    })
  }

  function showPreview() {
    setIsRetaking(false)
    saveDraft().catch(showError)
  }

  const canUseCamera = item && item.status !== 'done'
  if (savedDraft && !(isRetaking && canUseCamera)) {
    return (
      <PreviewStep
        item={item}
        draft={draft}
        blocker={blocker}
        onNoteChange={(note) => saveDraft({ note }).catch(showError)}
        onRetake={() => setIsRetaking(true)}
      />
    )
  }
  return (
    <PhotoStep
      item={item}
      hasPhoto={draft.file !== null}
      isPhotoRequired={isPhotoRequired}
      isSaving={isRunning}
      onCapture={replacePhoto}
      onPickFromLibrary={() =>
        replacePhoto(() => runPick(mediaPicker.pickFromLibrary, { ...draft, purpose: 'completion' }))
      }
      onSkip={showPreview}
    />
  )
}
