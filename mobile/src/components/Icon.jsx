// A decorative Feather icon.
import Feather from '@expo/vector-icons/Feather'
import { useTheme } from '../context/ThemeContext.js'

/** The colour is that of `tone` when given, otherwise the palette key `color`. */
export default function Icon({ name, size = 20, color = 'text', tone, style }) {
  const { palette } = useTheme()
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={tone ? palette.tones[tone].text : palette[color]}
      style={style}
    />
  )
}
