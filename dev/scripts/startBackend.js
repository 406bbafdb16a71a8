// Starts the local backend: the Firebase emulators, the in-memory object store and the push relay.
import { readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config.js'
import { createObjectStoreApp } from '../servers/createObjectStoreApp.js'
import { createPushRelayApp } from '../servers/createPushRelayApp.js'
import { startServer } from '../servers/startServer.js'
import { startEmulators } from './backend/startEmulators.js'
import { assertCommandInstalled, assertPortFree, StartupError } from './backend/startupChecks.js'

const DEV_CONFIG_PATH = join(import.meta.dirname, '../../firebase.dev.json')
const ALL_INTERFACES = '0.0.0.0'
const CLIENT_EMULATOR_NAMES = ['auth', 'firestore', 'functions']
const SERVER_NAMES = [...CLIENT_EMULATOR_NAMES, 'functionsInspector', 'hub', 'objectStore', 'pushRelay']

async function checkPrerequisites(listenHost, serverNames) {
  await assertCommandInstalled('firebase', 'The Firebase CLI')
  await assertCommandInstalled('java', 'Java')
  for (const serverName of serverNames) {
    await assertPortFree({ host: listenHost, port: PORTS[serverName], serverName })
  }
}

/** The CLI takes listen addresses only from its configuration file, so this starts it with a temporary copy. */
async function startLanEmulators(configPath) {
  const config = JSON.parse(await readFile(configPath, 'utf8'))
  for (const name of CLIENT_EMULATOR_NAMES) config.emulators[name].host = ALL_INTERFACES
  const lanConfigPath = join(dirname(configPath), 'firebase.lan.json')
  await writeFile(lanConfigPath, JSON.stringify(config))
  return startEmulators(lanConfigPath).finally(() => rm(lanConfigPath))
}

/** Starts the process that runs every function. A loaded `applyAction` answers a request without a token with 401. */
async function warmUpFunctions(logPath) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/applyAction`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  })
  if (response.status !== 401) throw new StartupError(`The functions did not load. See ${logPath}.`)
}

/**
 * Resolves when the backend accepts requests, and points `process.env` at it. `host` is the address at which devices
 * reach this machine; any other than the loopback address opens the backend to the network. `extraServerNames` are
 * further keys of `PORTS` that must be free.
 */
export async function startBackend({ host = LOOPBACK_HOST, configPath = DEV_CONFIG_PATH, extraServerNames = [] } = {}) {
  const isLan = host !== LOOPBACK_HOST
  const listenHost = isLan ? ALL_INTERFACES : LOOPBACK_HOST
  await checkPrerequisites(listenHost, [...SERVER_NAMES, ...extraServerNames])
  Object.assign(process.env, { DEV_BACKEND_HOST: host, METADATA_SERVER_DETECTION: 'none' })

  const servers = []
  async function stop() {
    while (servers.length > 0) await servers.pop().stop()
  }

  try {
    servers.push(await startServer(createObjectStoreApp(), { host: listenHost, port: PORTS.objectStore }))
    servers.push(await startServer(createPushRelayApp(), { host: listenHost, port: PORTS.pushRelay }))
    const emulators = await (isLan ? startLanEmulators(configPath) : startEmulators(configPath))
    servers.push(emulators)
    await warmUpFunctions(emulators.logPath)
  } catch (error) {
    await stop()
    throw error
  }

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${PORTS.hub}`,
  })
  return { stop }
}
