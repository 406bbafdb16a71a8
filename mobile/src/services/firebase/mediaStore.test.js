// Upload steps and the batching of download URLs.
import { createMediaStore } from './mediaStore.js'

const FILE = {
  id: 'file-1',
  sizeBytes: 75,
  thumbnailSizeBytes: 25,
  path: 'original.jpg',
  thumbnailPath: 'thumbnail.jpg',
}

function createTestMediaStore(reply) {
  const functions = { call: jest.fn(async () => reply) }
  const fileStorage = { upload: jest.fn(async (path, { onProgress }) => onProgress(1)) }
  return { functions, fileStorage, mediaStore: createMediaStore({ functions, fileStorage }) }
}

test('uploads the original and then the thumbnail, with progress by size', async () => {
  const { mediaStore, fileStorage } = createTestMediaStore({ original: { url: 'url-1' }, thumbnail: { url: 'url-2' } })
  const fractions = []

  await mediaStore.upload(FILE, { onProgress: (fraction) => fractions.push(fraction) })

  expect(fileStorage.upload.mock.calls).toMatchObject([
    ['original.jpg', { url: 'url-1' }],
    ['thumbnail.jpg', { url: 'url-2' }],
  ])
  expect(fractions).toEqual([0.75, 1])
})

test('uploads nothing when the server has already accepted the file', async () => {
  const { mediaStore, fileStorage } = createTestMediaStore({ isAccepted: true })

  await mediaStore.upload(FILE, {})

  expect(fileStorage.upload).not.toHaveBeenCalled()
})

test('one request serves several URLs, and a refused key fails alone', async () => {
  const { mediaStore, functions } = createTestMediaStore({ urlsByKey: { readable: 'url-1' } })

  const outcomes = await Promise.allSettled([mediaStore.getUrl('readable'), mediaStore.getUrl('refused')])

  expect(outcomes).toMatchObject([{ value: 'url-1' }, { reason: { reason: 'not_found' } }])
  expect(functions.call).toHaveBeenCalledTimes(1)
})
