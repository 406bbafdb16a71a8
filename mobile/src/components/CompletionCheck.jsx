// The check mark that appears briefly when the server confirms a completion.
import { useEffect } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import * as Haptics from 'expo-haptics'
import { radii } from '../constants/theme.js'
import { useEntranceAnimation } from '../hooks/useEntranceAnimation.js'
import { useStyles } from '../hooks/useStyles.js'
import Icon from './Icon.jsx'

const VISIBLE_DURATION_MS = 1100

export default function CompletionCheck({ onFinish }) {
  const styles = useStyles(createStyles)
  const progress = useEntranceAnimation()
  const scale = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [0.4, 1.12, 1] })

  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    const timerId = setTimeout(onFinish, VISIBLE_DURATION_MS)
    return () => clearTimeout(timerId)
  }, [onFinish])

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View style={[styles.circle, { opacity: progress, transform: [{ scale }] }]}>
        <Icon name="check" size={56} color="onAccent" />
      </Animated.View>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    circle: {
      width: 120,
      height: 120,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 10,
      borderColor: palette.accentTint,
      borderRadius: radii.pill,
      backgroundColor: palette.accent,
      boxShadow: palette.floatingShadow,
    },
  })
