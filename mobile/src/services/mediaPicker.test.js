// Tests the pickers and the camera permission that one of them needs.
import { Camera } from 'expo-camera'
import { getDocumentAsync } from 'expo-document-picker'
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'
import { Linking } from 'react-native'
import { mediaPicker } from './mediaPicker.js'
import { permissions } from './permissions.js'

jest.mock('expo-camera')
jest.mock('expo-document-picker')
jest.mock('expo-image-picker')

const URI = 'file:///cache/pick'
const PHOTO_RESULT = { canceled: false, assets: [{ uri: URI, fileName: 'IMG_0042.HEIC', mimeType: 'image/heic' }] }
const PHOTO_PICK = { uri: URI, name: 'IMG_0042.HEIC', mimeType: 'image/heic' }

beforeEach(() => {
  jest.clearAllMocks()
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true })
})

describe('mediaPicker', () => {
  test('pickFromLibrary offers only images and returns the chosen one', async () => {
    launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT)

    expect(await mediaPicker.pickFromLibrary()).toEqual(PHOTO_PICK)
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 })
  })

  test('takePhoto returns the photo without the name that the system generated', async () => {
    launchCameraAsync.mockResolvedValue(PHOTO_RESULT)

    expect(await mediaPicker.takePhoto()).toEqual({ ...PHOTO_PICK, name: undefined })
  })

  test('takePhoto rejects with camera_denied before it opens the camera', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false })

    await expect(mediaPicker.takePhoto()).rejects.toMatchObject({ reason: 'camera_denied' })
    expect(launchCameraAsync).not.toHaveBeenCalled()
  })

  test('pickDocument asks for a local copy and supplies a missing MIME type', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI, name: 'Plot.vwx' }] })

    expect(await mediaPicker.pickDocument()).toEqual({
      uri: URI,
      name: 'Plot.vwx',
      mimeType: 'application/octet-stream',
    })
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true })
  })

  test.each([
    ['pickFromLibrary', launchImageLibraryAsync],
    ['takePhoto', launchCameraAsync],
    ['pickDocument', getDocumentAsync],
    ['getPendingPick', getPendingResultAsync],
  ])('%s returns null when the user cancelled', async (methodName, libraryFunction) => {
    libraryFunction.mockResolvedValue({ canceled: true, assets: null })

    expect(await mediaPicker[methodName]()).toBeNull()
  })

  test('getPendingPick returns the photo picked before Android restarted the app', async () => {
    getPendingResultAsync.mockResolvedValue(PHOTO_RESULT)

    expect(await mediaPicker.getPendingPick()).toEqual(PHOTO_PICK)
  })

  test('getPendingPick returns null after an ordinary launch', async () => {
    getPendingResultAsync.mockResolvedValue(null)

    expect(await mediaPicker.getPendingPick()).toBeNull()
  })

  test('getPendingPick rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' })

    await expect(mediaPicker.getPendingPick()).rejects.toMatchObject({ reason: 'image_unreadable' })
  })
})

describe('permissions', () => {
  test('getCameraPermission reports a permanent denial without prompting', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false })

    expect(await permissions.getCameraPermission()).toEqual({ isGranted: false, canAskAgain: false })
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled()
  })

  test('requestCameraPermission returns the answer to the prompt', async () => {
    expect(await permissions.requestCameraPermission()).toEqual({ isGranted: true, canAskAgain: true })
  })

  test('openSettings opens the system page of the app', async () => {
    await permissions.openSettings()

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})
