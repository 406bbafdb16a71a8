// A choice of one among a few short options.
import { StyleSheet, View } from 'react-native'
import { maxFontScales, radii } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import PressableScale from './PressableScale.jsx'

const TRACK_PADDING = 3

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <PressableScale
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.fixedBar}
            >
              {option.label}
            </AppText>
          </PressableScale>
        )
      })}
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radii.control,
      backgroundColor: palette.surfaceVariant,
    },
    segment: {
      flex: 1,
      minHeight: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control - TRACK_PADDING,
    },
    selected: { backgroundColor: palette.selectedSegment, boxShadow: palette.cardShadow },
  })
