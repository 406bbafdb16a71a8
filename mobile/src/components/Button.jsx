// A labelled button.
import { ActivityIndicator, StyleSheet } from 'react-native'
import { maxFontScales, radii, sizes, spacing } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import PressableScale from './PressableScale.jsx'

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', disabled: 'textMuted' }

/** `variant` is 'primary' or 'secondary'. `isCompact` gives the 44 pt height used inside cards. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { palette } = useTheme()
  const styles = useStyles(createStyles)
  const shownVariant = disabled ? 'disabled' : variant
  const color = CONTENT_COLORS[shownVariant]

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[shownVariant], isCompact && styles.compact, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="button" color={color} maxFontSizeMultiplier={maxFontScales.fixedBar} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.primaryButton,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    compact: { minHeight: sizes.touchTarget },
    primary: { backgroundColor: palette.accent },
    secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.controlBorder },
    disabled: { backgroundColor: palette.surfaceVariant },
    label: { flexShrink: 1, textAlign: 'center' },
  })
