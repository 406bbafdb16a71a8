// Makes the system's alerts, pickers and keyboard follow the app's appearance setting.
import { Appearance } from 'react-native'

/** `appearance` is 'system', 'light' or 'dark'. */
export function setNativeAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
}
