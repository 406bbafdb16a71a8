// Entry point of the organizer's command line.
import { runCommandLine } from './src/cli/runCommandLine.js'

// A reader that stops early, such as `head`, must not interrupt an import.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error
})

const exitCode = await runCommandLine(process.argv.slice(2), process)

// After a failure, the Admin SDK's retries would keep the process alive. The empty write flushes the error message.
if (exitCode !== 0) process.stderr.write('', () => process.exit(exitCode))
