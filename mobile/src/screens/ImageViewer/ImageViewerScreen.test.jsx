// Tests the full-screen picture, its zoom buttons and its failure states.
import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view'
import { getStorageKey } from '@rigday/domain'
import { screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { EVENT_ID } from '../../../../tests/support/native/documents.js'
import { createPhotoPick } from '../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl } from '../../../../tests/support/native/renderApp.js'
import { ITEM_ID, ITEM_PATH, renderItemDetail } from '../../../../tests/support/native/renderItemDetail.js'

const storageKey = getStorageKey({
  eventId: EVENT_ID,
  itemId: ITEM_ID,
  uploaderId: 'theo',
  fileId: 'plan',
  variant: 'original',
})
const records = { 'files/plan': { name: 'Plan.png', mimeType: 'image/png', uploaderId: 'theo', storageKey } }

const renderFiles = () => renderItemDetail({ tab: 'files', records })

async function openPicture(name) {
  await pressControl(name)
  return screen.findByRole('image', { name })
}

test('the zoom buttons stay within the zoom range', async () => {
  const zoomTo = jest.spyOn(ReactNativeZoomableView.prototype, 'zoomTo').mockReturnValue(true)
  await renderFiles()
  await openPicture('Plan.png')

  await pressControl('Zoom out')
  await pressControl('Zoom in')

  expect(zoomTo.mock.calls.map(([zoomLevel]) => zoomLevel)).toEqual([1, 2])
})

test('the completion card opens the original of its thumbnail', async () => {
  const completionThumbnailKey = storageKey.replace('original', 'thumbnail')
  const { device } = await renderItemDetail({
    item: { status: 'done', completedBy: 'organizer', completionPhotoFileId: 'plan', completionThumbnailKey },
  })

  await pressControl('Open the completion photo')
  await pressControl('Open in another app')

  // The memory backend serves each key's own text as its content.
  expect(Buffer.from(device.fileStorage.readBytes(device.sharing.openedFiles[0].uri)).toString()).toBe(storageKey)
})

test('hands the picture to another app', async () => {
  const { device } = await renderFiles()
  await openPicture('Plan.png')

  await pressControl('Open in another app')

  expect(device.sharing.openedFiles).toMatchObject([{ name: 'Plan.png', mimeType: 'image/png' }])
})

test('says when the picture cannot be decoded', async () => {
  jest.spyOn(Image, 'loadAsync').mockRejectedValueOnce(new Error('Unsupported format'))
  await renderFiles()

  await pressControl('Plan.png')

  expect(await screen.findByText('Rigday cannot show this picture')).toBeOnTheScreen()
})

test('says when the picture is not saved on a phone that is offline', async () => {
  const { goOffline } = await renderFiles()
  await goOffline()

  await pressControl('Plan.png')

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen()
})

test('hides a stored picture when its item is deleted', async () => {
  const { backend } = await renderFiles()
  await openPicture('Plan.png')

  await applyAndFlush(() => backend.deleteDocument(ITEM_PATH))

  expect(screen.getByText('This item was deleted')).toBeOnTheScreen()
  expect(screen.queryByRole('image', { name: 'Plan.png' })).toBeNull()
})

test('keeps showing the user’s unsent picture when its item is deleted', async () => {
  const { backend, device } = await renderFiles()
  device.mediaPicker.setNextPick(createPhotoPick(device))
  await pressControl('Library')
  await openPicture('Truss.jpg')

  await applyAndFlush(() => backend.deleteDocument(ITEM_PATH))

  expect(screen.getByRole('image', { name: 'Truss.jpg' })).toBeOnTheScreen()
})
