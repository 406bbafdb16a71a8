// A short message with at most one action. One without an action lets touches through; a tap dismisses the others.
import { useEffect } from 'react'
import { Animated, Pressable, StyleSheet } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useAnnouncement } from '../hooks/useAnnouncement.js'
import { useEntranceAnimation } from '../hooks/useEntranceAnimation.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import PressableScale from './PressableScale.jsx'

const MESSAGE_DURATION_MS = 5000
const ACTION_DURATION_MS = 8000

export default function Snackbar({ message, actionLabel, onAction, onDismiss }) {
  const styles = useStyles(createStyles)
  const progress = useEntranceAnimation()
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] })
  useAnnouncement(message)

  useEffect(() => {
    const timerId = setTimeout(onDismiss, actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS)
    return () => clearTimeout(timerId)
  }, [actionLabel, onDismiss])

  function runAction() {
    onDismiss()
    onAction()
  }

  return (
    <Animated.View
      style={[styles.snackbar, !actionLabel && styles.passive, { opacity: progress, transform: [{ translateY }] }]}
    >
      <Pressable accessible={false} onPress={onDismiss} style={styles.message}>
        <AppText variant="captionStrong" color="onInverse" accessibilityRole="alert">
          {message}
        </AppText>
      </Pressable>
      {actionLabel && (
        <PressableScale accessibilityLabel={actionLabel} onPress={runAction} style={styles.action}>
          <AppText variant="button" color="inverseAccent">
            {actionLabel}
          </AppText>
        </PressableScale>
      )}
    </Animated.View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      backgroundColor: palette.inverseSurface,
      boxShadow: palette.floatingShadow,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, padding: spacing.lg },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  })
