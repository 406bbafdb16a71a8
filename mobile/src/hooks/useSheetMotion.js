// The slide and drag-to-dismiss motion of a bottom sheet.
import { useCallback, useMemo } from 'react'
import { Animated, PanResponder, useWindowDimensions } from 'react-native'
import { useEntranceAnimation } from './useEntranceAnimation.js'
import { useReducedMotion } from './useReducedMotion.js'

const SLIDE_DURATION_MS = 180
const DISMISS_DISTANCE = 90
const DISMISS_VELOCITY = 0.8

/**
 * Returns `progress` (0 hidden, 1 open), the sheet's `translateY`, the `panHandlers` of its handle, and `dismiss`, which
 * slides the sheet out and calls `onClose`. The sheet slides back when `onClose` settles without unmounting it.
 */
export function useSheetMotion(onClose) {
  const { height } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()
  const progress = useEntranceAnimation()

  const slideTo = useCallback(
    (toValue) =>
      new Promise((resolve) => {
        const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS
        Animated.timing(progress, { toValue, duration, useNativeDriver: true }).start(resolve)
      }),
    [isMotionReduced, progress],
  )

  const dismiss = useCallback(async () => {
    await slideTo(0)
    await onClose()
    await slideTo(1)
  }, [onClose, slideTo])

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => progress.setValue(1 - Math.max(dy, 0) / height),
        onPanResponderRelease: (_event, { dy, vy }) =>
          dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY ? dismiss() : slideTo(1),
        onPanResponderTerminate: () => slideTo(1),
      }),
    [dismiss, height, progress, slideTo],
  )

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] })
  return { progress, translateY, panHandlers, dismiss }
}
