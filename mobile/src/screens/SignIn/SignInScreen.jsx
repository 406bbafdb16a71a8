// Sign In: e-mail and password. Organizers create the accounts, so there is no registration.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Banner from '../../components/Banner.jsx'
import CredentialsForm from '../../components/CredentialsForm.jsx'
import FormTextField from '../../components/FormTextField.jsx'
import PasswordField from '../../components/PasswordField.jsx'
import Screen from '../../components/Screen.jsx'
import { credentialsColumn } from '../../constants/credentialsColumn.js'
import { maxFontScales, spacing } from '../../constants/theme.js'
import { useClient } from '../../context/ServicesContext.js'
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { selectHasSessionExpired } from '../../store/storedSelectors.js'
import { getErrorMessage } from '../../utils/errorMessages.js'
import BrandHeader from './BrandHeader.jsx'
import { signInSchema } from './signInSchema.js'

export default function SignInScreen() {
  const client = useClient()
  const hasSessionExpired = useSelector(selectHasSessionExpired)
  const isKeyboardVisible = useKeyboardVisible()
  const isTextLarge = useLargeText()
  const { control, setFocus, submit, isSubmitting, errorMessage } = useCredentialsForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => client.signIn(email, password),
  })

  const hasRoomForBrand = !isKeyboardVisible && !isTextLarge
  const header = (
    <>
      {hasRoomForBrand && <BrandHeader />}
      <View style={styles.introduction}>
        <AppText variant="title" accessibilityRole="header">
          Sign in
        </AppText>
        {hasSessionExpired && <Banner isAlert icon="clock" message={getErrorMessage({ reason: 'session_expired' })} />}
      </View>
    </>
  )
  const organizerNote = (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.fixedBar} style={styles.note}>
      No account, or forgot your password?{'\n'}Contact your organizer.
    </AppText>
  )

  return (
    <Screen hasTopInset={!hasRoomForBrand}>
      <CredentialsForm
        header={header}
        footer={organizerNote}
        errorMessage={errorMessage}
        submitLabel="Sign in"
        isSubmitting={isSubmitting}
        onSubmit={submit}
      >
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
  introduction: { ...credentialsColumn, gap: spacing.lg, paddingTop: spacing.xl },
  note: { textAlign: 'center' },
})
