// The rules of the Sign In form.
import * as v from 'valibot'
import { getErrorMessage } from '../../utils/errorMessages.js'

// Deliberately loose: the organizer chose the address, and the authentication service has the final say.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/

export const signInSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter your e-mail.'),
    v.regex(EMAIL_PATTERN, getErrorMessage({ reason: 'invalid_email' })),
  ),
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
})
