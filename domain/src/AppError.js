// The error type for every expected failure.
import { LIMITS } from './limits.js'

/** Callers branch on `reason`. `details` holds the JSON-serializable values that explain the failure. */
export class AppError extends Error {
  constructor(reason, message, details = {}, options = undefined) {
    super(message, options)
    this.name = 'AppError'
    this.reason = reason
    this.details = details
  }
}

/** Throws `limit_exceeded` when `value` is greater than `LIMITS[limitName]`. */
export function assertWithinLimit(limitName, value) {
  const limit = LIMITS[limitName]
  if (value > limit) {
    throw new AppError('limit_exceeded', `${limitName} is limited to ${limit}; received ${value}`, {
      limitName,
      limit,
      value,
    })
  }
}
