// Polling for state that changes asynchronously.
import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 20

/** Calls `assertCondition` until it does not throw and returns its result. Rethrows its error after `timeoutMs`. */
export async function waitUntil(assertCondition, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs
  for (;;) {
    try {
      return await assertCondition()
    } catch (error) {
      if (performance.now() > deadlineMs) throw error
      await sleep(POLL_INTERVAL_MS)
    }
  }
}
