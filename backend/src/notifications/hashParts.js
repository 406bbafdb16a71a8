// Deterministic identifiers.
import { createHash } from 'node:crypto'

/** Returns 32 hexadecimal digits: valid as a document id, and within the 64 bytes of an APNs collapse id. */
export function hashParts(parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32)
}
