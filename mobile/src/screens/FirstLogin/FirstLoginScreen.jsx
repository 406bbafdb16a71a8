// First Login: the user replaces the password that the organizer gave them.
import { useState } from 'react'
import CredentialsForm from '../../components/CredentialsForm.jsx'
import PasswordField from '../../components/PasswordField.jsx'
import Screen from '../../components/Screen.jsx'
import { useClient } from '../../context/ServicesContext.js'
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js'
import PasswordRuleList from './PasswordRuleList.jsx'
import { createPasswordSchema, FIELD_ERRORS_BY_REASON } from './passwordRules.js'
import WelcomeHeader from './WelcomeHeader.jsx'

export default function FirstLoginScreen() {
  const client = useClient()
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(false)

  async function changePassword({ newPassword, currentPassword }, { setError }) {
    try {
      await client.changePassword(needsCurrentPassword ? { newPassword, currentPassword } : { newPassword })
    } catch (error) {
      const { field, message } = FIELD_ERRORS_BY_REASON[error.reason] ?? {}
      if (!field) throw error
      if (field === 'currentPassword') setNeedsCurrentPassword(true)
      setError(field, { message })
    }
  }

  const { control, setFocus, submit, isSubmitting, errorMessage } = useCredentialsForm({
    schema: createPasswordSchema({ needsCurrentPassword }),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    onSubmit: changePassword,
  })

  return (
    <Screen>
      <CredentialsForm
        header={<WelcomeHeader />}
        errorMessage={errorMessage}
        submitLabel="Save and continue"
        isSubmitting={isSubmitting}
        onSubmit={submit}
      >
        {needsCurrentPassword && (
          <PasswordField
            autoFocus
            control={control}
            name="currentPassword"
            label="Current password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        )}
        <PasswordField
          isNewPassword
          control={control}
          name="newPassword"
          label="New password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        <PasswordField
          isNewPassword
          control={control}
          name="repeatedPassword"
          label="Repeat new password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <PasswordRuleList control={control} />
      </CredentialsForm>
    </Screen>
  )
}
