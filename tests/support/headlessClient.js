// The real client and Firebase adapters on a memory device, connected to the emulators.
import { createMemoryDevice } from '../../dev/fakes/createMemoryDevice.js'
import { createFirebaseServices } from '../../mobile/src/services/firebase/createFirebaseServices.js'
import { createClient } from '../../mobile/src/sync/createClient.js'
import { connectThroughProxies } from './connectThroughProxies.js'
import { createTransferGate } from './createTransferGate.js'

const storedUsersByDevice = new WeakMap()

/** Node's build of firebase/auth has no durable persistence. This one keeps the user for the life of `device`. */
function createDevicePersistence(device) {
  const isUserKey = (key) => key.startsWith('firebase:authUser:')
  return class DevicePersistence {
    type = 'LOCAL'
    _isAvailable = async () => true
    _get = async (key) => (isUserKey(key) && storedUsersByDevice.get(device)) || null
    _set = async (key, value) => isUserKey(key) && storedUsersByDevice.set(device, value)
    _remove = async (key) => isUserKey(key) && storedUsersByDevice.delete(device)
    _addListener() {}
    _removeListener() {}
  }
}

/** Returns a client that has not been started. Passing the `device` of a closed one simulates a restart. */
export async function createHeadlessClient({ device = createMemoryDevice(), firestorePort } = {}) {
  const { isOnline } = await device.network.getState()
  const connection = await connectThroughProxies({ persistence: createDevicePersistence(device), firestorePort })
  const { fileStorage, ...transferGate } = createTransferGate(device.fileStorage)
  const links = [connection, transferGate]
  links.forEach((link) => link.setConnected(isOnline))

  const services = { ...device, fileStorage, ...createFirebaseServices({ firebase: connection.firebase, fileStorage }) }
  const client = createClient(services)

  return {
    client,
    services,
    device,
    select: (selector, ...parameters) => selector(client.store.getState(), ...parameters),
    setRoundTripMs: connection.setRoundTripMs,
    /** The phone still reports a network, and nothing answers. */
    setHanging: (isHanging) => links.forEach((link) => link.setHanging(isHanging)),

    /** Airplane mode: closes every socket, including those of requests in flight, and tells the app. */
    setOnline(nextIsOnline) {
      links.forEach((link) => link.setConnected(nextIsOnline))
      device.network.setState({ isOnline: nextIsOnline })
    },

    async close() {
      client.stop()
      await connection.close()
    },
  }
}
