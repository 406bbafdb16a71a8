// A horizontal progress bar.
import { StyleSheet, View } from 'react-native'
import { radii } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ fraction, label, style }) {
  const styles = useStyles(createStyles)
  const percent = Math.round(fraction * 100)

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radii.pill, backgroundColor: palette.border, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.accent },
  })
