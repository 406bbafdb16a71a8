// Tests Complete Item with the real queue and drafts, and a stand-in for the native camera view.
import { fireEvent, screen } from '@testing-library/react-native'
import { buildEventDocument, buildItemDocument, EVENT_ID, NOW_MS } from '../../../../tests/support/native/documents.js'
import { createPhotoPick } from '../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl, renderApp } from '../../../../tests/support/native/renderApp.js'

const mockCamera = { takePictureAsync: jest.fn() }

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react')
  const { View } = jest.requireActual('react-native')
  return {
    CameraView({ ref, ...cameraProps }) {
      useImperativeHandle(ref, () => mockCamera)
      return <View testID="camera" {...cameraProps} />
    },
  }
})

const NOTE = 'At 24 ft, motors locked out'
const DENIED = { isGranted: false, canAskAgain: false }
const GRANTED = { isGranted: true, canAskAgain: true }

function renderCompleteItem({ itemFields, requirePhotoOnComplete = true, cameraPermission = GRANTED } = {}) {
  return renderApp({
    route: { name: 'CompleteItem', params: { eventId: EVENT_ID, itemId: 'truss' } },
    documents: {
      'events/summit': buildEventDocument({ requirePhotoOnComplete }),
      'items/truss': buildItemDocument({ version: 3, ...itemFields }),
    },
    beforeLaunch({ device }) {
      device.permissions.setCameraPermission({ isGranted: false, canAskAgain: true }, { afterPrompt: cameraPermission })
      mockCamera.takePictureAsync.mockImplementation(async () => createPhotoPick(device))
    },
  })
}

async function takePhoto() {
  fireEvent(await screen.findByTestId('camera'), 'cameraReady')
  await pressControl('Take photo')
}

async function renderPreview() {
  const app = await renderCompleteItem()
  await takePhoto()
  await applyAndFlush(() => fireEvent.changeText(screen.getByLabelText('Note (optional)'), NOTE))
  return app
}

function updateItem(backend, fields) {
  return applyAndFlush(() =>
    backend.setDocument('items/truss', buildItemDocument({ version: 4, updatedAt: NOW_MS + 1, ...fields })),
  )
}

function getRequests(backend) {
  return backend.calls.map((call) => call.request)
}

describe('the camera', () => {
  test('disables the shutter until it is ready', async () => {
    await renderCompleteItem()

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled()
  })

  test('turns on the torch', async () => {
    await renderCompleteItem()

    await pressControl('Torch', 'switch')

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true)
  })

  test('says so when a capture fails', async () => {
    await renderCompleteItem()
    mockCamera.takePictureAsync.mockRejectedValueOnce(new Error('Capture failed'))

    await takePhoto()

    expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen()
  })

  test('can be started again after it fails to mount', async () => {
    await renderCompleteItem()
    fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' })
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen()

    await pressControl('Try again')

    expect(screen.getByTestId('camera')).toBeOnTheScreen()
  })

  test('offers the library when its permission is denied', async () => {
    const { device } = await renderCompleteItem({ cameraPermission: DENIED })
    device.mediaPicker.setNextPick(createPhotoPick(device))
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen()

    await pressControl('Choose from library')

    expect(await screen.findByLabelText('Completion photo')).toBeOnTheScreen()
  })

  test('starts when the user returns from granting its permission in Settings', async () => {
    const { device } = await renderCompleteItem({ cameraPermission: DENIED })

    await pressControl('Open Settings')
    device.permissions.setCameraPermission(GRANTED)
    await applyAndFlush(() => device.appState.setActive(true))

    expect(device.permissions.settingsOpenCount).toBe(1)
    expect(screen.getByTestId('camera')).toBeOnTheScreen()
  })

  test('does not start for an item that is done', async () => {
    await renderCompleteItem({ itemFields: { status: 'done' } })

    expect(await screen.findByText('Already completed')).toBeOnTheScreen()
  })
})

