// A text input with its label, icon and validation message.
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { maxFontScales, radii, sizes, spacing, typography } from '../constants/theme.js'
import { useTheme } from '../context/ThemeContext.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import FieldError from './FieldError.jsx'
import Icon from './Icon.jsx'
import IconButton from './IconButton.jsx'

const MULTILINE_MAX_HEIGHT = 132

/** Passes `ref` and unlisted props to TextInput. `isPassword` hides the text and adds a button that reveals it. */
export default function TextField({
  label,
  icon,
  error,
  trailing,
  isPassword = false,
  isCompact = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { palette, isDark } = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)

  const trailingControl = isPassword ? (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailing
  )

  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText variant="captionStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles.box}>
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.content}
          placeholderTextColor={palette.textMuted}
          secureTextEntry={isPassword && !isRevealed}
          cursorColor={palette.accentText}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            isCompact && styles.compact,
            icon && styles.withIcon,
            trailingControl && styles.withTrailing,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
            inputStyle,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={19} color="textMuted" />
          </View>
        )}
        {trailingControl && <View style={styles.trailing}>{trailingControl}</View>}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: { justifyContent: 'center' },
    input: {
      minHeight: sizes.primaryButton,
      maxHeight: MULTILINE_MAX_HEIGHT,
      paddingLeft: 14,
      paddingRight: 14,
      paddingTop: spacing.lg,
      paddingBottom: spacing.lg,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.control,
      outlineStyle: 'solid',
      outlineWidth: 0,
      backgroundColor: palette.surface,
      color: palette.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    compact: { minHeight: sizes.touchTarget, paddingTop: 11, paddingBottom: 11 },
    withIcon: { paddingLeft: sizes.touchTarget },
    withTrailing: { paddingRight: sizes.touchTarget },
    focused: { borderColor: palette.accent, outlineColor: palette.accent, outlineWidth: 1 },
    invalid: { borderColor: palette.tones.error.text, outlineColor: palette.tones.error.text },
    icon: { position: 'absolute', left: 15, pointerEvents: 'none' },
    trailing: { position: 'absolute', right: 2 },
  })
