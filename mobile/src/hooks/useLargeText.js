// Whether the system's text size leaves too little width for a label beside a title.
import { useWindowDimensions } from 'react-native'
import { maxFontScales } from '../constants/theme.js'

export function useLargeText() {
  return useWindowDimensions().fontScale > maxFontScales.fixedBar
}