describe.each([
  ['Skip photo', GRANTED],
  ['Complete without a photo', DENIED],
])('%s', (name, cameraPermission) => {
  test('completes with no file where the event allows it', async () => {
    const { backend } = await renderCompleteItem({ cameraPermission, requirePhotoOnComplete: false })

    await pressControl(name)
    await pressControl('Confirm')

    expect(getRequests(backend)).toMatchObject([{ kind: 'completeItem', payload: { file: null, note: null } }])
  })

  test('is not offered where the event requires a photo', async () => {
    await renderCompleteItem({ cameraPermission })

    expect(await screen.findByRole('button', { name: 'Choose from library' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen()
  })
})

describe('the preview', () => {
  test('queues one completion on a double tap, and closes before the server answers', async () => {
    const { backend } = await renderPreview()
    const confirmButton = screen.getByRole('button', { name: 'Confirm' })

    await applyAndFlush(() => [fireEvent.press(confirmButton), fireEvent.press(confirmButton)])

    expect(getRequests(backend)).toMatchObject([
      { kind: 'completeItem', baseVersion: 3, payload: { note: NOTE, file: { mimeType: 'image/jpeg' } } },
    ])
    expect(screen.queryByText('Complete item')).not.toBeOnTheScreen()
  })

  test('counts the unticked checklist entries without blocking', async () => {
    await renderCompleteItem({ itemFields: { checklistDoneCount: 2, checklistTotalCount: 5 } })

    await takePhoto()

    expect(screen.getByText('3 checklist entries are not ticked')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled()
  })

  test('keeps the note and only the new photo after a retake', async () => {
    const { device } = await renderPreview()
    const [firstFileId] = await device.fileStorage.list('uploads/maya')

    await pressControl('Retake')
    await takePhoto()

    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen()
    expect(await device.fileStorage.list('uploads/maya')).toEqual([expect.not.stringMatching(firstFileId)])
  })

  test('refuses a note over the limit beside the field', async () => {
    await renderPreview()

    await applyAndFlush(() => fireEvent.changeText(screen.getByDisplayValue(NOTE), 'x'.repeat(1001)))

    expect(screen.getByText('The note has 1001 characters. The limit is 1000.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled()
  })

  test('stays open with the photo when the phone’s storage is full', async () => {
    const { device } = await renderPreview()
    device.keyValueStorage.setFull(true)

    await pressControl('Confirm')

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Completion photo')).toBeOnTheScreen()
  })

  test('deletes the photo on Discard, after a question', async () => {
    const { device } = await renderPreview()

    await pressControl('Discard')

    expect(device.dialogs.requests).toHaveLength(1)
    expect(await device.fileStorage.list('uploads/maya')).toEqual([])
  })
})

describe('the draft', () => {
  test('keeps the photo, the note and the version from when the camera opened across a restart', async () => {
    const { backend, restartApp } = await renderCompleteItem()
    await screen.findByTestId('camera')
    await updateItem(backend, { status: 'in_progress' })
    await takePhoto()
    await applyAndFlush(() => fireEvent.changeText(screen.getByLabelText('Note (optional)'), NOTE))

    await restartApp()
    await pressControl('Confirm')

    expect(getRequests(backend)).toMatchObject([
      { baseVersion: 3, payload: { note: NOTE, file: { mimeType: 'image/jpeg' } } },
    ])
  })

  test('is not kept when it holds neither a photo nor a note', async () => {
    const { restartApp } = await renderCompleteItem({ requirePhotoOnComplete: false })
    await pressControl('Skip photo')

    await restartApp()

    expect(await screen.findByTestId('camera')).toBeOnTheScreen()
  })

  test('goes to Files and Comments when a teammate completes the item first', async () => {
    const { backend } = await renderPreview()
    await updateItem(backend, { status: 'done', completedBy: 'diego' })
    expect(screen.getByText('Diego Ruiz completed this item first')).toBeOnTheScreen()

    await pressControl('Add photo to Files')

    expect(
      getRequests(backend)
        .map(({ kind }) => kind)
        .sort(),
    ).toEqual(['addComment', 'addFile'])
  })

  test('stays reachable from Unsent changes after access is lost, and its photo can be shared', async () => {
    const { backend, device, navigateTo } = await renderPreview()
    await applyAndFlush(() => backend.deleteDocument('memberships/summit_maya'))
    expect(screen.getByText('You no longer have access')).toBeOnTheScreen()

    await pressControl('Close')
    await navigateTo('UnsentChanges')
    await pressControl('Complete with photo, Fly downstage truss to trim')
    await pressControl('Save or share photo')

    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen()
    expect(device.sharing.openedFiles).toMatchObject([{ mimeType: 'image/jpeg' }])
  })
})
