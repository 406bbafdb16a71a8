// Saves the details of items to the phone, and reports what their files would add.
import { useEffect, useState } from 'react'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { isUnexpectedError } from '../../../utils/errorMessages.js'

/** Returns `{ estimate, error, retry }`. `estimate` is `{ fileCount, sizeBytes }`. Unmounting cancels the work. */
export function useOfflineEstimate(eventId, itemIds) {
  const { reportError } = useServices()
  const { downloads } = useSession()
  const [result, setResult] = useState(null)
  const isPending = result === null

  useEffect(() => {
    if (!isPending) return undefined

    downloads.prepareOfflineSave(eventId, itemIds).then(
      (estimate) => setResult({ estimate }),
      (error) => {
        if (error.reason === 'cancelled') return
        if (isUnexpectedError(error)) reportError(error)
        setResult({ error })
      },
    )
    return () => downloads.cancelOfflineSave()
  }, [downloads, reportError, eventId, itemIds, isPending])

  return { ...result, retry: () => setResult(null) }
}
