// Assembles the development services. A phone keeps its own adapters; a browser gets fakes for those that it lacks.
import { createAuthPersistence } from '@rigday/mobile/src/services/createAuthPersistence.js'
import { deviceServices } from '@rigday/mobile/src/services/deviceServices.js'
import {
  createFirebaseServices,
  initializeFirebase,
} from '@rigday/mobile/src/services/firebase/createFirebaseServices.js'
import Constants from 'expo-constants'
import { browserLocalPersistence } from 'firebase/auth'
import { Platform } from 'react-native'
import { browserServices } from '../fakes/browser/browserServices.js'
import { createRelayPush } from '../fakes/createRelayPush.js'
import { PORTS } from '../config.js'
import { connectToEmulators, EMULATOR_FIREBASE_CONFIG } from './connectToEmulators.js'

/** `host` is the machine that served the bundle, which also runs the backend. */
function getEnvironment() {
  if (Platform.OS === 'web') {
    return {
      host: window.location.hostname,
      device: { ...deviceServices, ...browserServices },
      persistence: browserLocalPersistence,
    }
  }
  return {
    host: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
    device: deviceServices,
    persistence: createAuthPersistence(deviceServices),
  }
}

export function createDevServices() {
  const { host, device, persistence } = getEnvironment()
  const firebase = initializeFirebase({ config: EMULATOR_FIREBASE_CONFIG, persistence })
  connectToEmulators(firebase, host)

  const services = { ...device, ...createFirebaseServices({ firebase, fileStorage: device.fileStorage }) }
  const push = createRelayPush(services, `http://${host}:${PORTS.pushRelay}`)
  return { ...services, push }
}
