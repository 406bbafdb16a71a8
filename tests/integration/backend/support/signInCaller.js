// Calls the functions in the emulator through the client SDK, as the app does.
import { randomUUID } from 'node:crypto'
import { deleteApp, getApps, initializeApp } from 'firebase/app'
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth'
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions'
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../../dev/config.js'

afterAll(() => Promise.all(getApps().map(deleteApp)))

/** Returns `callFunction(name, request)` for `user`, or for a signed-out caller when `user` is null. */
export async function signInCaller(user) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'unused' }, randomUUID())
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true })
  connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, PORTS.functions)
  if (user) await signInWithEmailAndPassword(getAuth(app), user.email, user.password)

  return async (name, request) => (await httpsCallable(getFunctions(app), name)(request)).data
}
