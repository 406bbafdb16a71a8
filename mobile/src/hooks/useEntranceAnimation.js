// The animated progress of a component that has just mounted.
import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'
import { useReducedMotion } from './useReducedMotion.js'

const DURATION_MS = 240

/** Returns an Animated.Value that runs from 0 to 1, or that starts at 1 under Reduce Motion. */
export function useEntranceAnimation() {
  const isMotionReduced = useReducedMotion()
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0))

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    })
    animation.start()
    return () => animation.stop()
  }, [progress])

  return progress
}
