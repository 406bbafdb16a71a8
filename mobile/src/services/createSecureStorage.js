// An AsyncStorage-like view of the keychain or keystore that accepts any key and values of any size.
import pLimit from 'p-limit'

/** 500 characters take at most 2,000 bytes; some iOS releases reject values over 2,048. */
const CHUNK_PATTERN = /.{1,500}/gsu

/** SecureStore keys allow only letters, digits and `._-`. The dot is reserved for the chunk suffix. */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`)
}

function getChunkKeys(key, { slot, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`)
}

/** The iOS keychain outlives an uninstall and `keyValueStorage` does not, so a value without this marker is stale. */
function getInstallMarkerKey(key) {
  return `installMarker:${encodeKey(key)}`
}

/**
 * Stores a value as chunks in one of two slots, with a manifest that names the slot. A write fills the other slot
 * before it replaces the manifest, so an interrupted write leaves the previous value intact.
 *
 * A failed read or write goes to `reportError` instead of the caller: the session then lasts until the app closes,
 * whereas a rejection would make Firebase Auth refuse to sign in.
 */
export function createSecureStorage({ secureStore, keyValueStorage, reportError }) {
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  const runExclusively = pLimit(1)

  function reportAndReturnNull(error) {
    reportError(error)
    return null
  }

  function readManifest(key) {
    return secureStore.getItemAsync(encodeKey(key), options).then(JSON.parse).catch(reportAndReturnNull)
  }

  async function deleteChunks(key, manifest) {
    await Promise.all(getChunkKeys(key, manifest).map((chunkKey) => secureStore.deleteItemAsync(chunkKey, options)))
  }

  async function deleteValue(key) {
    const manifest = await readManifest(key)
    await secureStore.deleteItemAsync(encodeKey(key), options)
    await keyValueStorage.removeItem(getInstallMarkerKey(key))
    if (manifest) await deleteChunks(key, manifest)
  }

  async function readValue(key) {
    const manifest = await readManifest(key)
    if (!manifest) return null

    if (!(await keyValueStorage.getItem(getInstallMarkerKey(key)))) {
      await deleteValue(key)
      return null
    }
    const chunkKeys = getChunkKeys(key, manifest)
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => secureStore.getItemAsync(chunkKey, options)))
    return chunks.includes(null) ? null : chunks.join('')
  }

  async function writeValue(key, value) {
    const previousManifest = await readManifest(key)
    const chunks = value.match(CHUNK_PATTERN) ?? []
    const manifest = { slot: previousManifest?.slot === 'a' ? 'b' : 'a', chunkCount: chunks.length }

    for (const [index, chunkKey] of getChunkKeys(key, manifest).entries()) {
      await secureStore.setItemAsync(chunkKey, chunks[index], options)
    }
    await secureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), options)
    if (previousManifest) await deleteChunks(key, previousManifest)
    await keyValueStorage.setItem(getInstallMarkerKey(key), 'true')
  }

  return {
    getItem: (key) => runExclusively(readValue, key).catch(reportAndReturnNull),
    setItem: (key, value) => runExclusively(writeValue, key, value).catch(reportError),
    removeItem: (key) => runExclusively(deleteValue, key),
  }
}
