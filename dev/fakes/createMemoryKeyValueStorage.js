// In-memory AsyncStorage with the limits and error messages of its Android implementation.
const MAX_ROW_BYTES = 2 * 1024 * 1024
/** The database size that mobile/app.config.js configures. */
const MAX_TOTAL_BYTES = 64 * 1024 * 1024

function createRow(key, value) {
  if (typeof key !== 'string' || typeof value !== 'string') {
    throw new TypeError(`key and value must be strings; received ${typeof key} and ${typeof value}`)
  }
  return { value, sizeBytes: Buffer.byteLength(key) + Buffer.byteLength(value) }
}

export function createMemoryKeyValueStorage() {
  let rowsByKey = new Map()
  let isFull = false

  /** Android accepts an oversized row and fails only when it is read. */
  function readValue(key) {
    const row = rowsByKey.get(key)
    if (row?.sizeBytes > MAX_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow')
    return row?.value ?? null
  }

  async function writeEntries(entries) {
    const nextRowsByKey = new Map(rowsByKey)
    for (const [key, value] of entries) nextRowsByKey.set(key, createRow(key, value))

    const totalBytes = [...nextRowsByKey.values()].reduce((sum, row) => sum + row.sizeBytes, 0)
    if (isFull || totalBytes > MAX_TOTAL_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)')
    rowsByKey = nextRowsByKey
  }

  async function multiRemove(keys) {
    for (const key of keys) rowsByKey.delete(key)
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: (key, value) => writeEntries([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(entries) {
      if (entries.length === 0) throw new Error('Expected array of key-value pairs as first argument to multiSet')
      await writeEntries(entries)
    },
    multiRemove,
    getAllKeys: async () => [...rowsByKey.keys()],

    setFull(nextIsFull) {
      isFull = nextIsFull
    },
  }
}
