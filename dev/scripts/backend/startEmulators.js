// Runs the Auth, Firestore and Functions emulators as a child process.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { dirname, join } from 'node:path'
import { createInterface } from 'node:readline'
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../config.js'
import { sendSignal } from './sendSignal.js'
import { StartupError } from './startupChecks.js'

const READY_LINE = 'emulators-ready'
const SHUTDOWN_TIMEOUT_MS = 4000

const DEFAULT_ENVIRONMENT = {
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Discovers the functions through a file, which is faster than the default temporary HTTP server.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Without the optimizing compiler and the concurrent collector, a short run costs the Firestore emulator half the CPU.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
}

const CLI_ARGUMENTS = [
  'emulators:exec',
  '--only=auth,firestore,functions',
  `--project=${PROJECT_ID}`,
  // Runs all functions in one process, one call at a time. The default starts a process for each concurrent call.
  `--inspect-functions=${PORTS.functionsInspector}`,
  // `cat` exits when its input closes, and the CLI then shuts down, so the emulators cannot outlive this process.
  `echo ${READY_LINE} && cat`,
]

function waitForReadyLine(stream) {
  return new Promise((resolve) => {
    createInterface({ input: stream })
      .on('line', (line) => line === READY_LINE && resolve(true))
      .on('close', () => resolve(false))
  })
}

/** The CLI starts Java in a process group of its own, so a forced shutdown needs its id. */
async function fetchFirestorePid() {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/emulators`)
  const { firestore } = await response.json()
  return firestore.pid
}

/** Resolves when the emulators in `configPath` accept requests. They log to `logPath`, beside `configPath`. */
export async function startEmulators(configPath) {
  const logPath = join(dirname(configPath), 'emulators.log')
  const cli = spawn('firebase', [...CLI_ARGUMENTS, `--config=${configPath}`], {
    cwd: dirname(configPath),
    env: { ...DEFAULT_ENVIRONMENT, ...process.env },
    detached: true,
  })
  const exitEvent = once(cli, 'exit')
  const logStream = createWriteStream(logPath)
  cli.stdout.pipe(logStream, { end: false })
  cli.stderr.pipe(logStream, { end: false })

  const isReady = await waitForReadyLine(cli.stdout)
  if (!isReady) throw new StartupError(`The Firebase emulators did not start. See ${logPath}.`)
  const firestorePid = await fetchFirestorePid()

  async function stop() {
    cli.stdin.destroy()
    const timer = setTimeout(() => {
      sendSignal(firestorePid, 'SIGKILL')
      sendSignal(-cli.pid, 'SIGKILL')
    }, SHUTDOWN_TIMEOUT_MS)
    await exitEvent
    clearTimeout(timer)
  }

  return { logPath, stop }
}
