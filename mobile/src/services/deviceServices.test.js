// Tests the small adapters: network, app state, appearance and dialogs.
import { waitFor } from '@testing-library/react-native'
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { Alert, Appearance, AppState } from 'react-native'
import { appState } from './appState.js'
import { dialogs } from './dialogs.js'
import { network } from './network.js'
import { setNativeAppearance } from './setNativeAppearance.js'

jest.mock('expo-network')

/** Subscribes to `service`, emits `nativeEvents` through `addNativeListener`, and returns what the listener received. */
function collectEvents(service, addNativeListener, nativeEvents) {
  const receivedValues = []
  service.subscribe((value) => receivedValues.push(value))
  const emitNativeEvent = addNativeListener.mock.lastCall.at(-1)
  for (const event of nativeEvents) emitNativeEvent(event)
  return receivedValues
}

test.each([
  ['network', network, addNetworkStateListener],
  ['appState', appState, AppState.addEventListener],
])('unsubscribing from %s removes the native listener', (name, service, addNativeListener) => {
  const remove = jest.fn()
  addNativeListener.mockReturnValueOnce({ remove })
  const unsubscribe = service.subscribe(jest.fn())

  unsubscribe()

  expect(remove).toHaveBeenCalledTimes(1)
})

describe('network', () => {
  const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true }
  const NO_CONNECTION = { type: 'NONE', isConnected: false, isInternetReachable: false }

  test.each([
    ['Wi-Fi', WIFI, { isOnline: true, isWifi: true }],
    ['Wi-Fi that fails the system probe', { ...WIFI, isInternetReachable: false }, { isOnline: true, isWifi: true }],
    ['cellular', { ...WIFI, type: 'CELLULAR' }, { isOnline: true, isWifi: false }],
    ['an unlisted transport', { type: 'UNKNOWN', isConnected: false }, { isOnline: true, isWifi: false }],
    ['airplane mode', NO_CONNECTION, { isOnline: false, isWifi: false }],
  ])('getState describes %s', async (description, nativeState, expectedState) => {
    getNetworkStateAsync.mockResolvedValue(nativeState)

    expect(await network.getState()).toEqual(expectedState)
  })

  test('subscribe skips repeats of a state', () => {
    const states = collectEvents(network, addNetworkStateListener, [WIFI, WIFI, NO_CONNECTION, WIFI])

    expect(states.map((state) => state.isOnline)).toEqual([true, false, true])
  })

  test('subscribe reports, on foreground, a connection that returned without an event', async () => {
    const states = collectEvents(network, addNetworkStateListener, [NO_CONNECTION])
    const [, emitAppState] = AppState.addEventListener.mock.lastCall
    getNetworkStateAsync.mockResolvedValue(WIFI)

    emitAppState('background')
    emitAppState('active')

    await waitFor(() => expect(states.map((state) => state.isOnline)).toEqual([false, true]))
  })
})

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('setNativeAppearance(%s) sets the colour scheme to %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue()

  setNativeAppearance(appearance)

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme)
})

describe('appState', () => {
  test('reports leaving the app and returning', () => {
    expect(collectEvents(appState, AppState.addEventListener, ['inactive', 'background', 'active'])).toEqual([
      false,
      true,
    ])
  })

  test('ignores a system prompt over the app', () => {
    expect(collectEvents(appState, AppState.addEventListener, ['inactive', 'active'])).toEqual([])
  })
})

describe('dialogs', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockReturnValue()
    const answer = dialogs.confirm({
      title: 'Delete file?',
      message: 'For everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    const [title, message, buttons, options] = alert.mock.lastCall
    return { answer, title, message, buttons, options }
  }

  test('confirm shows the text with a cancel button and a destructive button', () => {
    expect(openDialog()).toMatchObject({
      title: 'Delete file?',
      message: 'For everyone.',
      buttons: [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Delete', style: 'destructive' },
      ],
    })
  })

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (label, expectedAnswer) => {
    const { answer, buttons } = openDialog()

    buttons.find((button) => button.text === label).onPress()

    expect(await answer).toBe(expectedAnswer)
  })

  test('dismissing the dialog resolves to false', async () => {
    const { answer, options } = openDialog()

    options.onDismiss()

    expect(await answer).toBe(false)
  })
})
