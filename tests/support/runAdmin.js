// Runs the admin command line in this process.
import { runCommandLine } from '../../admin/src/cli/runCommandLine.js'

/** Returns `{ exitCode, stdout, stderr }`. */
export async function runAdmin(...args) {
  const output = { stdout: '', stderr: '' }
  const createStream = (name) => ({ write: (text) => (output[name] += text) })
  const exitCode = await runCommandLine(args, { stdout: createStream('stdout'), stderr: createStream('stderr') })
  return { exitCode, ...output }
}
