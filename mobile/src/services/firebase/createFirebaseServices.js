// Initializes the Firebase SDK and wraps it in the app's service interfaces.
import { initializeApp } from 'firebase/app'
import { initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'
import { createAuthClient } from './authClient.js'
import { createDatabase } from './database.js'
import { createFunctionsClient } from './functionsClient.js'
import { createMediaStore } from './mediaStore.js'

/** `config` is the Firebase web configuration. `persistence` is where Firebase Authentication keeps its tokens. */
export function initializeFirebase({ config, persistence, appName }) {
  const app = initializeApp(config, appName)
  const auth = initializeAuth(app, { persistence })
  return { app, auth, firestore: getFirestore(app), functions: getFunctions(app) }
}

export function createFirebaseServices({ firebase, fileStorage }) {
  const auth = createAuthClient(firebase.auth)
  const functions = createFunctionsClient(firebase.functions, auth)
  return {
    auth,
    database: createDatabase(firebase.firestore),
    functions,
    mediaStore: createMediaStore({ functions, fileStorage }),
  }
}
