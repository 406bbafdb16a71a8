// Reads an uploaded file from the local object store.
import { createDevObjectStore } from '../../../dev/servers/devObjectStore.js'

/** Returns the content at `storageKey` as text, or null if there is none. */
export async function readObjectText(storageKey) {
  const response = await fetch(await createDevObjectStore().createDownloadUrl(storageKey))
  return response.ok ? response.text() : null
}
