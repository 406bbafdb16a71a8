// The layout of Sign In and First Login. The button follows the fields, and stays in view when they have to scroll.
import { ScrollView, StyleSheet, View } from 'react-native'
import { credentialsColumn } from '../constants/credentialsColumn.js'
import { spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'
import { useKeyboardVisible } from '../hooks/useKeyboardVisible.js'
import Banner from './Banner.jsx'
import Button from './Button.jsx'

/** `children` are the fields. While the keyboard is open, only they and the button are shown. */
export default function CredentialsForm({
  header,
  errorMessage,
  submitLabel,
  isSubmitting,
  onSubmit,
  footer,
  children,
}) {
  const isKeyboardClosed = !useKeyboardVisible()
  const paddingBottom = useBottomPadding()

  return (
    <>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        {isKeyboardClosed && header}
        <View style={styles.fields}>{children}</View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        {isKeyboardClosed && !isSubmitting && errorMessage && <Banner isAlert tone="error" message={errorMessage} />}
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        {isKeyboardClosed && footer}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  fields: { ...credentialsColumn, gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  actions: { ...credentialsColumn, gap: spacing.lg, paddingTop: spacing.md },
})
