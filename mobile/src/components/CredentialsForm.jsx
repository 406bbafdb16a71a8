// The layout of Sign In and First Login. The button follows the fields, and stays in view when they have to scroll.
import { ScrollView, StyleSheet, View } from 'react-native'
import { credentialsColumn } from '../constants/credentialsColumn.js'
import { spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'
import Banner from './Banner.jsx'
import Button from './Button.jsx'

/** `children` are the fields. `header` scrolls above them at full width; `footer` goes below the button. */
export default function CredentialsForm({
  header,
  errorMessage,
  submitLabel,
  isSubmitting,
  onSubmit,
  footer,
  children,
}) {
  const paddingBottom = useBottomPadding()

  return (
    <>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        {header}
        <View style={styles.fields}>{children}</View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        {errorMessage && <Banner isAlert tone="error" message={errorMessage} />}
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        {footer}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  fields: { ...credentialsColumn, gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  actions: { ...credentialsColumn, gap: spacing.lg, paddingTop: spacing.md },
})
