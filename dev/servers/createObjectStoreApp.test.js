// The in-memory object store: the contract of a real one, and fault injection.
import { createObjectStore } from '@rigday/backend/src/services/objectStore.js'
import { testObjectStoreContract } from '../../tests/object-store/testObjectStoreContract.js'
import { LOOPBACK_HOST } from '../config.js'
import { createObjectStoreApp } from './createObjectStoreApp.js'
import { DEV_BUCKET, DEV_CREDENTIALS } from './devObjectStore.js'
import { sendJson } from './sendJson.js'
import { startServer } from './startServer.js'

const server = await startServer(createObjectStoreApp(), { host: LOOPBACK_HOST, port: 0 })
const origin = `http://${LOOPBACK_HOST}:${server.port}`
const config = { ...DEV_CREDENTIALS, bucketUrl: `${origin}/${DEV_BUCKET}` }

afterAll(() => server.stop())

describe('contract', () => testObjectStoreContract(config))

describe('faults', () => {
  const store = createObjectStore(config)
  const putObject = (key) => store.putObject({ key, body: 'content', mimeType: 'text/plain' })

  test('a failure applies only under its key prefix, until it is removed', async () => {
    await sendJson('PUT', `${origin}/faults`, { keyPrefix: 'failing/', status: 503 })
    await expect(putObject('failing/photo')).rejects.toThrow('HTTP 503')
    await expect(putObject('other/photo')).resolves.toBeUndefined()

    await sendJson('DELETE', `${origin}/faults`, { keyPrefix: 'failing/' })
    await expect(putObject('failing/photo')).resolves.toBeUndefined()
  })

  test('a delayed upload that the client abandons stores nothing', async () => {
    await sendJson('PUT', `${origin}/faults`, { keyPrefix: 'delayed/', delayMs: 60_000 })
    const { url, headers } = await store.createUploadTarget({
      key: 'delayed/photo',
      sizeBytes: 1,
      mimeType: 'text/plain',
    })

    const upload = fetch(url, { method: 'PUT', headers, body: 'a', signal: AbortSignal.timeout(100) })

    await expect(upload).rejects.toMatchObject({ name: 'TimeoutError' })
    expect(await store.getObjectSize('delayed/photo')).toBeNull()
  })
})
