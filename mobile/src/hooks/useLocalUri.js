// Resolves a stored or staged file to a uri on this phone.
import { useEffect, useState } from 'react'
import { AppError } from '@rigday/domain'
import { useSelector } from 'react-redux'
import { useServices, useSession } from '../context/ServicesContext.js'
import { selectAccountConnection } from '../store/storedSelectors.js'

/**
 * Returns `{ uri, error, retry }` for the staged file at `path`, or else for the download of `storageKey`.
 * A failed download is tried again when the connection returns.
 */
export function useLocalUri({ storageKey, path }) {
  const { fileStorage } = useServices()
  const { downloads } = useSession()
  const isLive = useSelector(selectAccountConnection) === 'live'
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState({})

  // A recycled list row keeps its state, so a result counts only for the file that produced it.
  const source = path ?? storageKey
  const { uri = null, error = null } = result.source === source ? result : {}

  useEffect(() => {
    if (!source || uri) return undefined

    const controller = new AbortController()
    const { signal } = controller

    async function resolveUri() {
      if (!path) return downloads.getFileUri({ storageKey }, { signal })
      const stagedUri = await fileStorage.getUri(path)
      if (!stagedUri) throw new AppError('file_missing', `No file at path ${path}`)
      return stagedUri
    }

    resolveUri().then(
      (resolvedUri) => !signal.aborted && setResult({ source, uri: resolvedUri }),
      (resolveError) => !signal.aborted && setResult({ source, error: resolveError }),
    )
    return () => controller.abort()
  }, [source, uri, path, storageKey, downloads, fileStorage, isLive, attemptCount])

  function retry() {
    setResult({})
    setAttemptCount(attemptCount + 1)
  }

  return { uri, error, retry }
}
