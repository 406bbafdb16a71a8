// In-memory imageProcessor. It truncates bytes instead of decoding them; an empty or absent file is unreadable.
import { AppError } from '@rigday/domain'

const JPEG_BYTES_PER_PIXEL = 0.25

export function createMemoryImageProcessor(memoryFileStorage) {
  const requests = []

  return {
    requests,
    async resizeToJpeg(sourceUri, { maxEdgePixels, quality }) {
      requests.push({ sourceUri, maxEdgePixels, quality })
      const bytes = memoryFileStorage.readBytes(sourceUri)
      if (!bytes?.byteLength) throw new AppError('image_unreadable', `No image can be decoded from ${sourceUri}`)

      const maxSizeBytes = maxEdgePixels ** 2 * JPEG_BYTES_PER_PIXEL
      return { uri: memoryFileStorage.createSourceFile(bytes.subarray(0, maxSizeBytes)) }
    },
  }
}
