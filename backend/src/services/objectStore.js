// Adapter for an S3-compatible object store.
import { AwsV4Signer } from 'aws4fetch'
import { readRequiredVariable } from './environment.js'

const DEFAULT_URL_LIFETIME_SECONDS = 15 * 60
const REQUEST_TIMEOUT_MS = 10_000
const UPLOAD_TIMEOUT_MS = 5 * 60_000

/** Returns the `createObjectStore` configuration in `env`. */
export function readObjectStoreConfig(env) {
  const bucketUrl = readRequiredVariable(env, 'OBJECT_STORE_BUCKET_URL')
  if (!/^https?:\/\//.test(bucketUrl) || !URL.canParse(bucketUrl)) {
    throw new Error(`OBJECT_STORE_BUCKET_URL must be an HTTP or HTTPS URL; received "${bucketUrl}"`)
  }
  return {
    bucketUrl,
    region: env.OBJECT_STORE_REGION || 'us-east-1',
    accessKeyId: readRequiredVariable(env, 'OBJECT_STORE_ACCESS_KEY_ID'),
    secretAccessKey: readRequiredVariable(env, 'OBJECT_STORE_SECRET_ACCESS_KEY'),
  }
}

/** `bucketUrl` is path-style (`https://host/bucket`) or virtual-hosted (`https://bucket.host`). */
export function createObjectStore({
  bucketUrl,
  region,
  accessKeyId,
  secretAccessKey,
  urlLifetimeSeconds = DEFAULT_URL_LIFETIME_SECONDS,
}) {
  async function signUrl({ method, key, headers }) {
    const encodedKey = key.split('/').map(encodeURIComponent).join('/')
    const signer = new AwsV4Signer({
      url: `${bucketUrl.replace(/\/$/, '')}/${encodedKey}?X-Amz-Expires=${urlLifetimeSeconds}`,
      method,
      headers,
      service: 's3',
      region,
      accessKeyId,
      secretAccessKey,
      signQuery: true,
      allHeaders: true,
    })
    const { url } = await signer.sign()
    return url.href
  }

  /** Returns the response headers, or null when `isAbsenceAllowed` and there is no object at `key`. */
  async function sendRequest({ method, key, headers, body, isAbsenceAllowed = false }) {
    const url = await signUrl({ method, key, headers })
    const signal = AbortSignal.timeout(body ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS)
    const response = await fetch(url, { method, headers, body, signal })
    await response.body?.cancel()

    if (response.status === 404 && isAbsenceAllowed) return null
    if (!response.ok) throw new Error(`Object store returned HTTP ${response.status} for ${method} ${key}`)
    return response.headers
  }

  return {
    /** The signature covers `sizeBytes` and `mimeType`. HTTP clients set Content-Length themselves. */
    async createUploadTarget({ key, sizeBytes, mimeType }) {
      const headers = { 'Content-Type': mimeType }
      const url = await signUrl({ method: 'PUT', key, headers: { ...headers, 'Content-Length': String(sizeBytes) } })
      return { url, headers }
    },

    createDownloadUrl(key) {
      return signUrl({ method: 'GET', key })
    },

    /** Returns the size in bytes, or null when there is no object at `key`. */
    async getObjectSize(key) {
      const headers = await sendRequest({ method: 'HEAD', key, isAbsenceAllowed: true })
      return headers && Number(headers.get('Content-Length'))
    },

    async putObject({ key, body, mimeType }) {
      await sendRequest({ method: 'PUT', key, headers: { 'Content-Type': mimeType }, body })
    },

    async removeObject(key) {
      await sendRequest({ method: 'DELETE', key, isAbsenceAllowed: true })
    },
  }
}
