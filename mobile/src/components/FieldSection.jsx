// A form field between its heading and its validation message.
import { StyleSheet, View } from 'react-native'
import FieldError from './FieldError.jsx'
import SectionHeading from './SectionHeading.jsx'
import { spacing } from '../constants/theme.js'

export default function FieldSection({ title, error, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
      <FieldError message={error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
})
