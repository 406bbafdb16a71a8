// A small tinted label that cannot be pressed.
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'

export default function Label({ text, icon, tone = 'neutral', style }) {
  const { palette } = useTheme()

  return (
    <View style={[styles.label, { backgroundColor: palette.tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
  },
  text: { flexShrink: 1 },
})
