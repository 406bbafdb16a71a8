// Runs one command while the local backend is up.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { constants } from 'node:os'
import { startBackend } from '../startBackend.js'
import { sendSignal } from './sendSignal.js'
import { StartupError } from './startupChecks.js'

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']
const TERMINATION_TIMEOUT_MS = 5000

function getSignalExitCode(signalName) {
  return 128 + constants.signals[signalName]
}

/** Returns an AbortSignal whose reason is the name of the first termination signal that this process receives. */
function watchTermination() {
  const controller = new AbortController()
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, () => controller.abort(signalName))
  return controller.signal
}

/** The command gets a process group of its own, so that a forwarded signal also reaches its descendants. */
async function runCommand([command, ...commandArguments], termination) {
  if (termination.aborted) return getSignalExitCode(termination.reason)

  const isShellLine = commandArguments.length === 0
  const child = spawn(command, commandArguments, { shell: isShellLine, stdio: 'inherit', detached: true })
  termination.addEventListener('abort', () => {
    sendSignal(-child.pid, termination.reason)
    setTimeout(() => sendSignal(-child.pid, 'SIGKILL'), TERMINATION_TIMEOUT_MS).unref()
  })
  const [exitCode, signalName] = await once(child, 'exit').catch((error) => {
    throw new StartupError(`Cannot run "${command}": ${error.message}`)
  })
  return exitCode ?? getSignalExitCode(signalName)
}

/** Returns the exit code of `commandLine`: a program and its arguments, or a single shell line. */
export async function runWithBackend(commandLine, backendOptions) {
  const termination = watchTermination()
  try {
    const backend = await startBackend(backendOptions)
    return await runCommand(commandLine, termination).finally(backend.stop)
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    console.error(error.message)
    return 1
  }
}
