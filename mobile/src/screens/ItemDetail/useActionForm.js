// Submits a form as a queued action. The queue validates the payload with the domain's field schemas.
import { useState } from 'react'
import { useServices } from '../../context/ServicesContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { confirmDiscard } from '../../utils/confirmDiscard.js'
import { getErrorMessage, isUnexpectedError } from '../../utils/errorMessages.js'
import { useItemContext } from './ItemContext.js'

/** `errorMessage` belongs beside the form's field. */
export function useActionForm() {
  const { dialogs, reportError } = useServices()
  const { enqueueAction } = useItemContext()
  const { runTask } = useExclusiveTask()
  const [errorMessage, setErrorMessage] = useState(null)

  function showError(error) {
    if (isUnexpectedError(error)) reportError(error)
    setErrorMessage(getErrorMessage(error))
  }

  /** Calls `onSaved` once the action is stored. */
  function submitAction(kind, payload, { baseVersion, onSaved }) {
    return runTask(async () => {
      if (await enqueueAction(kind, payload, { baseVersion, onError: showError })) onSaved()
    })
  }

  /** Resolves to whether the form may close. It asks the user unless `unsavedText` is blank. */
  function confirmClose(unsavedText) {
    return confirmDiscard(dialogs, { text: unsavedText.trim() })
  }

  return { errorMessage, showError, clearError: () => setErrorMessage(null), submitAction, confirmClose }
}
