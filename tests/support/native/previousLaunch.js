// Leaves queued actions and drafts on a test device, as an earlier launch without a network does.
import { createClient } from '../../../mobile/src/sync/createClient.js'

/** Returns a photo in the form that the camera and the pickers give. */
export function createPhotoPick(device) {
  return { uri: device.fileStorage.createSourceFile(new Uint8Array(4000)), name: 'Truss.jpg', mimeType: 'image/jpeg' }
}

/** Returns a `beforeLaunch` for renderApp that runs `makeChanges(session, device)` offline. */
export function withPreviousLaunch(makeChanges) {
  return async ({ device, backend }) => {
    const client = createClient({ ...device, ...backend.services })
    device.network.setState({ isOnline: false })
    await client.start()
    await makeChanges(client.getSession(), device)
    client.stop()
    device.network.setState({ isOnline: true })
  }
}
