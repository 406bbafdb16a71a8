// One line of chips that scrolls sideways.
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '../../constants/theme.js'

export default function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
