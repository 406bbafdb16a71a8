import { screen } from '@testing-library/react-native'
import { buildEventDocument, EVENT_ID } from '../tests/support/native/documents.js'
import { applyAndFlush, pressControl, renderApp } from '../tests/support/native/renderApp.js'

test('starts on Sign In without a stored session', async () => {
  await renderApp({ role: null })

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test('starts on Event List with a stored session', async () => {
  await renderApp()

  expect(await screen.findByText('Northlight Summit')).toBeOnTheScreen()
})

describe('before the profile has ever been read', () => {
  const renderUnreachable = () =>
    renderApp({
      beforeLaunch: ({ device, backend }) => {
        device.network.setState({ isOnline: false })
        backend.setReachable(false)
      },
    })

  test('does not open Event List', async () => {
    await renderUnreachable()

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen()
    expect(screen.queryByText('Your events')).not.toBeOnTheScreen()
  })

  test('offers Sign out', async () => {
    await renderUnreachable()

    await pressControl('Sign out')

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })
})

describe('when a screen throws', () => {
  const renderInvalidEvent = () =>
    renderApp({ documents: { [`events/${EVENT_ID}`]: buildEventDocument({ name: { isText: false } }) } })

  let consoleErrorSpy
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation()
  })
  afterEach(() => consoleErrorSpy.mockRestore())

  test('reports the error', async () => {
    const { device } = await renderInvalidEvent()

    await screen.findByText('Something went wrong')

    expect(device.reportedErrors).toContainEqual(
      expect.objectContaining({ message: expect.stringContaining('isText') }),
    )
  })

  test('offers a way back to Event List', async () => {
    const { backend } = await renderInvalidEvent()
    await screen.findByText('Something went wrong')
    await applyAndFlush(() => backend.setDocument(`events/${EVENT_ID}`, buildEventDocument()))

    await pressControl('Back to your events')

    expect(await screen.findByText('Northlight Summit')).toBeOnTheScreen()
  })
})
