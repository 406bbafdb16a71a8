// Wraps a request handler as a callable function that requires sign-in and reports refusals by reason.
import { AppError } from '@rigday/domain'
import { HttpsError, onCall } from 'firebase-functions/https'

const ERROR_CODE_BY_REASON = {
  unauthenticated: 'unauthenticated',
  invalid_input: 'invalid-argument',
  no_access: 'permission-denied',
  not_permitted: 'permission-denied',
  not_found: 'not-found',
  already_exists: 'already-exists',
  version_conflict: 'aborted',
}

function toHttpsError({ reason, message, details }) {
  return new HttpsError(ERROR_CODE_BY_REASON[reason] ?? 'failed-precondition', message, { reason, ...details })
}

/** `handleRequest` receives `{ callerId, data }`. The SDK logs any error but an AppError and answers `internal`. */
export function createCallable(options, handleRequest) {
  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('unauthenticated', 'The request has no ID token')
      return await handleRequest({ callerId: auth.uid, data })
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error
    }
  })
}
