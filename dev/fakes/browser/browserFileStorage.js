// fileStorage for the browser preview. Files live in IndexedDB, so they survive a reload and their URIs do not.
import { del, get, keys, set } from 'idb-keyval'
import { createFakeFileStorage } from '../createFakeFileStorage.js'

const objectUrlsByPath = new Map()

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrlsByPath.get(path))
  objectUrlsByPath.delete(path)
}

export const browserFileStorage = createFakeFileStorage({
  read: (path) => get(path),
  listPaths: () => keys(),

  /** Fetching an object URL from before a reload rejects, which corresponds to a missing file. */
  readUri: (uri) =>
    fetch(uri).then(
      async (response) => new Uint8Array(await response.arrayBuffer()),
      () => undefined,
    ),

  async write(path, bytes) {
    await set(path, bytes)
    revokeObjectUrl(path)
  },

  async delete(path) {
    await del(path)
    revokeObjectUrl(path)
  },

  async getUri(path) {
    const bytes = await get(path)
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(new Blob([bytes])))
    return objectUrlsByPath.get(path)
  },
})
