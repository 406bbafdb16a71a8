// Persists the write path's values, one per key, so that a damaged value affects no other.
import { AppError, parseInput } from '@rigday/domain'
import * as v from 'valibot'

const FORMAT_VERSION = 1

/** Entries are stored under `keyPrefix` plus their id. Once `stopSignal` is aborted, writes reject with `cancelled`. */
export function createEntryStorage({ services: { keyValueStorage, reportError }, keyPrefix, valueSchema, stopSignal }) {
  const entrySchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: valueSchema })

  function assertNotStopped() {
    if (stopSignal.aborted) throw new AppError('cancelled', `Cannot write under ${keyPrefix} after stop()`)
  }

  async function readEntry(key) {
    const id = key.slice(keyPrefix.length)
    try {
      const { value } = parseInput(entrySchema, JSON.parse(await keyValueStorage.getItem(key)))
      return { id, isReadable: true, value }
    } catch (error) {
      reportError(new Error(`Cannot read the stored entry ${key}`, { cause: error }))
      return { id, isReadable: false }
    }
  }

  return {
    /** Returns `{ id, isReadable, value }` for each entry. An unreadable entry stays in storage. */
    async readEntries() {
      const keys = await keyValueStorage.getAllKeys()
      // Not multiGet, which fails as a whole when one row is unreadable.
      return Promise.all(keys.filter((key) => key.startsWith(keyPrefix)).map(readEntry))
    },

    async writeEntry(id, value) {
      assertNotStopped()
      const serializedEntry = JSON.stringify({ formatVersion: FORMAT_VERSION, value })
      try {
        await keyValueStorage.setItem(keyPrefix + id, serializedEntry)
      } catch (error) {
        throw new AppError('storage_full', `Cannot write ${keyPrefix}${id}`, {}, { cause: error })
      }
    },

    async removeEntry(id) {
      assertNotStopped()
      await keyValueStorage.removeItem(keyPrefix + id)
    },
  }
}
