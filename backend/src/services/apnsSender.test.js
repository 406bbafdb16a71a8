// The APNs sender against HTTP/2 servers on the loopback address.
import { generateKeyPairSync, verify } from 'node:crypto'
import { once } from 'node:events'
import { createSecureServer } from 'node:http2'
import { text } from 'node:stream/consumers'
import forge from 'node-forge'
import { createApnsSettings } from '../../../tests/support/createApnsSettings.js'
import { createApnsSender, readApnsConfig } from './apnsSender.js'

const HOST = '127.0.0.1'
const SETTINGS = createApnsSettings()
const REGISTRATION = { deviceToken: 'a1b2c3', apnsEnvironment: 'production' }
const MESSAGE = {
  title: 'Diego Ruiz mentioned you',
  body: '@李明 check rigging',
  data: { notificationId: 'n1', userId: 'ming', type: 'mention', eventId: 'show', itemId: 'truss' },
  collapseKey: 'collapse-key',
}

function createSelfSignedCredentials() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' })
  const certificate = forge.pki.createCertificate()
  const subject = [{ name: 'commonName', value: HOST }]
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey.export({ type: 'spki', format: 'pem' }))
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000)
  certificate.setSubject(subject)
  certificate.setIssuer(subject)
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }])
  certificate.sign(forge.pki.privateKeyFromPem(key), forge.md.sha256.create())
  return { key, cert: forge.pki.certificateToPem(certificate) }
}

const credentials = createSelfSignedCredentials()

/** Returns a gateway that records its `requests` and answers each with its `status` and `reason`. */
async function startGateway() {
  const gateway = { requests: [], status: 200 }
  gateway.server = createSecureServer(credentials, async (request, response) => {
    gateway.requests.push({ headers: request.headers, payload: JSON.parse(await text(request)) })
    response.writeHead(gateway.status).end(gateway.reason && JSON.stringify({ reason: gateway.reason }))
  })
  await once(gateway.server.listen(0, HOST), 'listening')
  gateway.options = { address: HOST, port: gateway.server.address().port, ca: credentials.cert }
  return gateway
}

let production
let development
let sender

beforeEach(async () => {
  production = await startGateway()
  development = await startGateway()
  const gatewayOptions = { production: production.options, development: development.options }
  sender = createApnsSender({ ...readApnsConfig(SETTINGS), gatewayOptions })
})

afterEach(async () => {
  await sender.close()
  production.server.close()
  development.server.close()
})

test('sends an alert with the routing data in a top-level body object', async () => {
  expect(await sender.sendPush(REGISTRATION, MESSAGE)).toEqual({ isTokenUnregistered: false })

  const [{ headers, payload }] = production.requests
  expect(payload).toEqual({
    aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default', 'thread-id': 'show' },
    body: MESSAGE.data,
  })
  expect(headers).toMatchObject({
    ':path': '/3/device/a1b2c3',
    'apns-push-type': 'alert',
    'apns-topic': SETTINGS.APNS_BUNDLE_ID,
    'apns-collapse-id': 'collapse-key',
  })
})

test('authenticates with a token signed by the configured key', async () => {
  await sender.sendPush(REGISTRATION, MESSAGE)

  const [header, claims, signature] = production.requests[0].headers.authorization.replace('bearer ', '').split('.')
  const key = { key: SETTINGS.APNS_PRIVATE_KEY, dsaEncoding: 'ieee-p1363' }
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))).toBe(true)
  expect(JSON.parse(Buffer.from(header, 'base64url'))).toMatchObject({ alg: 'ES256', kid: SETTINGS.APNS_KEY_ID })
  expect(JSON.parse(Buffer.from(claims, 'base64url'))).toMatchObject({ iss: SETTINGS.APNS_TEAM_ID })
})

test("sends a development build's push to the development gateway only", async () => {
  await sender.sendPush({ ...REGISTRATION, apnsEnvironment: 'development' }, MESSAGE)

  expect([development.requests.length, production.requests.length]).toEqual([1, 0])
})

test('reports an unregistered token', async () => {
  Object.assign(production, { status: 410, reason: 'Unregistered' })

  expect(await sender.sendPush(REGISTRATION, MESSAGE)).toEqual({ isTokenUnregistered: true })
})

test('rejects on BadDeviceToken, so that the token is kept', async () => {
  Object.assign(production, { status: 400, reason: 'BadDeviceToken' })

  await expect(sender.sendPush(REGISTRATION, MESSAGE)).rejects.toThrow('APNs returned HTTP 400: BadDeviceToken')
})

test.each(Object.keys(SETTINGS))('readApnsConfig names a missing %s', (name) => {
  expect(() => readApnsConfig({ ...SETTINGS, [name]: '' })).toThrow(name)
})

test('readApnsConfig refuses a malformed key without printing it', () => {
  expect(() => readApnsConfig({ ...SETTINGS, APNS_PRIVATE_KEY: 'MIGHAgEA' })).toThrow(
    new Error('APNS_PRIVATE_KEY must be the content of a .p8 file'),
  )
})
