// In-memory fileStorage whose absolute paths change between launches, as they do on iOS.
import { AppError } from '@rigday/domain'
import { createFakeFileStorage } from './createFakeFileStorage.js'

export function createMemoryFileStorage() {
  const documentsByPath = new Map()
  const cacheFilesByUri = new Map()
  let launchCount = 1
  let isFull = false

  const getContainerUri = () => `file:///containers/launch-${launchCount}`
  const getDocumentUri = (path) => `${getContainerUri()}/Documents/${path}`

  function readBytes(uri) {
    const documentsUri = getDocumentUri('')
    return uri.startsWith(documentsUri) ? documentsByPath.get(uri.slice(documentsUri.length)) : cacheFilesByUri.get(uri)
  }

  function writeDocument(path, bytes) {
    if (isFull) throw new AppError('storage_full', `No space is left for ${path}`)
    documentsByPath.set(path, bytes)
  }

  return {
    ...createFakeFileStorage({
      read: (path) => documentsByPath.get(path),
      readUri: readBytes,
      write: writeDocument,
      delete: (path) => documentsByPath.delete(path),
      listPaths: () => [...documentsByPath.keys()],
      getUri: getDocumentUri,
    }),

    /** Returns the Uint8Array at `uri`, or undefined. */
    readBytes,

    /** Writes `bytes` to the cache directory, as the camera and the pickers do, and returns the URI. */
    createSourceFile(bytes) {
      const uri = `${getContainerUri()}/Caches/source-${cacheFilesByUri.size}`
      cacheFilesByUri.set(uri, Buffer.from(bytes))
      return uri
    },

    /** Moves the document directory and purges the cache, so that every earlier URI is invalid. */
    relaunch() {
      launchCount += 1
      cacheFilesByUri.clear()
    },

    setFull(nextIsFull) {
      isFull = nextIsFull
    },
  }
}
