// The errors that every fileStorage implementation reports.
import { AppError } from '@rigday/domain'

export function createFileMissingError(location) {
  return new AppError('file_missing', `No file exists at ${location}`)
}

/** Any other status is retryable: the next attempt uses a newly signed URL. */
export function createHttpStatusError(method, status) {
  const message = `${method} to the object store returned HTTP ${status}`
  return method === 'GET' && status === 404
    ? new AppError('not_found', message, { recordType: 'file' })
    : new AppError('network', message, { status })
}

/** Describes a transfer that ended without a response. */
export function createTransferError(cause, signal) {
  return signal?.aborted
    ? new AppError('cancelled', 'The transfer was aborted by its signal', {}, { cause })
    : new AppError('network', `The transfer failed: ${cause.message}`, {}, { cause })
}
