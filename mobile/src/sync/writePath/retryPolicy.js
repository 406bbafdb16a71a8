// When a failed attempt is repeated, and when its action is shown as failed.
const RETRY_DELAYS_MS = [1000, 5000, 30_000, 120_000]
const MAX_ATTEMPT_COUNT = 10

// Every other reason is a refusal that would only recur.
const TRANSIENT_REASONS = ['network', 'cancelled', 'unauthenticated', 'session_expired', 'upload_missing', 'unknown']

/** Returns `action` after an attempt that ended with `{ reason, details }` at `nowMs`. */
export function addFailedAttempt(action, { reason, details }, nowMs) {
  const attempts = action.attempts + 1
  if (!TRANSIENT_REASONS.includes(reason))
    return { ...action, attempts, lastFailedAt: null, failure: { reason, details } }
  if (attempts < MAX_ATTEMPT_COUNT) return { ...action, attempts, lastFailedAt: nowMs }
  return { ...action, attempts, lastFailedAt: null, failure: { reason: 'network', details: {} } }
}

/** Returns the time until `action` is due. If the clock was set back past its last failure, it is due now. */
export function getRemainingDelayMs({ attempts, lastFailedAt }, nowMs) {
  if (lastFailedAt === null || nowMs < lastFailedAt) return 0

  const delayMs = RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1]
  return Math.max(0, lastFailedAt + delayMs - nowMs)
}

/** Returns `action` as pending, due now and with no failed attempts. */
export function resetAttempts(action) {
  return { ...action, attempts: 0, lastFailedAt: null, failure: null }
}
