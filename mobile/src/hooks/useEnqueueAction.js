// Queues changes to one item and reports a failure to store them.
import { useCallback } from 'react'
import { useSession } from '../context/ServicesContext.js'
import { useSnackbar } from '../context/SnackbarContext.js'

/**
 * Returns `enqueueAction(kind, payload, { baseVersion, onError })`, which resolves to the stored action, or to null
 * after calling `onError`. The default `onError` shows a snackbar; a sheet covers the snackbar and passes its own.
 */
export function useEnqueueAction(eventId, itemId) {
  const { queue } = useSession()
  const { showError } = useSnackbar()

  return useCallback(
    async (kind, payload = {}, { baseVersion, onError = showError } = {}) => {
      try {
        return await queue.enqueueAction({ kind, eventId, itemId, payload, baseVersion })
      } catch (error) {
        onError(error)
        return null
      }
    },
    [queue, eventId, itemId, showError],
  )
}
