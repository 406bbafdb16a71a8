// The rules of the first-login password form.
import { LIMITS } from '@rigday/domain'
import * as v from 'valibot'

const isLongEnough = ({ newPassword }) => newPassword.length >= LIMITS.minimumPasswordLength
const isRepeated = ({ newPassword, repeatedPassword }) => repeatedPassword !== '' && repeatedPassword === newPassword
const isChanged = ({ newPassword, currentPassword }) => newPassword !== currentPassword

/** The rules that are ticked off while the user types. `isMet` takes the form's values. */
export const PASSWORD_RULES = [
  { label: `At least ${LIMITS.minimumPasswordLength} characters`, isMet: isLongEnough },
  { label: 'Both passwords match', isMet: isRepeated },
]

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
    v.forward(v.check(isChanged, 'Choose a password other than your current one.'), ['newPassword']),
    v.forward(v.check(isRepeated, 'Type the same password again.'), ['repeatedPassword']),
  )
}
