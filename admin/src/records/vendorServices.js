// Writes the vendor services of an item.
import { getReference } from './documents.js'

/** Creates the service, or replaces the one with `id`. */
export function saveVendorService(batch, { id, itemId, name, provider, quantity, notes = null }) {
  batch.set(getReference(`items/${itemId}/services`, id), { itemId, name, provider, quantity, notes })
}
