// A tint that fades from a card which a teammate has just changed.
import { useEffect, useState } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { useReducedMotion } from '../../../hooks/useReducedMotion.js'
import { useStyles } from '../../../hooks/useStyles.js'
import { useBoard } from '../BoardContext.js'

const HOLD_DURATION_MS = 1200
const FADE_DURATION_MS = 800

export default function ChangeHighlight({ itemId, updatedAt }) {
  const styles = useStyles(createStyles)
  const { changeTracker } = useBoard()
  const duration = useReducedMotion() ? 0 : FADE_DURATION_MS
  const [opacity] = useState(() => new Animated.Value(0))

  useEffect(() => {
    if (!changeTracker.isRecentlyChanged(itemId)) return undefined

    opacity.setValue(1)
    Animated.timing(opacity, { toValue: 0, delay: HOLD_DURATION_MS, duration, useNativeDriver: true }).start()
    // setValue also stops the animation, so a recycled card does not inherit the tint.
    return () => opacity.setValue(0)
  }, [changeTracker, itemId, updatedAt, duration, opacity])

  return <Animated.View testID="change-highlight" style={[StyleSheet.absoluteFill, styles.tint, { opacity }]} />
}

const createStyles = (palette) =>
  StyleSheet.create({
    tint: { backgroundColor: palette.accentTint },
  })
