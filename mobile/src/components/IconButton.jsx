// A round 44 pt button that shows an icon and, optionally, a count.
import { StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import PressableScale from './PressableScale.jsx'

const ICON_COLORS = { outlined: 'text', plain: 'textMuted', primary: 'onAccent', disabled: 'textMuted' }
const MAX_BADGE_COUNT = 99

/** `variant` is 'outlined', 'plain' or 'primary'. `tone` tints the button, for a toggle that is on. */
export default function IconButton({
  icon,
  label,
  variant = 'outlined',
  tone,
  badgeCount = 0,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const { palette } = useTheme()
  const shownVariant = disabled ? 'disabled' : variant
  const toneStyle = tone && { backgroundColor: palette.tones[tone].tint, borderWidth: 0 }

  return (
    <PressableScale
      accessibilityLabel={label}
      disabled={disabled}
      style={[styles.button, styles[shownVariant], toneStyle, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={ICON_COLORS[shownVariant]} tone={tone} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </PressableScale>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
    primary: { backgroundColor: palette.accent },
    disabled: { backgroundColor: palette.surfaceVariant },
    badge: {
      position: 'absolute',
      top: -3,
      right: -3,
      minWidth: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: palette.accent,
    },
  })
