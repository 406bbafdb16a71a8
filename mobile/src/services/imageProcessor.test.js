// Tests how imageProcessor drives expo-image-manipulator's shared objects.
import { ImageManipulator } from 'expo-image-manipulator'
import { imageProcessor } from './imageProcessor.js'

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}))

/** Returns the context for a source of the given size. `renderedImages` collects the result of each render. */
function mockSourceImage({ width, height }) {
  const renderedImages = []
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/result.jpg' }))
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      renderedImages.push({ width, height, saveAsync, release: jest.fn() })
      return renderedImages.at(-1)
    }),
  }
  ImageManipulator.manipulate.mockReturnValue(context)
  return { context, renderedImages, saveAsync }
}

function resizePhoto() {
  return imageProcessor.resizeToJpeg('file:///cache/photo.heic', { maxEdgePixels: 2048, quality: 0.8 })
}

test.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 2048 }],
  ['portrait', { width: 3024, height: 4032 }, { height: 2048 }],
])('constrains only the long edge of a %s photo', async (orientation, size, expectedSize) => {
  const { context } = mockSourceImage(size)

  await resizePhoto()

  expect(context.resize.mock.calls).toEqual([[expectedSize]])
})

test('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage({ width: 800, height: 600 })

  await resizePhoto()

  expect(context.resize).not.toHaveBeenCalled()
})

test('saves the resized image as a JPEG at the given quality', async () => {
  const { renderedImages, saveAsync } = mockSourceImage({ width: 4032, height: 3024 })

  expect(await resizePhoto()).toEqual({ uri: 'file:///cache/result.jpg' })
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
  expect(saveAsync.mock.contexts[0]).toBe(renderedImages[1])
})

test('releases the context and every rendered image once', async () => {
  const { context, renderedImages } = mockSourceImage({ width: 4032, height: 3024 })

  await resizePhoto()

  expect([context, ...renderedImages].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1])
})

test('rejects with image_unreadable when the source cannot be decoded', async () => {
  const { context } = mockSourceImage({ width: 0, height: 0 })
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))

  await expect(resizePhoto()).rejects.toMatchObject({ reason: 'image_unreadable' })
  expect(context.release).toHaveBeenCalled()
})

test('rejects with storage_full when the result cannot be written', async () => {
  const { saveAsync } = mockSourceImage({ width: 800, height: 600 })
  saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'))

  await expect(resizePhoto()).rejects.toMatchObject({ reason: 'storage_full' })
})
