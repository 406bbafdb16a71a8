// Text in one of the type styles.
import { Text } from 'react-native'
import { maxFontScales, typography } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'

/** `variant` is a key of `typography`. The colour is that of `tone` when given, otherwise the palette key `color`. */
export default function AppText({ variant = 'body', color = 'text', tone, style, ...textProps }) {
  const { palette } = useTheme()
  const textColor = tone ? palette.tones[tone].text : palette[color]

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.content}
      style={[typography[variant], { color: textColor }, style]}
      {...textProps}
    />
  )
}
