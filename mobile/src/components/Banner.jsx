// A tinted one-message strip, pressable when it has `onPress`.
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import { useAnnouncement } from '../hooks/useAnnouncement.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import PressableScale from './PressableScale.jsx'

/** `isAlert` announces `message` when it appears. `actionLabel` names what `onPress` does. */
export default function Banner({
  message,
  icon = 'alert-circle',
  tone = 'warning',
  isAlert = false,
  actionLabel,
  onPress,
  style,
}) {
  const { palette } = useTheme()
  useAnnouncement(isAlert ? message : null)

  const Container = onPress ? PressableScale : View
  const containerProps = onPress
    ? { onPress, hitSlop: spacing.xs, accessibilityLabel: `${message}, ${actionLabel}` }
    : { accessible: true, accessibilityRole: isAlert ? 'alert' : undefined }

  return (
    <Container style={[styles.banner, { backgroundColor: palette.tones[tone].tint }, style]} {...containerProps}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="captionStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && (
        <AppText variant="captionStrong" tone={tone}>
          {actionLabel}
        </AppText>
      )}
    </Container>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
})
