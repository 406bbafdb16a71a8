// Tests Save for offline: its size, progress, cancellation and failures.
import { AppError } from '@rigday/domain'
import { screen } from '@testing-library/react-native'
import { EVENT_ID, NOW_MS } from '../../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../../tests/support/native/renderApp.js'
import { renderBoard } from '../../../../../tests/support/native/renderBoard.js'

function buildFileDocument(itemId, sizeBytes) {
  const storageKey = `events/${EVENT_ID}/items/${itemId}/maya/rider/original`
  return { itemId, name: 'Rider.pdf', mimeType: 'application/pdf', sizeBytes, storageKey, createdAt: NOW_MS }
}

let app

beforeEach(async () => {
  app = await renderBoard({
    documents: {
      'items/truss/files/rider': buildFileDocument('truss', 1_500_000),
      'items/chairs/files/rider': buildFileDocument('chairs', 1_500_000),
    },
  })
})

/** Makes every download stop at half of its bytes until it is aborted. Returns the spy. */
function stallDownloads() {
  return jest.spyOn(app.services.fileStorage, 'download').mockImplementation((url, path, { signal, onProgress }) => {
    onProgress(0.5)
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new AppError('cancelled', 'The download was aborted')))
    })
  })
}

test('states the size before it downloads anything', async () => {
  const download = stallDownloads()

  await pressControl('Save for offline')

  expect(await screen.findByText('2 files · 3 MB')).toBeOnTheScreen()
  expect(download).not.toHaveBeenCalled()
})

test('covers only the items that are shown', async () => {
  await pressControl('Mine', 'checkbox')

  await pressControl('Save for offline')

  expect(await screen.findByText('Nothing left to download')).toBeOnTheScreen()
  expect(screen.getByText('1 item')).toBeOnTheScreen()
})

test('says when the files are saved, and then has nothing left to download', async () => {
  await pressControl('Save for offline')

  await pressControl('Download 3 MB')

  expect(await screen.findByText('5 items saved for offline')).toBeOnTheScreen()
  await pressControl('Save for offline')
  expect(await screen.findByText('Nothing left to download')).toBeOnTheScreen()
})

test('shows progress on the Board until Cancel aborts the download', async () => {
  const download = stallDownloads()
  await pressControl('Save for offline')
  await pressControl('Download 3 MB')
  expect(await screen.findByText('Saving files · 750 kB of 3 MB')).toBeOnTheScreen()

  await pressControl('Cancel saving for offline')

  expect(screen.queryByText(/^Saving files/)).toBeNull()
  expect(download.mock.calls.map(([, , { signal }]) => signal.aborted)).toEqual([true])
})

test('a failure to fetch the details offers Retry', async () => {
  jest.spyOn(app.services.database, 'getPage').mockRejectedValueOnce(new AppError('network', 'The read timed out'))
  await pressControl('Save for offline')
  expect(await screen.findByText(/^Could not reach Rigday/)).toBeOnTheScreen()

  await pressControl('Retry')

  expect(await screen.findByText('2 files · 3 MB')).toBeOnTheScreen()
})

test('a full disk during the download is reported', async () => {
  await pressControl('Save for offline')
  app.device.fileStorage.setFull(true)

  await pressControl('Download 3 MB')

  expect(await screen.findByText(/this phone is out of storage/)).toBeOnTheScreen()
})

test('is not offered while offline', async () => {
  await applyAndFlush(() => app.device.network.setState({ isOnline: false }))

  expect(screen.queryByRole('button', { name: 'Save for offline' })).toBeNull()
})
