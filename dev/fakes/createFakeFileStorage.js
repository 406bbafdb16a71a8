// fileStorage on top of any blob store, with transfers through fetch.
import {
  createFileMissingError,
  createHttpStatusError,
  createTransferError,
} from '@rigday/mobile/src/services/fileErrors.js'
import { assertRelativePath } from '@rigday/mobile/src/services/filePaths.js'

async function fetchBytes(url, options) {
  let response
  let bytes
  try {
    response = await fetch(url, options)
    bytes = new Uint8Array(await response.arrayBuffer())
  } catch (error) {
    throw createTransferError(error, options.signal)
  }
  if (!response.ok) throw createHttpStatusError(options.method, response.status)
  return bytes
}

/**
 * `disk` has `read(path)` and `readUri(uri)`, which return a Uint8Array or undefined, and `write(path, bytes)`,
 * `delete(path)`, `listPaths()` and `getUri(path)`.
 */
export function createFakeFileStorage(disk) {
  async function readSource(sourceUri) {
    const bytes = await disk.readUri(sourceUri)
    if (!bytes) throw createFileMissingError(sourceUri)
    return bytes
  }

  async function listDescendants(directoryPath) {
    const paths = await disk.listPaths()
    return paths.filter((path) => path.startsWith(`${directoryPath}/`))
  }

  return {
    async importFile(sourceUri, path) {
      assertRelativePath(path)
      await disk.write(path, await readSource(sourceUri))
    },

    async getSizeBytes(sourceUri) {
      return (await readSource(sourceUri)).byteLength
    },

    async getUri(path) {
      assertRelativePath(path)
      return (await disk.read(path)) ? disk.getUri(path) : null
    },

    async remove(path) {
      assertRelativePath(path)
      for (const filePath of [path, ...(await listDescendants(path))]) await disk.delete(filePath)
    },

    async list(directoryPath) {
      assertRelativePath(directoryPath)
      const paths = await listDescendants(directoryPath)
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split('/')[0]))]
    },

    async upload(path, { url, headers, signal, onProgress }) {
      assertRelativePath(path)
      const body = await disk.read(path)
      if (!body) throw createFileMissingError(path)

      onProgress?.(0)
      await fetchBytes(url, { method: 'PUT', headers, body, signal })
      onProgress?.(1)
    },

    async download(url, path, { signal, onProgress } = {}) {
      assertRelativePath(path)
      onProgress?.(0)
      const bytes = await fetchBytes(url, { method: 'GET', signal })
      await disk.write(path, bytes)
      onProgress?.(1)
      return { sizeBytes: bytes.byteLength }
    },
  }
}
