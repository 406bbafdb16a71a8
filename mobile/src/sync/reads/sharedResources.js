// Ties subscriptions to the session's lifetime, and counts references so that several screens share one.

/** A resource is an object with `stop()`. Aborting `signal` stops every resource and prevents new ones. */
export function createSharedResources(signal) {
  const entriesByKey = new Map()

  function stopEntry(key, entry) {
    if (entriesByKey.delete(key)) entry.resource.stop()
  }

  /** Calls `startResource` unless `key` is running. Returns a release function; the last release stops it. */
  function acquire(key, startResource) {
    if (signal.aborted) return () => {}
    const entry = entriesByKey.get(key) ?? { resource: null, holders: new Set() }
    function release() {
      if (entry.holders.delete(release) && entry.holders.size === 0) stopEntry(key, entry)
    }

    // Starting dispatches, which can make another watcher acquire the same key, so the entry is registered first.
    entriesByKey.set(key, entry)
    entry.holders.add(release)
    if (entry.holders.size === 1) entry.resource = startResource()
    return release
  }

  signal.addEventListener('abort', () => entriesByKey.forEach((entry, key) => stopEntry(key, entry)))

  return {
    acquire,
    get: (key) => entriesByKey.get(key)?.resource,
    /** Acquires an unshared resource: `startEffect` returns its stop function. */
    run: (startEffect) => acquire(Symbol('effect'), () => ({ stop: startEffect() })),
  }
}
