// Inspects what a memory device has stored.

/** Returns every key and value of the device's key-value storage as one string. */
export async function readStoredText({ keyValueStorage }) {
  return (await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())).join('\n')
}
