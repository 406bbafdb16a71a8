// Gives components the current palette and the appearance setting.
import { createContext, useContext } from 'react'
import { lightPalette } from '../constants/theme.js'

export const ThemeContext = createContext({ palette: lightPalette, isDark: false })

/** Returns `{ palette, isDark, appearance, setAppearance }`. `appearance` is 'system', 'light' or 'dark'. */
export function useTheme() {
  return useContext(ThemeContext)
}
