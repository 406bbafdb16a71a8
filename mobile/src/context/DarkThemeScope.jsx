// Renders a screen in the dark palette whatever the appearance setting is.
import { useMemo } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { darkPalette } from '../constants/theme.js'
import { ThemeContext, useTheme } from './ThemeContext.js'

export default function DarkThemeScope({ children }) {
  const theme = useTheme()
  const isFocused = useIsFocused()
  const darkTheme = useMemo(() => ({ ...theme, palette: darkPalette, isDark: true }), [theme])

  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  )
}
