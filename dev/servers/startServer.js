// Lifecycle of an HTTP server.
import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves `app`. With `port` 0 the system chooses a free port. `stop` also ends requests in progress. */
export async function startServer(app, { host, port }) {
  const server = createServer(app).listen(port, host)
  await once(server, 'listening')

  return {
    port: server.address().port,
    async stop() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  }
}
