// The user's saved server data: a versioned, size-capped store of `{ records, ...metadata }` values by address.
import pLimit from 'p-limit'
import { decodeValue, encodeValue, findCompleteEntries, formatAddress, isCacheKey } from './chunks.js'
import { chooseEvictions } from './eviction.js'

// Half of Android's 64 MB database, which leaves room for the queue.
const MAX_CACHE_BYTES = 32_000_000

async function removeKeys(keyValueStorage, keys) {
  if (keys.length > 0) await keyValueStorage.multiRemove(keys)
}

export async function clearCache(keyValueStorage) {
  await removeKeys(keyValueStorage, (await keyValueStorage.getAllKeys()).filter(isCacheKey))
}

/**
 * Operations run in call order, do nothing once `signal` is aborted, and report a storage failure instead of rejecting.
 * A write adds its rows before it deletes the previous ones, so an interruption leaves one whole value.
 */
export async function openCache({ services, userId, signal, maxSizeBytes = MAX_CACHE_BYTES }) {
  const { keyValueStorage, reportError } = services
  const runInOrder = pLimit(1)
  const entriesByAddress = new Map()
  const pendingValuesByAddress = new Map()
  let totalBytes = 0
  let writeNumber = 0
  let openedEventIds = []

  function scheduleOperation(runOperation) {
    return runInOrder(() => (signal.aborted ? undefined : runOperation())).catch((error) => {
      reportError(error)
    })
  }

  function indexEntry(entry) {
    const addressText = formatAddress(entry.address)
    totalBytes += entry.sizeBytes - (entriesByAddress.get(addressText)?.sizeBytes ?? 0)
    entriesByAddress.set(addressText, entry)
  }

  async function removeEntries(entries) {
    for (const entry of entries) {
      entriesByAddress.delete(formatAddress(entry.address))
      totalBytes -= entry.sizeBytes
    }
    await removeKeys(
      keyValueStorage,
      entries.flatMap((entry) => entry.keys),
    )
  }

  /** Also deletes the rows of other users, other format versions, and interrupted or replaced writes. */
  async function loadIndex() {
    const storedKeys = (await keyValueStorage.getAllKeys()).filter(isCacheKey)
    for (const entry of findCompleteEntries(storedKeys, userId)) {
      indexEntry(entry)
      writeNumber = entry.writeNumber
    }
    const indexedKeys = new Set([...entriesByAddress.values()].flatMap((entry) => entry.keys))
    await removeKeys(
      keyValueStorage,
      storedKeys.filter((key) => !indexedKeys.has(key)),
    )
  }

  async function readValue(address) {
    const entry = entriesByAddress.get(formatAddress(address))
    if (!entry) return undefined
    try {
      return decodeValue(await keyValueStorage.multiGet(entry.keys))
    } catch (error) {
      await removeEntries([entry])
      throw error
    }
  }

  /** Returns whether `entry` fits in place of `previousEntry` after evicting entries that are less useful. */
  async function evictToFit(entry, previousEntry) {
    const excessBytes = totalBytes + entry.sizeBytes - (previousEntry?.sizeBytes ?? 0) - maxSizeBytes
    if (excessBytes <= 0) return true

    const otherEntries = [...entriesByAddress.values()].filter((otherEntry) => otherEntry !== previousEntry)
    const evictions = chooseEvictions([...otherEntries, entry], { excessBytes, openedEventIds })
    if (evictions.includes(entry)) return false
    await removeEntries(evictions)
    return true
  }

  async function writeValue(address, value) {
    writeNumber += 1
    const { entry, rows } = encodeValue({ userId, address, writeNumber }, value)
    const previousEntry = entriesByAddress.get(formatAddress(address))
    if (!(await evictToFit(entry, previousEntry)) || signal.aborted) return false

    await keyValueStorage.multiSet(rows)
    indexEntry(entry)
    await removeKeys(keyValueStorage, previousEntry?.keys ?? [])
    return true
  }

  /** Returns whether `value` was stored. A write that has not begun is skipped in favour of a later one. */
  async function write(address, value) {
    const addressText = formatAddress(address)
    pendingValuesByAddress.set(addressText, value)
    const isStored = await scheduleOperation(() => {
      if (pendingValuesByAddress.get(addressText) !== value) return true
      pendingValuesByAddress.delete(addressText)
      return writeValue(address, value)
    })
    return isStored === true
  }

  /** Returns the value, or undefined if it is absent or unreadable. */
  const read = (address) => scheduleOperation(() => readValue(address))

  await scheduleOperation(loadIndex)
  openedEventIds = (await read({ name: 'openedEvents' }))?.records ?? []

  return {
    read,
    write,
    has: (address) => entriesByAddress.has(formatAddress(address)),

    removeWhere(matchesAddress) {
      return scheduleOperation(() =>
        removeEntries([...entriesByAddress.values()].filter(({ address }) => matchesAddress(address))),
      )
    },

    markEventOpened(eventId) {
      openedEventIds = [...openedEventIds.filter((openedEventId) => openedEventId !== eventId), eventId]
      return write({ name: 'openedEvents' }, { records: openedEventIds })
    },
  }
}
