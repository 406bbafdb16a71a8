// Positions a snackbar above the bottom bar and the keyboard.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { formColumn, sizes, spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'

/** Must stay mounted: KeyboardAvoidingView ignores a keyboard that opened before it mounted. */
export default function SnackbarFrame({ children }) {
  const marginBottom = useBottomPadding() + sizes.primaryButton + spacing.xl

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={[styles.slot, { marginBottom }]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slot: { ...formColumn, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
})
