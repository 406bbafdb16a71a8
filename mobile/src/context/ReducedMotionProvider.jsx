// Subscribes once to the system's Reduce Motion setting for all animated components.
import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { ReducedMotionContext } from '../hooks/useReducedMotion.js'
import { useServices } from './ServicesContext.js'

export default function ReducedMotionProvider({ children }) {
  const { reportError } = useServices()
  const [isMotionReduced, setIsMotionReduced] = useState(false)

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, reportError)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced)
    return () => subscription.remove()
  }, [reportError])

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
}
