// A TCP proxy to a local port that can delay, hang or cut one client's traffic.
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { LOOPBACK_HOST } from '../../dev/config.js'

/**
 * The mode is 'open', 'hanging' (connections stay up and carry nothing until it is 'open' again) or 'refusing' (new
 * connections are reset). Each direction adds half of the round-trip time.
 */
export async function startLoopbackProxy(targetPort) {
  const sockets = new Set()
  let mode = 'open'
  let roundTripMs = 0

  const applyMode = (socket) => (mode === 'hanging' ? socket.pause() : socket.resume())
  const runAfterDelay = (callback) => (roundTripMs > 0 ? setTimeout(callback, roundTripMs / 2) : callback())
  const dropConnections = () => sockets.forEach((socket) => socket.destroy())

  function forward(source, destination) {
    sockets.add(source)
    source.on('data', (data) => runAfterDelay(() => destination.write(data)))
    source.on('error', () => destination.destroy())
    source.on('close', () => {
      sockets.delete(source)
      runAfterDelay(() => destination.end())
    })
    applyMode(source)
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'refusing') {
      clientSocket.resetAndDestroy()
      return
    }
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true })
    forward(clientSocket, targetSocket)
    forward(targetSocket, clientSocket)
  })
  await once(server.listen(0, LOOPBACK_HOST), 'listening')

  return {
    port: server.address().port,
    dropConnections,
    setMode(nextMode) {
      mode = nextMode
      sockets.forEach(applyMode)
    },
    setRoundTripMs(nextRoundTripMs) {
      roundTripMs = nextRoundTripMs
    },
    close() {
      server.close()
      dropConnections()
    },
  }
}
