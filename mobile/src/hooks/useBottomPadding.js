// The padding that keeps content clear of the home bar.
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../constants/theme.js'
import { useKeyboardVisible } from './useKeyboardVisible.js'

/** An open keyboard covers the home bar, so the inset does not apply then. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets()
  return spacing.md + (useKeyboardVisible() ? 0 : insets.bottom)
}
