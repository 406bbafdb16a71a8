// Client of the in-memory object store: the real adapter with development credentials, and fault injection.
import { createObjectStore } from '@rigday/backend/src/services/objectStore.js'
import { LOOPBACK_HOST, PORTS } from '../config.js'
import { sendJson } from './sendJson.js'

const FAULTS_URL = `http://${LOOPBACK_HOST}:${PORTS.objectStore}/faults`

export const DEV_BUCKET = 'rigday'
export const DEV_CREDENTIALS = { region: 'us-east-1', accessKeyId: 'development', secretAccessKey: 'development' }

/** Signed URLs name `DEV_BACKEND_HOST`, the address at which devices reach this machine. `startBackend` sets it. */
export function createDevObjectStore() {
  const host = process.env.DEV_BACKEND_HOST ?? LOOPBACK_HOST
  return createObjectStore({ ...DEV_CREDENTIALS, bucketUrl: `http://${host}:${PORTS.objectStore}/${DEV_BUCKET}` })
}

/**
 * Makes uploads and downloads of keys under `keyPrefix` wait for `delayMs`, then fail with HTTP `status` if it is given.
 * Returns a function that removes the fault.
 */
export async function setObjectStoreFault({ keyPrefix, delayMs, status }) {
  await sendJson('PUT', FAULTS_URL, { keyPrefix, delayMs, status })
  return () => sendJson('DELETE', FAULTS_URL, { keyPrefix })
}
