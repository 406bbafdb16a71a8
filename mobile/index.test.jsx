// Boots the production entry with the real adapters and the Firebase SDK's React Native build.
import '../tests/support/native/androidChannelModules.js'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import * as SecureStore from 'expo-secure-store'
import { deleteApp, getApps } from 'firebase/app'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../dev/fakes/createMemoryKeyValueStorage.js').createMemoryKeyValueStorage(),
)
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}))
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}))
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}))
jest.mock('expo-secure-store', () => {
  const secureStore = jest.requireActual('../dev/fakes/createMemorySecureStore.js').createMemorySecureStore()
  return { ...secureStore, setItemAsync: jest.fn(secureStore.setItemAsync), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }
})
// Listeners stay silent, so Firestore opens no connection.
jest.mock('firebase/firestore', () => ({ ...jest.requireActual('firebase/firestore'), onSnapshot: () => () => {} }))

const SETTINGS = { EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key', EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry' }
const ID_TOKEN = `header.${Buffer.from(JSON.stringify({ iat: 0, exp: 3600 })).toString('base64url')}.${'s'.repeat(2500)}`
const AUTH_RESPONSES_BY_PATH = {
  '/v1/accounts:signInWithPassword': {
    localId: 'user-1',
    idToken: ID_TOKEN,
    refreshToken: 'refresh-1',
    expiresIn: '3600',
  },
  '/v1/accounts:lookup': { users: [{ localId: 'user-1', email: 'crew@example.test' }] },
}

async function renderEntry() {
  jest.requireActual('./index.js')
  const [Root] = registerRootComponent.mock.lastCall
  render(<Root />)
  return screen.findByRole('button', { name: 'Sign in' })
}

beforeEach(() => {
  Object.assign(process.env, SETTINGS)
  global.fetch = async (url) => ({ ok: true, json: async () => AUTH_RESPONSES_BY_PATH[new URL(url).pathname] })
})

afterAll(() => Promise.all(getApps().map(deleteApp)))

test.each(Object.keys(SETTINGS))('the configuration fails and names %s when it is missing', (name) => {
  const { readFirebaseConfig } = jest.requireActual('./src/services/readFirebaseConfig.js')
  delete process.env[name]

  expect(readFirebaseConfig).toThrow(name)
})

test('the entry starts at Sign In and keeps the tokens of a new session in secure storage', async () => {
  const signInButton = await renderEntry()

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'crew@example.test')
  fireEvent.changeText(screen.getByLabelText('Password'), 'any-password')
  await act(async () => fireEvent.press(signInButton))

  await waitFor(() => expect(screen.queryByLabelText('E-mail')).toBeNull())
  const storedValues = SecureStore.setItemAsync.mock.calls.map(([, value]) => value)
  expect(storedValues.join('')).toContain(ID_TOKEN)
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})
