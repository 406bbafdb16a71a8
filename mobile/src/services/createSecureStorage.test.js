// Tests the token storage on a secure store that has the phone's key and size limits.
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import { createMemorySecureStore } from '../../../dev/fakes/createMemorySecureStore.js'
import { createSecureStorage } from './createSecureStorage.js'

const KEY = 'firebase:authUser:api-key:[DEFAULT]'
const LARGE_VALUE = JSON.stringify({ accessToken: 'x'.repeat(5000) })

/** Passing an earlier `secureStore` without its `device` simulates a reinstall on iOS. */
function createStorage({ secureStore = createMemorySecureStore(), device = createMemoryDevice() } = {}) {
  return { storage: createSecureStorage({ ...device, secureStore }), secureStore, device }
}

test.each([
  ['a value over 2,048 bytes', LARGE_VALUE],
  ['four-byte characters across chunk boundaries', `x${'🎪'.repeat(1500)}`],
  ['line breaks', 'first\nsecond'],
  ['an empty value', ''],
])('returns %s after a restart', async (description, value) => {
  const { storage, secureStore, device } = createStorage()

  await storage.setItem(KEY, value)

  expect(await createStorage({ secureStore, device }).storage.getItem(KEY)).toBe(value)
})

test('keeps keys apart that differ only in encoded characters', async () => {
  const { storage } = createStorage()
  const keys = ['user:1', 'user_1', 'user.1', 'user_3a_1']

  for (const key of keys) await storage.setItem(key, key)

  expect(await Promise.all(keys.map((key) => storage.getItem(key)))).toEqual(keys)
})

test('writes no part of a value to unencrypted storage', async () => {
  const { storage, device } = createStorage()

  await storage.setItem(KEY, 'refresh-token')

  const entries = await device.keyValueStorage.multiGet(await device.keyValueStorage.getAllKeys())
  expect(JSON.stringify(entries)).not.toContain('refresh-token')
})

test('leaves nothing behind after a value is replaced and removed', async () => {
  const { storage, secureStore } = createStorage()
  await storage.setItem(KEY, LARGE_VALUE)
  await storage.setItem(KEY, 'shorter')

  await storage.removeItem(KEY)

  expect(secureStore.getKeys()).toEqual([])
})

test('applies concurrent writes in call order', async () => {
  const { storage } = createStorage()

  await Promise.all([storage.setItem(KEY, LARGE_VALUE), storage.setItem(KEY, 'latest')])

  expect(await storage.getItem(KEY)).toBe('latest')
})

test('keeps the previous value and reports the error when a write fails after its first chunk', async () => {
  const { storage, secureStore, device } = createStorage()
  const { setItemAsync } = secureStore
  const writeError = new Error('Keychain write failed')
  await storage.setItem(KEY, 'previous')
  jest.spyOn(secureStore, 'setItemAsync').mockImplementationOnce(setItemAsync).mockRejectedValueOnce(writeError)

  await storage.setItem(KEY, LARGE_VALUE)

  expect(await storage.getItem(KEY)).toBe('previous')
  expect(device.reportedErrors).toEqual([writeError])
})

test('returns null and reports the error when the stored value cannot be decrypted', async () => {
  const { storage, secureStore, device } = createStorage()
  const readError = new Error('Could not decrypt the value')
  await storage.setItem(KEY, LARGE_VALUE)
  jest.spyOn(secureStore, 'getItemAsync').mockRejectedValue(readError)

  expect(await storage.getItem(KEY)).toBeNull()
  expect(device.reportedErrors).toEqual([readError])
})

test('deletes a session that the keychain kept from an earlier installation', async () => {
  const { storage, secureStore } = createStorage()
  await storage.setItem(KEY, LARGE_VALUE)

  const reinstalled = createStorage({ secureStore })

  expect(await reinstalled.storage.getItem(KEY)).toBeNull()
  expect(secureStore.getKeys()).toEqual([])
})
