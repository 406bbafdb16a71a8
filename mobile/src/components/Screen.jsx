// The frame of a screen: its background, the top and side safe areas, and room for the keyboard.
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStyles } from '../hooks/useStyles.js'

/** The bottom inset belongs to the screen's list or BottomBar; see `useBottomPadding`. */
export default function Screen({ hasTopInset = true, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const insetStyle = { paddingTop: hasTopInset ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      {children}
    </KeyboardAvoidingView>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
  })
