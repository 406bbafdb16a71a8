// Entry point of the organizer's command line.
import { runCommandLine } from './src/cli/runCommandLine.js'

const exitCode = await runCommandLine(process.argv.slice(2), process)

// After a failure, the Admin SDK's retries would keep the process alive. The empty write flushes the error message.
if (exitCode !== 0) process.stderr.write('', () => process.exit(exitCode))
