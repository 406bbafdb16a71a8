// `npm run dev`: starts the local backend, seeds it and runs the Expo dev server. `--lan` opens them to the network.
import { networkInterfaces } from 'node:os'
import { setTimeout as delay } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import { LOOPBACK_HOST, PORTS } from '../config.js'
import { runTaskWithBackend } from './backend/runTaskWithBackend.js'
import { findLanAddress } from './findLanAddress.js'
import { formatDevInstructions } from './formatDevInstructions.js'
import { runExpo } from './runExpo.js'

const STATUS_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}/status`
const POLL_INTERVAL_MS = 500

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values
const host = isLan ? (process.env.LAN_ADDRESS ?? findLanAddress(networkInterfaces())) : LOOPBACK_HOST

function isDevServerListening() {
  return fetch(STATUS_URL).then(
    (response) => response.ok,
    () => false,
  )
}

async function printInstructionsWhenReady() {
  while (!(await isDevServerListening())) await delay(POLL_INTERVAL_MS)
  // Expo prints its own banner just after it starts listening.
  await delay(POLL_INTERVAL_MS)
  console.log(formatDevInstructions(host))
}

async function seedAndServe(termination) {
  console.log('Seeding the sample events…')
  // The Admin SDK reads the emulator addresses when it is imported.
  const { seedDevData } = await import('../seed/seedDevData.js')
  await seedDevData()
  if (termination.aborted) return 0

  printInstructionsWhenReady()
  const startArguments = ['start', '--go', isLan ? '--lan' : '--localhost', '--port', `${PORTS.preview}`]
  const { failed } = await runExpo('dev', startArguments, {
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
    cancelSignal: termination,
    reject: false,
  })
  return failed && !termination.aborted ? 1 : 0
}

if (!host) {
  console.error('This machine has no network address. Connect it to the phone’s network, or set LAN_ADDRESS.')
  process.exit(1)
}

console.log('Starting the Firebase emulators…')
process.exit(await runTaskWithBackend(seedAndServe, { host, extraServerNames: ['preview'] }))
