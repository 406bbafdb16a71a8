// The object store's settings. The contract suite in tests/object-store covers its requests.
import { createObjectStore, readObjectStoreConfig } from './objectStore.js'

const SETTINGS = {
  OBJECT_STORE_BUCKET_URL: 'https://media.example.test/rigday',
  OBJECT_STORE_ACCESS_KEY_ID: 'access-key',
  OBJECT_STORE_SECRET_ACCESS_KEY: 'secret-key',
}

test.each(Object.keys(SETTINGS))('names a missing %s', (name) => {
  expect(() => readObjectStoreConfig({ ...SETTINGS, [name]: undefined })).toThrow(name)
})

test('refuses a bucket address without a scheme', () => {
  const settings = { ...SETTINGS, OBJECT_STORE_BUCKET_URL: 'media.example.test:8333/rigday' }

  expect(() => readObjectStoreConfig(settings)).toThrow('must be an HTTP or HTTPS URL')
})

test.each([
  ['https://media.example.test/rigday/', 'https://media.example.test/rigday/a/b'],
  ['https://rigday.media.example.test', 'https://rigday.media.example.test/a/b'],
])('signs a 15-minute URL under %s', async (bucketUrl, expectedUrl) => {
  const store = createObjectStore(readObjectStoreConfig({ ...SETTINGS, OBJECT_STORE_BUCKET_URL: bucketUrl }))

  expect(await store.createDownloadUrl('a/b')).toContain(`${expectedUrl}?X-Amz-Expires=900&`)
})
