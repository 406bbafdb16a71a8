// Runs one command and reports its failure.
import { CommanderError } from 'commander'
import { createProgram } from './createProgram.js'
import { createTerminal } from './createTerminal.js'

/** Runs the command in `args`, writing to the `stdout` and `stderr` of `streams`, and returns the exit code. */
export async function runCommandLine(args, streams) {
  const terminal = createTerminal(streams)
  try {
    await createProgram(terminal).parseAsync(args, { from: 'user' })
    return 0
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode

    const isDefect = error instanceof TypeError || error instanceof ReferenceError
    terminal.printError(isDefect ? error.stack : error.message)
    return 1
  }
}
