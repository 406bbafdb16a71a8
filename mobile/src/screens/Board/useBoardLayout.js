// Which of the Board's layouts the window and the text size call for.
import { useWindowDimensions } from 'react-native'
import { sizes } from '../../constants/theme.js'
import { useLargeText } from '../../hooks/useLargeText.js'

const SHORT_WINDOW_HEIGHT = 700

/**
 * `isWide`: groups are columns. `isShort`: the status counts, filter chips and banners scroll with the list.
 * `hasNarrowCards`: a line of a card holds few words.
 */
export function useBoardLayout() {
  const { width, height, fontScale } = useWindowDimensions()
  const isLargeText = useLargeText()
  const isWide = width >= sizes.wideLayoutWidth
  return { isWide, isShort: !isWide && height / fontScale < SHORT_WINDOW_HEIGHT, hasNarrowCards: isWide || isLargeText }
}
