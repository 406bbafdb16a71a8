// Keeps Firebase Auth's tokens in the phone's secure storage.
import * as secureStore from 'expo-secure-store'
// eslint-disable-next-line import/named -- Only the React Native build exports it, and ESLint resolves the Node build.
import { getReactNativePersistence } from 'firebase/auth'
import { createSecureStorage } from './createSecureStorage.js'

export function createAuthPersistence({ keyValueStorage, reportError }) {
  return getReactNativePersistence(createSecureStorage({ secureStore, keyValueStorage, reportError }))
}
