// Sign In: e-mail and password. Organizers create the accounts, so there is no registration.
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Banner from '../../components/Banner.jsx'
import CredentialsForm from '../../components/CredentialsForm.jsx'
import FormTextField from '../../components/FormTextField.jsx'
import PasswordField from '../../components/PasswordField.jsx'
import Screen from '../../components/Screen.jsx'
import { maxFontScales } from '../../constants/theme.js'
import { useClient } from '../../context/ServicesContext.js'
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { selectHasSessionExpired } from '../../store/storedSelectors.js'
import { getErrorMessage } from '../../utils/errorMessages.js'
import BrandHeader from './BrandHeader.jsx'
import { signInSchema } from './signInSchema.js'

export default function SignInScreen() {
  const client = useClient()
  const hasSessionExpired = useSelector(selectHasSessionExpired)
  const isKeyboardVisible = useKeyboardVisible()
  const { control, setFocus, submit, isSubmitting, errorMessage } = useCredentialsForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => client.signIn(email, password),
  })

  const organizerNote = (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.fixedBar} style={styles.note}>
      No account, or forgot your password?{'\n'}Contact your organizer.
    </AppText>
  )

  return (
    <Screen hasTopInset={isKeyboardVisible}>
      <CredentialsForm
        header={!isKeyboardVisible && <BrandHeader />}
        footer={!isKeyboardVisible && organizerNote}
        errorMessage={errorMessage}
        submitLabel="Sign in"
        isSubmitting={isSubmitting}
        onSubmit={submit}
      >
        <AppText variant="title" accessibilityRole="header">
          Sign in
        </AppText>
        {hasSessionExpired && <Banner isAlert icon="clock" message={getErrorMessage({ reason: 'session_expired' })} />}
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          icon="mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" label="Password" returnKeyType="go" onSubmitEditing={submit} />
      </CredentialsForm>
    </Screen>
  )
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
})
