// Assembles the production services: the phone's own, Firebase's, and push.
import { createAuthPersistence } from './createAuthPersistence.js'
import { deviceServices } from './deviceServices.js'
import { createFirebaseServices, initializeFirebase } from './firebase/createFirebaseServices.js'
import { createPushService } from './push/createPushService.js'

export function createServices(firebaseConfig) {
  const { fileStorage, reportError } = deviceServices
  const firebase = initializeFirebase({ config: firebaseConfig, persistence: createAuthPersistence(deviceServices) })
  const firebaseServices = createFirebaseServices({ firebase, fileStorage })
  const push = createPushService({ database: firebaseServices.database, reportError })

  return { ...deviceServices, ...firebaseServices, push }
}
