// In-memory `auth`, `database`, `functions` and `mediaStore`, for unit and screen tests.
import { AppError } from '@rigday/domain'
import { createMemoryAuth } from './memoryBackend/memoryAuth.js'
import { createMemoryDatabase } from './memoryBackend/memoryDatabase.js'

export function createMemoryBackend() {
  const server = {
    isReachable: true,
    // Until a test calls rotateToken, every `updatedAt` is later than the board's cursor.
    timeMs: 0,
    assertReachable() {
      if (!server.isReachable) throw new AppError('network', 'The memory backend is set to be unreachable')
    },
  }
  const auth = createMemoryAuth(server)
  const database = createMemoryDatabase(server)
  const calls = []
  const objectsByKey = new Map()

  const functions = {
    async call(name, request) {
      server.assertReachable()
      return new Promise((resolve, reject) => calls.push({ name, request, resolve, reject }))
    },
  }

  const mediaStore = {
    async upload(file, { onProgress }) {
      server.assertReachable()
      onProgress?.(1)
    },
    async getUrl(storageKey) {
      server.assertReachable()
      const content = objectsByKey.has(storageKey) ? objectsByKey.get(storageKey) : storageKey
      if (content === null) throw new AppError('not_found', `No object at ${storageKey}`, { recordType: 'file' })
      return `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}`
    },
  }

  return {
    services: { auth: auth.service, database: database.service, functions, mediaStore },
    ...auth.controls,
    ...database.controls,
    /** Each callable request as `{ name, request, resolve(reply), reject(error) }`. The test settles it. */
    calls,

    /** Sets the bytes or text of a download, or null for an absent object. The default is the key's own text. */
    setObject(storageKey, content) {
      objectsByKey.set(storageKey, content)
    },

    setReachable(isReachable) {
      server.isReachable = isReachable
      database.notify()
    },
  }
}
