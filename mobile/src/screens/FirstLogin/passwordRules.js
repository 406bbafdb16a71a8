// The rules of the first-login password form.
import { LIMITS } from '@rigday/domain'
import * as v from 'valibot'
import { getErrorMessage } from '../../utils/errorMessages.js'

const isLongEnough = ({ newPassword }) => newPassword.length >= LIMITS.minimumPasswordLength
const isRepeated = ({ newPassword, repeatedPassword }) => repeatedPassword !== '' && repeatedPassword === newPassword
const isChanged = ({ newPassword, currentPassword }) => newPassword !== currentPassword

/** The rules that are ticked off while the user types. `isMet` takes the form's values. */
export const PASSWORD_RULES = [
  { label: `At least ${LIMITS.minimumPasswordLength} characters`, isMet: isLongEnough },
  { label: 'Both passwords match', isMet: isRepeated },
]

/** The refusals of a password change that concern one field. */
export const FIELD_ERRORS_BY_REASON = {
  invalid_credentials: { field: 'currentPassword', message: 'That is not your current password.' },
  password_unchanged: { field: 'newPassword', message: 'Choose a password other than your current one.' },
  recent_login_required: { field: 'currentPassword', message: getErrorMessage({ reason: 'recent_login_required' }) },
  weak_password: { field: 'newPassword', message: getErrorMessage({ reason: 'weak_password' }) },
}

export function createPasswordSchema({ needsCurrentPassword }) {
  return v.pipe(
    v.object({
      newPassword: v.string(),
      repeatedPassword: v.string(),
      currentPassword: needsCurrentPassword
        ? v.pipe(v.string(), v.nonEmpty('Enter your current password.'))
        : v.string(),
    }),
    v.forward(v.check(isLongEnough, `Use at least ${LIMITS.minimumPasswordLength} characters.`), ['newPassword']),
    v.forward(v.check(isChanged, FIELD_ERRORS_BY_REASON.password_unchanged.message), ['newPassword']),
    v.forward(v.check(isRepeated, 'Type the same password again.'), ['repeatedPassword']),
  )
}
