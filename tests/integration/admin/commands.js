// Runs admin commands against the emulators and the in-memory object store.
import { parse } from 'csv-parse/sync'
import { LOOPBACK_HOST, PORTS } from '../../../dev/config.js'
import { DEV_BUCKET, DEV_CREDENTIALS } from '../../../dev/servers/devObjectStore.js'
import { runAdmin } from '../../support/runAdmin.js'

Object.assign(process.env, {
  OBJECT_STORE_BUCKET_URL: `http://${LOOPBACK_HOST}:${PORTS.objectStore}/${DEV_BUCKET}`,
  OBJECT_STORE_ACCESS_KEY_ID: DEV_CREDENTIALS.accessKeyId,
  OBJECT_STORE_SECRET_ACCESS_KEY: DEV_CREDENTIALS.secretAccessKey,
})

/** Runs a command on `event` and returns its standard output. Throws its error output when it fails. */
export async function runEventCommand(event, ...args) {
  const { exitCode, stdout, stderr } = await runAdmin(...args, '--event', event.id)
  if (exitCode !== 0) throw new Error(stderr)
  return stdout
}

/** Returns `{ name, email, password }` for each row of a passwords file. */
export function parsePasswords(csvText) {
  return parse(csvText, { bom: true, from: 2 }).map(([name, email, password]) => ({ name, email, password }))
}
