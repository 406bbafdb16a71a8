// Suspends the emulator's Firestore triggers during bulk writes.
import { LOOPBACK_HOST, PORTS } from '../config.js'
import { sendJson } from '../servers/sendJson.js'

const HUB_FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions`

/** Returns the result of `writeData`. No trigger runs for any write, by any client, until it settles. */
export async function runWithoutTriggers(writeData) {
  await sendJson('PUT', `${HUB_FUNCTIONS_URL}/disableBackgroundTriggers`, {})
  try {
    return await writeData()
  } finally {
    await sendJson('PUT', `${HUB_FUNCTIONS_URL}/enableBackgroundTriggers`, {})
  }
}
