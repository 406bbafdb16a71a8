// The bar of primary actions at the bottom of a screen.
import { StyleSheet, View } from 'react-native'
import { formColumn, spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'
import { useStyles } from '../hooks/useStyles.js'

/** Lays `children` out in a row; each sets its own `flex`. */
export default function BottomBar({ children }) {
  const styles = useStyles(createStyles)
  const paddingBottom = useBottomPadding()

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.row}>{children}</View>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.surface,
    },
    row: { ...formColumn, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  })
