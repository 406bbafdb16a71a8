// The base of every control: it shrinks while pressed and gives a light haptic.
import { useState } from 'react'
import { Animated, Pressable } from 'react-native'
import * as Haptics from 'expo-haptics'
import { useReducedMotion } from '../hooks/useReducedMotion.js'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_SCALE = 0.96
const PRESSED_OPACITY = { inputRange: [PRESSED_SCALE, 1], outputRange: [0.6, 1] }

export default function PressableScale({ accessibilityRole = 'button', onPress, style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion()
  const [scale] = useState(() => new Animated.Value(1))
  const feedbackStyle = isMotionReduced ? { opacity: scale.interpolate(PRESSED_OPACITY) } : { transform: [{ scale }] }

  function animateScale(toValue) {
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start()
  }

  function pressWithHaptic() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
    return onPress()
  }

  return (
    <AnimatedPressable
      accessibilityRole={accessibilityRole}
      onPress={pressWithHaptic}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[feedbackStyle, style]}
      {...pressableProps}
    />
  )
}
