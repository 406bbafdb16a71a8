// Sharing, cancellation, the inactivity timeout and eviction of downloads.
import { jest } from '@jest/globals'
import { advanceTime, createMemoryClient, USER } from '../../../../tests/support/memoryClient.js'
import { createStore } from '../../store/createStore.js'
import { selectIsFileSaved } from '../../store/storedSelectors.js'
import { openCache } from '../cache/openCache.js'
import { openFileDownloads } from './fileDownloads.js'

const FILE_CONTENT = '0123456789'

let app, store, downloads, files

/** Opens downloads that hold two files, as a new launch does. */
async function openTestDownloads() {
  store = createStore()
  const context = { services: app.services, store, userId: USER.id, signal: new AbortController().signal }
  downloads = await openFileDownloads({ ...context, cache: await openCache(context) }, 2 * FILE_CONTENT.length)
}

const getSavedFlags = () => files.map(({ storageKey }) => selectIsFileSaved(store.getState(), storageKey))

/** Makes the next download wait, ignoring its signal, until the returned function is called. */
function suspendNextDownload() {
  const { download } = app.services.fileStorage
  let resumeDownload
  const resumed = new Promise((resolve) => (resumeDownload = resolve))
  jest
    .spyOn(app.services.fileStorage, 'download')
    .mockImplementationOnce((url, path) => resumed.then(() => download(url, path)))
  return resumeDownload
}

beforeEach(async () => {
  app = createMemoryClient()
  files = ['first', 'second', 'third'].map((fileId) => ({ storageKey: app.setFile('truss', fileId) }))
  for (const { storageKey } of files) app.backend.setObject(storageKey, FILE_CONTENT)
  await openTestDownloads()
})

test('a file opens offline after a kill and a move of the document directory', async () => {
  await downloads.getFileUri(files[0])
  app.backend.setReachable(false)
  app.device.fileStorage.relaunch()
  await openTestDownloads()

  const uri = await downloads.getFileUri(files[0])

  expect(Buffer.from(app.device.fileStorage.readBytes(uri)).toString()).toBe(FILE_CONTENT)
})

test('the least recently used file is evicted, also after a restart', async () => {
  for (const index of [0, 1, 0]) await downloads.getFileUri(files[index])
  await advanceTime(5000)
  await openTestDownloads()

  await downloads.getFileUri(files[2])

  expect(getSavedFlags()).toEqual([true, false, true])
  expect(await app.device.fileStorage.list(`downloads/${USER.id}/event-1`)).toHaveLength(2)
})

test('a shared download continues when one of its two callers cancels', async () => {
  const resumeDownload = suspendNextDownload()
  const controller = new AbortController()
  const cancelledRequest = downloads.getFileUri(files[0], { signal: controller.signal })
  const otherRequest = downloads.getFileUri(files[0])

  controller.abort()
  await expect(cancelledRequest).rejects.toMatchObject({ reason: 'cancelled' })
  resumeDownload()

  await expect(otherRequest).resolves.toMatch(/^file:/)
  expect(app.services.fileStorage.download).toHaveBeenCalledTimes(1)
})

test('a download without progress fails with network after 30 seconds', async () => {
  suspendNextDownload()
  const outcome = downloads.getFileUri(files[0]).catch((error) => error)

  await advanceTime(30_000)

  expect(await outcome).toMatchObject({ reason: 'network' })
})

test('removeWhere aborts a matching download', async () => {
  suspendNextDownload()
  const outcome = downloads.getFileUri(files[0]).catch((error) => error)
  await advanceTime()

  await downloads.removeWhere(({ itemId }) => itemId === 'truss')

  expect(await outcome).toMatchObject({ reason: 'cancelled' })
})

test('a storage key that is a relative path is refused', async () => {
  await expect(downloads.getFileUri({ storageKey: '../uploads/photo' })).rejects.toMatchObject({ reason: 'not_found' })
})
