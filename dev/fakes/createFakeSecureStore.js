// The part of expo-secure-store that the app uses, with its key and size limits, on top of any key-value storage.
const KEY_PATTERN = /^[\w.-]+$/
/** Some iOS releases reject larger values. */
const MAX_VALUE_BYTES = 2048

function getBackingKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`A SecureStore key must match ${KEY_PATTERN}; received "${key}"`)
  return `secureStore:${key}`
}

/** `backingStorage` has getItem, setItem and removeItem. Values are not encrypted. */
export function createFakeSecureStore(backingStorage) {
  return {
    getItemAsync: async (key) => backingStorage.getItem(getBackingKey(key)),

    async setItemAsync(key, value) {
      const sizeBytes = new TextEncoder().encode(value).byteLength
      if (sizeBytes > MAX_VALUE_BYTES) {
        throw new Error(`A SecureStore value is limited to ${MAX_VALUE_BYTES} bytes; received ${sizeBytes}`)
      }
      await backingStorage.setItem(getBackingKey(key), value)
    },

    deleteItemAsync: async (key) => backingStorage.removeItem(getBackingKey(key)),
  }
}
