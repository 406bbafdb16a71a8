import { fireEvent, screen } from '@testing-library/react-native'
import * as Haptics from 'expo-haptics'
import { buildEventDocument, EVENT_ID } from '../../../tests/support/native/documents.js'
import { pressControl } from '../../../tests/support/native/renderApp.js'
import { renderItemDetail } from '../../../tests/support/native/renderItemDetail.js'

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }))

async function queueCompletion() {
  Haptics.notificationAsync.mockClear()
  const app = await renderItemDetail({
    documents: { [`events/${EVENT_ID}`]: buildEventDocument({ requirePhotoOnComplete: false }) },
    beforeLaunch: ({ device }) => device.permissions.setCameraPermission({ isGranted: false, canAskAgain: false }),
  })
  await pressControl('Mark complete')
  await pressControl('Complete without a photo')
  await pressControl('Confirm')
  return app
}

test('reports a completion only when the server confirms it', async () => {
  const { confirmRequest } = await queueCompletion()
  expect(Haptics.notificationAsync).not.toHaveBeenCalled()

  await confirmRequest()

  expect(screen.getByText('“Fly downstage truss to trim” is done')).toBeOnTheScreen()
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success)
})

test('opens Unsent changes from the snackbar of a refused action', async () => {
  const { refuseRequest } = await queueCompletion()
  await refuseRequest('photo_required')

  await pressControl('Review')

  expect(screen.getByRole('header', { name: 'Unsent changes' })).toBeOnTheScreen()
})

test('dismisses the snackbar of a refused action when its text is tapped', async () => {
  const { refuseRequest } = await queueCompletion()
  await refuseRequest('photo_required')

  fireEvent.press(screen.getByText(/^Not sent: your change/))

  expect(screen.queryByText(/^Not sent: your change/)).not.toBeOnTheScreen()
})
