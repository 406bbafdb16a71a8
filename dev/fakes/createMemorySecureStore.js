// In-memory expo-secure-store, with its key and size limits.
const KEY_PATTERN = /^[\w.-]+$/
/** Some iOS releases reject larger values. */
const MAX_VALUE_BYTES = 2048

function assertValidKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`A SecureStore key must match ${KEY_PATTERN}; received "${key}"`)
}

export function createMemorySecureStore() {
  const valuesByKey = new Map()

  return {
    async getItemAsync(key) {
      assertValidKey(key)
      return valuesByKey.get(key) ?? null
    },

    /** Stores UTF-8, as the native module does, so half of a surrogate pair does not survive. */
    async setItemAsync(key, value) {
      assertValidKey(key)
      const bytes = Buffer.from(value)
      if (bytes.length > MAX_VALUE_BYTES) {
        throw new Error(`A SecureStore value is limited to ${MAX_VALUE_BYTES} bytes; received ${bytes.length}`)
      }
      valuesByKey.set(key, bytes.toString())
    },

    async deleteItemAsync(key) {
      assertValidKey(key)
      valuesByKey.delete(key)
    },

    getKeys: () => [...valuesByKey.keys()],
  }
}
