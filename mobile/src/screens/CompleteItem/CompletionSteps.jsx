// Moves between the camera and the preview, and keeps their result in the completion draft.
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useServices, useSession } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { useRecoverablePick } from '../../hooks/useRecoverablePick.js'
import { getCompletionDraftKey } from '../../store/photoDrafts.js'
import { selectEvent } from '../../store/storedSelectors.js'
import { canStartCompletion, createEmptyDraft, getConfirmationBlocker } from './completionRules.js'
import PhotoStep from './PhotoStep.jsx'
import PreviewStep from './PreviewStep.jsx'

/** `savedDraft` is undefined until there is a photo or a note. `item` is undefined unless `loadState` is 'ready'. */
export default function CompletionSteps({ item, loadState, savedDraft }) {
  const { mediaPicker } = useServices()
  const { attachments, drafts } = useSession()
  const { showError } = useSnackbar()
  const { isRunning, runTask } = useExclusiveTask()
  const runPick = useRecoverablePick()
  // Created once, so that baseVersion is the version that was on screen when the camera opened.
  const [emptyDraft] = useState(() => createEmptyDraft(item, savedDraft))
  const [step, setStep] = useState(savedDraft ? 'preview' : 'photo')

  const draft = savedDraft ?? emptyDraft
  const isPhotoRequired = useSelector((state) => selectEvent(state, draft.eventId)?.requirePhotoOnComplete ?? true)

  function saveDraft({ file = draft.file, note = draft.note }) {
    const key = getCompletionDraftKey(draft.itemId)
    return file || note ? drafts.setDraft(key, { ...draft, file, note }) : drafts.clearDraft(key)
  }

  /** `getPhoto` resolves to `{ uri }` or null. The previous photo is deleted only after the new one is saved. */
  function replacePhoto(getPhoto) {
    return runTask(async () => {
      const photo = await getPhoto()
      if (!photo) return
      await saveDraft({ file: await attachments.stagePhoto(photo) })
      setStep('preview')
      if (draft.file) await attachments.discardStagedFile(draft.file)
    })
  }

  function pickFromLibrary() {
    return runPick(mediaPicker.pickFromLibrary, { ...draft, purpose: 'completion' })
  }

  if (step === 'photo' && canStartCompletion(item)) {
    return (
      <PhotoStep
        item={item}
        hasPhoto={draft.file !== null}
        isPhotoRequired={isPhotoRequired}
        isSaving={isRunning}
        onCapture={replacePhoto}
        onPickFromLibrary={() => replacePhoto(pickFromLibrary)}
        onSkip={() => setStep('preview')}
      />
    )
  }
  return (
    <PreviewStep
      item={item}
      draft={draft}
      blocker={getConfirmationBlocker({ item, loadState, draft, isPhotoRequired })}
      onNoteChange={(note) => saveDraft({ note }).catch(showError)}
      onRetake={() => setStep('photo')}
    />
  )
}
