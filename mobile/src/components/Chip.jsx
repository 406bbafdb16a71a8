// A pill that selects, removes or opens something.
import { StyleSheet } from 'react-native'
import { maxFontScales, radii, spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import PressableScale from './PressableScale.jsx'

/** With `isChecked` it is a checkbox that shows a tick. `isHighlighted` gives a button the same colours. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  isChecked,
  isHighlighted = isChecked,
  maxFontSizeMultiplier = maxFontScales.content,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles)
  const color = isHighlighted ? 'accentText' : 'text'
  const leadingIcon = icon ?? (isChecked && 'check')

  return (
    <PressableScale
      accessibilityRole={isChecked === undefined ? 'button' : 'checkbox'}
      accessibilityLabel={label}
      aria-checked={isChecked}
      hitSlop={spacing.xs}
      style={[styles.chip, isHighlighted && styles.highlighted, style]}
      {...pressableProps}
    >
      {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </PressableScale>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    chip: {
      minHeight: 36,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.pill,
      backgroundColor: palette.surface,
    },
    highlighted: { borderColor: palette.accent, backgroundColor: palette.accentTint },
    label: { flexShrink: 1 },
  })
