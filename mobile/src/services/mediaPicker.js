// The system's camera, photo and document pickers. Each resolves to `{ uri, name, mimeType }`, or null when cancelled.
import { AppError } from '@rigday/domain'
import { getDocumentAsync } from 'expo-document-picker'
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'
import { permissions } from './permissions.js'

/** Full quality, because imageProcessor compresses every photo afterwards. */
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 1 }

/** `name` is undefined when the system has none for the photo. */
function toPhotoPick({ canceled, assets }) {
  if (canceled) return null
  const [{ uri, fileName, mimeType }] = assets
  return { uri, name: fileName ?? undefined, mimeType: mimeType ?? 'image/jpeg' }
}

export const mediaPicker = {
  /** Needs no permission: the system picker runs outside the app. */
  async pickFromLibrary() {
    return toPhotoPick(await launchImageLibraryAsync(PHOTO_OPTIONS))
  },

  async takePhoto() {
    const { isGranted } = await permissions.requestCameraPermission()
    if (!isGranted) throw new AppError('camera_denied', 'The camera permission is not granted')

    const pick = toPhotoPick(await launchCameraAsync(PHOTO_OPTIONS))
    // Android names a new photo with a random id.
    return pick && { ...pick, name: undefined }
  },

  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    if (canceled) return null
    const [{ uri, name, mimeType }] = assets
    return { uri, name, mimeType: mimeType || 'application/octet-stream' }
  },

  /** Returns the photo that was picked after Android destroyed the app to free memory for the picker. */
  async getPendingPick() {
    const result = await getPendingResultAsync()
    if (result?.code) throw new AppError('image_unreadable', `The picker failed with ${result.code}: ${result.message}`)
    return result ? toPhotoPick(result) : null
  },
}
