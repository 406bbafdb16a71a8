// Scales a photo down and re-encodes it, which also applies its orientation and drops its location metadata.
import { AppError } from '@rigday/domain'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

/** `resize` would enlarge a small image, and would distort any image if it received both dimensions. */
async function renderWithinEdge(context, maxEdgePixels) {
  const original = await context.renderAsync()
  const { width, height } = original
  if (Math.max(width, height) <= maxEdgePixels) return original

  original.release()
  return context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels }).renderAsync()
}

export const imageProcessor = {
  async resizeToJpeg(sourceUri, { maxEdgePixels, quality }) {
    let context
    let image
    try {
      context = ImageManipulator.manipulate(sourceUri)
      image = await renderWithinEdge(context, maxEdgePixels)
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
      return { uri }
    } catch (cause) {
      throw image
        ? new AppError('storage_full', `The JPEG for ${sourceUri} cannot be written`, {}, { cause })
        : new AppError('image_unreadable', `No image can be decoded from ${sourceUri}`, {}, { cause })
    } finally {
      image?.release()
      context?.release()
    }
  },
}
