// Runs a task while the local backend is up, and stops the backend however the task ends.
import { constants } from 'node:os'
import { startBackend } from '../startBackend.js'
import { StartupError } from './startupChecks.js'

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

export function getSignalExitCode(signalName) {
  return 128 + constants.signals[signalName]
}

function watchTermination() {
  const controller = new AbortController()
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, () => controller.abort(signalName))
  controller.signal.addEventListener('abort', () => console.error('Stopping the backend…'))
  return controller.signal
}

/**
 * Returns the exit code that `task(termination)` resolves to. `termination` is an AbortSignal whose reason is the name
 * of the first termination signal that this process receives.
 */
export async function runTaskWithBackend(task, backendOptions) {
  const termination = watchTermination()
  let backend
  try {
    backend = await startBackend(backendOptions)
    return termination.aborted ? getSignalExitCode(termination.reason) : await task(termination)
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    console.error(error.message)
    return 1
  } finally {
    await backend?.stop()
  }
}
