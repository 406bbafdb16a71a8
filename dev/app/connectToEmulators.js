// Points the Firebase client SDK at the local emulators.
import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'
import { PORTS, PROJECT_ID } from '../config.js'

export const EMULATOR_FIREBASE_CONFIG = { apiKey: 'emulator', projectId: PROJECT_ID }

export function connectToEmulators({ auth, firestore, functions }, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(firestore, host, PORTS.firestore)
  connectFunctionsEmulator(functions, host, PORTS.functions)
}
