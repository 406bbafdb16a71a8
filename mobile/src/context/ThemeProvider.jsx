// Chooses the palette from the stored appearance setting and the system colour scheme.
import { useEffect, useMemo, useState } from 'react'
import { useColorScheme } from 'react-native'
import { StatusBar } from 'expo-status-bar'
import { darkPalette, lightPalette } from '../constants/theme.js'
import { useServices } from './ServicesContext.js'
import { ThemeContext } from './ThemeContext.js'

const APPEARANCE_KEY = 'appearance'

export default function ThemeProvider({ children }) {
  const { keyValueStorage, reportError, setNativeAppearance } = useServices()
  const systemColorScheme = useColorScheme()
  const [appearance, setAppearance] = useState(null)
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark'

  useEffect(() => {
    keyValueStorage
      .getItem(APPEARANCE_KEY)
      .then((storedAppearance) => setAppearance(storedAppearance ?? 'system'))
      .catch((error) => {
        reportError(error)
        setAppearance('system')
      })
  }, [keyValueStorage, reportError])

  useEffect(() => {
    if (appearance !== null) setNativeAppearance(appearance)
  }, [appearance, setNativeAppearance])

  const theme = useMemo(() => {
    function saveAppearance(nextAppearance) {
      setAppearance(nextAppearance)
      keyValueStorage.setItem(APPEARANCE_KEY, nextAppearance).catch(reportError)
    }
    return { palette: isDark ? darkPalette : lightPalette, isDark, appearance, setAppearance: saveAppearance }
  }, [appearance, isDark, keyValueStorage, reportError])

  if (appearance === null) return null
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
