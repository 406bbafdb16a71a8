// The `functions` service, on callable Cloud Functions.
import { AppError } from '@rigday/domain'
import { httpsCallable } from 'firebase/functions'
import { runRequest } from './runRequest.js'

/** The backend gives every refusal a reason. Any other response, such as a captive portal's, can be retried. */
function toAppError(error) {
  const defaultReason = error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'network'
  const { reason = defaultReason, ...details } = error.details ?? {}
  return new AppError(reason, error.message, details, { cause: error })
}

export function createFunctionsClient(functions, auth) {
  let wasTokenRejected = false

  return {
    async call(name, request) {
      // The SDK judges expiry by the phone's clock, so after that clock changes it would resend an expired token.
      if (wasTokenRejected) await auth.refreshToken()
      wasTokenRejected = false
      try {
        const { data } = await runRequest(() => httpsCallable(functions, name)(request), toAppError)
        return data
      } catch (error) {
        if (error.reason === 'unauthenticated') wasTokenRejected = true
        throw error
      }
    },
  }
}
