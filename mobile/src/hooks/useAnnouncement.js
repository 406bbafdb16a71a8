// Reads a message aloud through the screen reader.
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Announces `message` whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
