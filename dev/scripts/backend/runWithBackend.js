// Runs one command while the local backend is up.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { getSignalExitCode, runTaskWithBackend } from './runTaskWithBackend.js'
import { sendSignal } from './sendSignal.js'
import { StartupError } from './startupChecks.js'

const TERMINATION_TIMEOUT_MS = 5000

/** The command gets a process group of its own, so that a forwarded signal also reaches its descendants. */
async function runCommand([command, ...commandArguments], termination) {
  const isShellLine = commandArguments.length === 0
  const child = spawn(command, commandArguments, { shell: isShellLine, stdio: 'inherit', detached: true })
  termination.addEventListener('abort', () => {
    sendSignal(-child.pid, termination.reason)
    const killGroup = () => sendSignal(-child.pid, 'SIGKILL')
    setTimeout(killGroup, TERMINATION_TIMEOUT_MS).unref()
    process.on('exit', killGroup)
  })
  const [exitCode, signalName] = await once(child, 'exit').catch((error) => {
    throw new StartupError(`Cannot run "${command}": ${error.message}`)
  })
  return exitCode ?? getSignalExitCode(signalName)
}

/** Returns the exit code of `commandLine`: a program and its arguments, or a single shell line. */
export function runWithBackend(commandLine, backendOptions) {
  return runTaskWithBackend((termination) => runCommand(commandLine, termination), backendOptions)
}
