// The behaviour that the backend needs from any object store. It runs against the in-memory and the real server.
import { randomBytes, randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import { createObjectStore } from '../../backend/src/services/objectStore.js'

const BODY = randomBytes(4096)
const MIME_TYPE = 'application/pdf'

/** Returns the result of `signUrl`, called with the clock set back by `ageMinutes`. */
function signInPast(ageMinutes, signUrl) {
  jest.useFakeTimers({ now: Date.now() - ageMinutes * 60_000 })
  return signUrl().finally(() => jest.useRealTimers())
}

/** `config` is the `createObjectStore` configuration of a running server. */
export function testObjectStoreContract(config) {
  const store = createObjectStore(config)
  let key

  beforeEach(() => {
    key = `contract/${randomUUID()}/original`
  })

  afterEach(() => store.removeObject(key))

  function createTarget() {
    return store.createUploadTarget({ key, sizeBytes: BODY.length, mimeType: MIME_TYPE })
  }

  async function upload({ url, headers, body = BODY }) {
    return (await fetch(url, { method: 'PUT', headers, body })).status
  }

  test('serves the bytes and type that were uploaded to a signed target', async () => {
    expect(await upload(await createTarget())).toBe(200)

    const response = await fetch(await store.createDownloadUrl(key))

    expect(response.headers.get('Content-Type')).toBe(MIME_TYPE)
    expect(Buffer.from(await response.arrayBuffer())).toEqual(BODY)
  })

  test.each([
    ['a larger body', (target) => ({ ...target, body: randomBytes(BODY.length + 1) })],
    ['a smaller body', (target) => ({ ...target, body: BODY.subarray(1) })],
    ['another type', (target) => ({ ...target, headers: { 'Content-Type': 'text/html' } })],
    ['another key', (target) => ({ ...target, url: target.url.replace('/original', '/thumbnail') })],
    ['no signature', (target) => ({ ...target, url: target.url.split('?')[0] })],
  ])('refuses an upload with %s', async (_, alterTarget) => {
    expect(await upload(alterTarget(await createTarget()))).toBe(403)
    expect(await store.getObjectSize(key)).toBeNull()
  })

  test('refuses an upload to a download URL', async () => {
    expect(await upload({ url: await store.createDownloadUrl(key) })).toBe(403)
  })

  test('refuses an upload once its URL has expired', async () => {
    expect(await upload(await signInPast(14, createTarget))).toBe(200)
    expect(await upload(await signInPast(16, createTarget))).toBe(403)
  })

  test('reports the exact size of a compressible text file', async () => {
    await store.putObject({ key, body: Buffer.alloc(100_000, 'a'), mimeType: 'text/plain' })

    expect(await store.getObjectSize(key)).toBe(100_000)
  })

  test('treats URL syntax in a key as text', async () => {
    const keyPrefix = key
    key = `${keyPrefix}?acl#é 100%`
    await store.putObject({ key, body: BODY, mimeType: MIME_TYPE })

    expect(await store.getObjectSize(key)).toBe(BODY.length)
    expect(await store.getObjectSize(keyPrefix)).toBeNull()
  })

  test('rejects when the credentials are wrong, and does not report the object as absent', async () => {
    const misconfiguredStore = createObjectStore({ ...config, secretAccessKey: 'incorrect' })

    await expect(misconfiguredStore.getObjectSize(key)).rejects.toThrow('HTTP 403')
  })

  describe('with a stored object', () => {
    beforeEach(() => store.putObject({ key, body: BODY, mimeType: MIME_TYPE }))

    test('refuses an unsigned read', async () => {
      const [unsignedUrl] = (await store.createDownloadUrl(key)).split('?')

      expect((await fetch(unsignedUrl)).status).toBe(403)
    })

    test('refuses a download once its URL has expired', async () => {
      const createUrl = () => store.createDownloadUrl(key)

      expect((await fetch(await signInPast(14, createUrl))).status).toBe(200)
      expect((await fetch(await signInPast(16, createUrl))).status).toBe(403)
    })

    test('removes it, and accepts a repeated removal', async () => {
      await store.removeObject(key)
      await store.removeObject(key)

      expect(await store.getObjectSize(key)).toBeNull()
    })
  })
}
