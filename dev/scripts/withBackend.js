// Command line: starts the local backend, runs a command, stops the backend and exits with the command's code.
import { runWithBackend } from './backend/runWithBackend.js'

const commandLine = process.argv.slice(2)

if (commandLine.length === 0) {
  console.error('Usage: node dev/scripts/withBackend.js COMMAND [ARGUMENT...]')
  process.exitCode = 2
} else {
  process.exitCode = await runWithBackend(commandLine)
}
