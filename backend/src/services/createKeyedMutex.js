// Mutual exclusion per key, within one process.

/** Returns `runExclusive(key, task)`, which runs `task` after every earlier task with the same `key` has settled. */
export function createKeyedMutex() {
  const latestResultsByKey = new Map()

  return async function runExclusive(key, task) {
    const result = Promise.allSettled([latestResultsByKey.get(key)]).then(() => task())
    latestResultsByKey.set(key, result)
    try {
      return await result
    } finally {
      if (latestResultsByKey.get(key) === result) latestResultsByKey.delete(key)
    }
  }
}
