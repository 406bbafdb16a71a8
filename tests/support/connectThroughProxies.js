// A Firebase app whose traffic to the emulators passes through proxies of its own.
import { randomUUID } from 'node:crypto'
import { deleteApp } from 'firebase/app'
import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'
import { EMULATOR_FIREBASE_CONFIG } from '../../dev/app/connectToEmulators.js'
import { LOOPBACK_HOST, PORTS } from '../../dev/config.js'
import { initializeFirebase } from '../../mobile/src/services/firebase/createFirebaseServices.js'
import { startFirestoreProxy } from './startFirestoreProxy.js'
import { startLoopbackProxy } from './startLoopbackProxy.js'

// Firestore logs every dropped connection, and tests drop them on purpose.
setLogLevel('silent')

/** `firestorePort` is that of a running `startFirestoreProxy`. Without it, the connection starts its own. */
export async function connectThroughProxies({ persistence, firestorePort, firestoreOptions }) {
  const ownGrpcProxy = firestorePort ? null : await startFirestoreProxy()
  const proxies = await Promise.all(
    [PORTS.auth, firestorePort ?? ownGrpcProxy.port, PORTS.functions].map((port) => startLoopbackProxy(port)),
  )
  const [authProxy, firestoreProxy, functionsProxy] = proxies
  const setMode = (mode) => proxies.forEach((proxy) => proxy.setMode(mode))

  const firebase = initializeFirebase({ config: EMULATOR_FIREBASE_CONFIG, persistence, appName: randomUUID() })
  connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${authProxy.port}`, { disableWarnings: true })
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, firestoreProxy.port, firestoreOptions)
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, functionsProxy.port)

  return {
    firebase,
    setRoundTripMs: (roundTripMs) => proxies.forEach((proxy) => proxy.setRoundTripMs(roundTripMs)),
    setHanging: (isHanging) => setMode(isHanging ? 'hanging' : 'open'),

    setConnected(isConnected) {
      setMode(isConnected ? 'open' : 'refusing')
      if (isConnected) return
      // In Node the SDK uses gRPC, which answers a refusal with a backoff that the phone's transport does not have.
      firestoreProxy.setMode('hanging')
      proxies.forEach((proxy) => proxy.dropConnections())
    },

    async close() {
      proxies.forEach((proxy) => proxy.close())
      ownGrpcProxy?.close()
      await deleteApp(firebase.app)
    },
  }
}
