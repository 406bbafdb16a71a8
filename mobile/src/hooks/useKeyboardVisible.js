// Whether the software keyboard is open.
import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

// Only iOS reports the keyboard before it animates.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide']

export function useKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible())

  useEffect(() => {
    const showSubscription = Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true))
    const hideSubscription = Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false))
    return () => {
      showSubscription.remove()
      hideSubscription.remove()
    }
  }, [])

  return isVisible
}
