// Save for offline: size, progress, cancellation and failures.
import { advanceTime, createMemoryClient, EVENT_ID } from '../../../../tests/support/memoryClient.js'
import { selectIsFileSaved, selectOfflineSave } from '../../store/storedSelectors.js'

const ITEM_IDS = ['stage', 'truss']

let app, downloads, storageKeys

beforeEach(async () => {
  app = createMemoryClient()
  for (const itemId of ITEM_IDS) app.setItem(itemId)
  storageKeys = [app.setFile('stage', 'diagram', 100), app.setFile('truss', 'rider', 300)]
  await app.signIn()
  await app.openBoard()
  downloads = app.getSession().downloads
})

const getSavedFlags = () => storageKeys.map((storageKey) => app.select(selectIsFileSaved, storageKey))

test('prepareOfflineSave counts only the files that are not saved', async () => {
  await downloads.getFileUri({ storageKey: storageKeys[0] })

  expect(await downloads.prepareOfflineSave(EVENT_ID, ITEM_IDS)).toEqual({ fileCount: 1, sizeBytes: 300 })
})

test('saveOffline reports its progress in bytes and saves every file', async () => {
  const byteCounts = new Set()
  app.client.store.subscribe(() => byteCounts.add(app.select(selectOfflineSave)?.completedBytes))

  await downloads.saveOffline(EVENT_ID, ITEM_IDS)

  expect([...byteCounts]).toEqual([0, 100, 400, undefined])
  expect(getSavedFlags()).toEqual([true, true])
})

test('cancelOfflineSave keeps the finished files and starts no others', async () => {
  app.client.store.subscribe(() => {
    if (app.select(selectIsFileSaved, storageKeys[0])) downloads.cancelOfflineSave()
  })

  await expect(downloads.saveOffline(EVENT_ID, ITEM_IDS)).rejects.toMatchObject({ reason: 'cancelled' })
  await advanceTime()

  expect(getSavedFlags()).toEqual([true, false])
  expect(app.select(selectOfflineSave)).toBeNull()
})

test('a file that is gone from the server does not stop the others', async () => {
  app.backend.setObject(storageKeys[0], null)

  await downloads.saveOffline(EVENT_ID, ITEM_IDS)

  expect(getSavedFlags()).toEqual([false, true])
})

test.each([
  ['network', () => app.setOnline(false)],
  ['storage_full', () => app.device.keyValueStorage.setFull(true)],
  ['offline_save_too_large', () => app.setFile('truss', 'video', 500_000_000)],
])('saveOffline rejects with %s before downloading anything', async (reason, causeFailure) => {
  await causeFailure()

  await expect(downloads.saveOffline(EVENT_ID, ITEM_IDS)).rejects.toMatchObject({ reason })
  expect(getSavedFlags()).toEqual([false, false])
})
