// A password field of a react-hook-form form, set up for the system's password manager.
import FormTextField from './FormTextField.jsx'

/** `isNewPassword` makes the password manager suggest a password instead of filling in a saved one. */
export default function PasswordField({ isNewPassword = false, ...fieldProps }) {
  return (
    <FormTextField
      isPassword
      icon="lock"
      autoCapitalize="none"
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCorrect={false}
      {...fieldProps}
    />
  )
}
