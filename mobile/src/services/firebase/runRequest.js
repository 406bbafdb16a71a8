// Gives every Firebase request a timeout and an AppError.
import { AppError } from '@rigday/domain'
import pTimeout, { TimeoutError } from 'p-timeout'

const REQUEST_TIMEOUT_MS = 30_000

/** Returns the result of `sendRequest()`. A timeout rejects with `network`, an SDK error with `toAppError(error)`. */
export async function runRequest(sendRequest, toAppError) {
  try {
    return await pTimeout(sendRequest(), { milliseconds: REQUEST_TIMEOUT_MS })
  } catch (error) {
    if (error instanceof AppError) throw error
    if (error instanceof TimeoutError) throw new AppError('network', `No response within ${REQUEST_TIMEOUT_MS} ms`)
    throw toAppError(error)
  }
}

/** Returns a `toAppError` that looks the SDK's error code up in `reasonsByCode`. */
export function createErrorMapper(reasonsByCode) {
  return (error) => new AppError(reasonsByCode[error.code] ?? 'unknown', error.message, {}, { cause: error })
}
