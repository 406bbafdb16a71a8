// An in-memory S3 server that accepts only presigned requests, and can fail or delay transfers by key prefix.
import { AwsV4Signer } from 'aws4fetch'
import cors from 'cors'
import express, { json, raw } from 'express'
import { DEV_BUCKET, DEV_CREDENTIALS } from './devObjectStore.js'

const AMZ_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})T(\d{2})(\d{2})(\d{2})Z$/

function isExpired(query) {
  const signedAtMs = Date.parse(query['X-Amz-Date'].replace(AMZ_DATE_PATTERN, '$1-$2-$3T$4:$5:$6Z'))
  return Date.now() > signedAtMs + Number(query['X-Amz-Expires']) * 1000
}

/** Returns the signature of the method, URL and signed headers that `request` actually has. */
function computeSignature(request) {
  const url = new URL(request.originalUrl, `http://${request.get('Host')}`)
  url.searchParams.delete('X-Amz-Signature')
  const headerNames = request.query['X-Amz-SignedHeaders']?.split(';') ?? []
  const signer = new AwsV4Signer({
    ...DEV_CREDENTIALS,
    url: url.href,
    method: request.method,
    headers: Object.fromEntries(headerNames.map((name) => [name, request.get(name) ?? ''])),
    datetime: request.query['X-Amz-Date'],
    service: 's3',
    signQuery: true,
    allHeaders: true,
  })
  return signer.signature()
}

async function checkSignature(request, response, next) {
  if (request.query['X-Amz-Signature'] !== (await computeSignature(request))) {
    response.status(403).send('SignatureDoesNotMatch')
  } else if (isExpired(request.query)) {
    response.status(403).send('Request has expired')
  } else {
    next()
  }
}

function getKey(request) {
  return request.params.keySegments.join('/')
}

export function createObjectStoreApp() {
  const objectsByKey = new Map()
  const faultsByKeyPrefix = new Map()

  function injectFault(request, response, next) {
    const isTransfer = ['GET', 'PUT'].includes(request.method)
    const fault = [...faultsByKeyPrefix.values()].find(({ keyPrefix }) => getKey(request).startsWith(keyPrefix))
    if (!isTransfer || !fault) return next()

    const timer = setTimeout(() => (fault.status ? response.sendStatus(fault.status) : next()), fault.delayMs)
    response.on('close', () => clearTimeout(timer))
  }

  const app = express().use(cors({ exposedHeaders: ['Content-Length'] }))

  app
    .route('/faults')
    .all(json())
    .put((request, response) => {
      faultsByKeyPrefix.set(request.body.keyPrefix, request.body)
      response.sendStatus(204)
    })
    .delete((request, response) => {
      faultsByKeyPrefix.delete(request.body.keyPrefix)
      response.sendStatus(204)
    })

  app
    .route(`/${DEV_BUCKET}/*keySegments`)
    .all(checkSignature, raw({ type: () => true, limit: '100mb' }), injectFault)
    .put((request, response) => {
      objectsByKey.set(getKey(request), { body: request.body, mimeType: request.get('Content-Type') })
      response.end()
    })
    .get((request, response) => {
      const object = objectsByKey.get(getKey(request))
      if (!object) return response.sendStatus(404)
      response.setHeader('Content-Type', object.mimeType).send(object.body)
    })
    .delete((request, response) => {
      objectsByKey.delete(getKey(request))
      response.sendStatus(204)
    })

  return app
}
