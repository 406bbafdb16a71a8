// Submits a form as a queued action. The queue validates the payload with the domain's field schemas.
import { useState } from 'react'
import { useServices } from '../../context/ServicesContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { getErrorMessage } from '../../utils/errorMessages.js'
import { useItemContext } from './ItemContext.js'

/** `errorMessage` belongs beside the form's field. */
export function useActionForm() {
  const { dialogs, reportError } = useServices()
  const { enqueueAction } = useItemContext()
  const { runTask } = useExclusiveTask()
  const [errorMessage, setErrorMessage] = useState(null)

  function showError(error) {
    if (!error.reason) reportError(error)
    setErrorMessage(getErrorMessage(error))
  }

  /** Calls `onSaved` once the action is stored. */
  function submitAction(kind, payload, { baseVersion, onSaved }) {
    return runTask(async () => {
      if (await enqueueAction(kind, payload, { baseVersion, onError: showError })) onSaved()
    })
  }

  /** Resolves to whether the form may close, after asking the user if `hasTypedText`. */
  async function confirmClose(hasTypedText) {
    if (!hasTypedText) return true
    return dialogs.confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
  }

  return { errorMessage, showError, clearError: () => setErrorMessage(null), submitAction, confirmClose }
}
