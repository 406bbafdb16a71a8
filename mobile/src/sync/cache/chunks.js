// The storage format of the cache: a value is split into rows whose keys describe them.
const KEY_PREFIX = 'cache:'
const FORMAT_VERSION = 1
// At most 750 KB in UTF-8. Android cannot read a row over 2 MB.
const MAX_CHUNK_LENGTH = 250_000

const textEncoder = new TextEncoder()
const getUserKeyPrefix = (userId) => `${KEY_PREFIX}${FORMAT_VERSION}:${userId}/`

export const isCacheKey = (key) => key.startsWith(KEY_PREFIX)

/** An address is `{ name, eventId?, itemId? }`. Firestore ids never contain a slash. */
export const formatAddress = ({ name, eventId = '', itemId = '' }) => `${name}/${eventId}/${itemId}`

function packChunks(elements) {
  const chunks = [[]]
  let chunkLength = 0
  for (const element of elements) {
    const json = JSON.stringify(element)
    if (chunkLength + json.length > MAX_CHUNK_LENGTH) {
      chunks.push([])
      chunkLength = 0
    }
    chunks.at(-1).push(json)
    chunkLength += json.length
  }
  return chunks.map((chunk) => `[${chunk.join(',')}]`)
}

/** Returns the index entry and the `[key, text]` rows of a value. `writeNumber` keeps the keys unique to this write. */
export function encodeValue({ userId, address, writeNumber }, { records, ...metadata }) {
  const chunks = packChunks([metadata, ...records])
  const keyStart = `${getUserKeyPrefix(userId)}${formatAddress(address)}/${writeNumber}`
  const sizeBytes = chunks.reduce((sum, chunk) => sum + keyStart.length + textEncoder.encode(chunk).length, 0)
  const rows = chunks.map((chunk, index) => [`${keyStart}/${sizeBytes}/${chunks.length}/${index}`, chunk])
  return { entry: { address, writeNumber, sizeBytes, keys: rows.map(([key]) => key) }, rows }
}

/** Reverses `encodeValue`. Throws if a row is absent or damaged. */
export function decodeValue(rows) {
  const chunks = rows.map(([, text]) => JSON.parse(text))
  if (!chunks.every(Array.isArray)) throw new TypeError(`Cache row ${rows[0][0]} or a later one is not an array`)
  const [metadata, ...records] = chunks.flat()
  return { ...metadata, records }
}

/** Returns an index entry, oldest first, for each write by `userId` in this format that has all its rows in `keys`. */
export function findCompleteEntries(keys, userId) {
  const keyPrefix = getUserKeyPrefix(userId)
  const entriesByWriteNumber = new Map()

  for (const key of keys.filter((candidateKey) => candidateKey.startsWith(keyPrefix))) {
    const [name, eventId, itemId, ...numbers] = key.slice(keyPrefix.length).split('/')
    const [writeNumber, sizeBytes, chunkCount, chunkIndex] = numbers.map(Number)
    if (!entriesByWriteNumber.has(writeNumber)) {
      const address = { name, eventId: eventId || undefined, itemId: itemId || undefined }
      entriesByWriteNumber.set(writeNumber, {
        address,
        writeNumber,
        sizeBytes,
        keys: Array.from({ length: chunkCount }),
      })
    }
    entriesByWriteNumber.get(writeNumber).keys[chunkIndex] = key
  }

  return [...entriesByWriteNumber.values()]
    .filter((entry) => entry.keys.length > 0 && entry.keys.every(Boolean))
    .sort((left, right) => left.writeNumber - right.writeNumber)
}
