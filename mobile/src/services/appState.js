// Whether the app is in the foreground.
import { AppState } from 'react-native'

export const appState = {
  /** iOS's `inactive` state, as during a permission prompt or in Control Center, still counts as the foreground. */
  subscribe(listener) {
    let wasActive = AppState.currentState !== 'background'
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state !== 'background'
      if (isActive === wasActive) return
      wasActive = isActive
      listener(isActive)
    })
    return () => subscription.remove()
  },
}
