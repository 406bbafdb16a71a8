// Checks that explain a failed start in one line.
import { once } from 'node:events'
import { createServer } from 'node:net'
import which from 'which'

/** A failure whose message is all that the developer needs, so scripts print it without a stack trace. */
export class StartupError extends Error {}

export async function assertCommandInstalled(command, productName) {
  if (!(await which(command, { nothrow: true }))) {
    throw new StartupError(`${productName} is required, but "${command}" is not on PATH. See README.md.`)
  }
}

export async function assertPortFree({ host, port, serverName }) {
  const server = createServer().listen(port, host)
  try {
    await once(server, 'listening')
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error
    throw new StartupError(`Port ${port} (${serverName}) is in use. Stop the process that listens on it.`)
  }
  await once(server.close(), 'close')
}
