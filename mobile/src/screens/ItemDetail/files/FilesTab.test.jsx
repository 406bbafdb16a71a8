// Tests adding, opening and deleting an item's files.
import { AppError, getStorageKey } from '@rigday/domain'
import { screen, waitFor } from '@testing-library/react-native'
import { EVENT_ID, NOW_MS } from '../../../../../tests/support/native/documents.js'
import { createPhotoPick } from '../../../../../tests/support/native/previousLaunch.js'
import { pressControl } from '../../../../../tests/support/native/renderApp.js'
import { ITEM_ID, renderItemDetail } from '../../../../../tests/support/native/renderItemDetail.js'

const PLOT = {
  name: 'Plot.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2_400_000,
  uploaderId: 'maya',
  uploaderName: 'Maya Okafor',
  storageKey: getStorageKey({
    eventId: EVENT_ID,
    itemId: ITEM_ID,
    uploaderId: 'maya',
    fileId: 'plot',
    variant: 'original',
  }),
  uploadState: 'uploaded',
  createdAt: NOW_MS,
}

const renderFiles = (options) => renderItemDetail({ tab: 'files', records: { 'files/plot': PLOT }, ...options })

async function attachDocument(device, sizeBytes = 1000) {
  const uri = device.fileStorage.createSourceFile(new Uint8Array(sizeBytes))
  device.mediaPicker.setNextPick({ uri, name: 'Rider.pdf', mimeType: 'application/pdf' })
  await pressControl('Document')
}

/** Reports 64% progress, then waits until `signal` aborts. */
function stallTransfer({ signal, onProgress }) {
  onProgress(0.64)
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new AppError('cancelled', 'Aborted'))),
  )
}

test('lists a file with its size and uploader', async () => {
  await renderFiles()

  expect(await screen.findByText('2.4 MB · Maya Okafor')).toBeOnTheScreen()
})

describe('adding', () => {
  test.each(['Camera', 'Library'])('%s queues a photo with its thumbnail', async (buttonName) => {
    const { device, getRequests } = await renderFiles({ role: 'vendor' })

    device.mediaPicker.setNextPick(createPhotoPick(device))
    await pressControl(buttonName)

    expect(await screen.findByText('Truss.jpg')).toBeOnTheScreen()
    expect(getRequests()).toMatchObject([
      { kind: 'addFile', payload: { file: { thumbnailSizeBytes: expect.any(Number) } } },
    ])
  })

  test('a file over 25 MB is refused before any upload', async () => {
    const { device, services } = await renderFiles()
    const upload = jest.spyOn(services.mediaStore, 'upload')

    await attachDocument(device, 25_000_001)

    expect(screen.getByText('The file is 25.1 MB. The limit is 25 MB.')).toBeOnTheScreen()
    expect(upload).not.toHaveBeenCalled()
  })

  test('a denied camera is explained with a link to Settings', async () => {
    const { device } = await renderFiles()
    device.permissions.setCameraPermission({ isGranted: false, canAskAgain: false })

    await pressControl('Camera')
    await pressControl(/^Camera access is off.*Open Settings$/)

    expect(device.permissions.settingsOpenCount).toBe(1)
  })

  test('an upload shows its progress and can be cancelled', async () => {
    const { device, services, getRequests } = await renderFiles()
    jest.spyOn(services.mediaStore, 'upload').mockImplementation((_file, options) => stallTransfer(options))
    await attachDocument(device)
    expect(await screen.findByText('64%')).toBeOnTheScreen()

    await pressControl('Cancel upload of Rider.pdf')

    expect(screen.queryByText('Rider.pdf')).toBeNull()
    expect(getRequests()).toEqual([])
  })

  test('a failed upload is marked and can be retried', async () => {
    const { device, refuseRequest, getRequests } = await renderFiles()
    await attachDocument(device)
    await refuseRequest('not_permitted')
    expect(screen.getByText('Upload failed')).toBeOnTheScreen()

    await pressControl('Retry Rider.pdf')

    expect(getRequests()).toHaveLength(2)
  })
})

describe('opening', () => {
  test('a document opens in another app, is then marked Saved and opens offline', async () => {
    const { device, goOffline } = await renderFiles()
    await pressControl('Plot.pdf')
    expect(await screen.findByText('Saved')).toBeOnTheScreen()

    await goOffline()
    await pressControl('Plot.pdf')

    const expectedFile = { name: 'Plot.pdf', mimeType: 'application/pdf' }
    await waitFor(() => expect(device.sharing.openedFiles).toMatchObject([expectedFile, expectedFile]))
  })

  test('a document that is not saved says so while offline', async () => {
    const { goOffline } = await renderFiles()

    await goOffline()
    await pressControl('Plot.pdf')

    expect(await screen.findByText(/^This file is not saved on this phone/)).toBeOnTheScreen()
  })

  test('a cancelled download opens nothing', async () => {
    const { device } = await renderFiles()
    jest.spyOn(device.fileStorage, 'download').mockImplementation((_url, _path, options) => stallTransfer(options))
    await pressControl('Plot.pdf')
    expect(await screen.findByText('64%')).toBeOnTheScreen()

    await pressControl('Cancel download of Plot.pdf')

    expect(screen.queryByText('64%')).toBeNull()
    expect(device.sharing.openedFiles).toEqual([])
  })

  test('an unsent document opens from the phone', async () => {
    const { device, goOffline } = await renderFiles()
    await goOffline()
    await attachDocument(device)

    await pressControl('Rider.pdf')

    expect(device.sharing.openedFiles).toMatchObject([{ name: 'Rider.pdf' }])
  })

  test('a picture opens in the viewer', async () => {
    await renderFiles({ records: { 'files/plot': { ...PLOT, name: 'Plan.png', mimeType: 'image/png' } } })

    await pressControl('Plan.png')

    expect(await screen.findByRole('header', { name: 'Plan.png' })).toBeOnTheScreen()
  })
})

describe('deleting', () => {
  test('the uploader deletes their file', async () => {
    const { getRequests } = await renderFiles()

    await pressControl('Options for Plot.pdf')
    await pressControl('Delete file')

    expect(getRequests()).toMatchObject([{ kind: 'deleteFile', payload: { fileId: 'plot' } }])
    expect(screen.getByText('No files yet')).toBeOnTheScreen()
  })

  test('another member has no menu on the file', async () => {
    await renderFiles({ role: 'crew_lead' })

    expect(await screen.findByText('Plot.pdf')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Options for Plot.pdf' })).toBeNull()
  })

  test('the photo of the current completion cannot be deleted', async () => {
    await renderFiles({ item: { status: 'done', completedBy: 'maya', completionPhotoFileId: 'plot' } })

    await pressControl('Options for Plot.pdf')

    expect(screen.getByRole('button', { name: 'Delete file' })).toBeDisabled()
  })
})
