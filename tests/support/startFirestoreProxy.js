// A gRPC proxy that shields Node clients from two faults of the Firestore emulator.
//
// The emulator sometimes interleaves two Listen responses (https://github.com/firebase/firebase-tools/issues/8654),
// which stalls the SDK for a minute. The proxy ends such a stream as UNAVAILABLE, so the SDK reopens it at once.
// The emulator can also fail another client's commit when a Listen call is cancelled, so the proxy never cancels one.
import { once } from 'node:events'
import http2 from 'node:http2'
import { LOOPBACK_HOST, PORTS } from '../../dev/config.js'
import { decodeFrames } from './listenFrames.js'

const GRPC_UNAVAILABLE = 14
const PARTIAL_FRAME_TIMEOUT_MS = 3000

const createIdentityFilter = () => (frame) => [frame.bytes]

function forwardCall(emulatorSession, clientStream, requestHeaders, filterFrame) {
  const emulatorStream = emulatorSession.request(requestHeaders)
  let trailers = {}
  let pendingBytes = Buffer.alloc(0)
  let partialFrameTimer = null

  const sendBytes = (bytes) => clientStream.writable && clientStream.write(bytes)

  function endAsUnavailable(message) {
    trailers = { 'grpc-status': GRPC_UNAVAILABLE, 'grpc-message': encodeURIComponent(message) }
    clientStream.end()
    emulatorStream.end()
  }

  function sendListenFrames(chunk) {
    clearTimeout(partialFrameTimer)
    if (!clientStream.writable) return
    try {
      const { frames, remainder } = decodeFrames(Buffer.concat([pendingBytes, chunk]))
      pendingBytes = remainder
      sendBytes(Buffer.concat(frames.flatMap(filterFrame)))
      if (remainder.length > 0)
        partialFrameTimer = setTimeout(endAsUnavailable, PARTIAL_FRAME_TIMEOUT_MS, 'Partial frame')
    } catch (error) {
      endAsUnavailable(error.message)
    }
  }

  emulatorStream.on('response', (headers) => {
    // A call that fails at once has its status in the headers and no trailers.
    const isFinal = 'grpc-status' in headers
    if (!clientStream.closed && !clientStream.destroyed)
      clientStream.respond(headers, { endStream: isFinal, waitForTrailers: !isFinal })
  })
  emulatorStream.on('data', requestHeaders[':path'].endsWith('/Listen') ? sendListenFrames : sendBytes)
  emulatorStream.on('trailers', (headers) => (trailers = { ...headers, ...trailers }))
  emulatorStream.on('end', () => clientStream.end())
  emulatorStream.on('error', (error) => clientStream.destroy(error))

  clientStream.on('data', (chunk) => emulatorStream.writable && emulatorStream.write(chunk))
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers))
  for (const eventName of ['end', 'error', 'close']) clientStream.on(eventName, () => emulatorStream.end())
}

/** `createFrameFilter()` returns, for one call, a function from a Listen frame to the list of buffers to forward. */
export async function startFirestoreProxy(createFrameFilter = createIdentityFilter) {
  const server = http2.createServer().on('session', (clientSession) => {
    const emulatorSession = http2.connect(`http://${LOOPBACK_HOST}:${PORTS.firestore}`)
    emulatorSession.unref()
    emulatorSession.on('error', (error) => clientSession.destroy(error))
    clientSession.on('stream', (stream, headers) => forwardCall(emulatorSession, stream, headers, createFrameFilter()))
    clientSession.on('close', () => emulatorSession.close())
  })
  await once(server.listen(0, LOOPBACK_HOST), 'listening')
  return { port: server.address().port, close: () => server.close() }
}
