// The number of items in each status. Each count leads to its section.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import PressableScale from '../../components/PressableScale.jsx'
import { STATUS_APPEARANCE } from '../../constants/statuses.js'
import { maxFontScales, radii, spacing } from '../../constants/theme.js'
import { useTheme } from '../../context/ThemeContext.js'
import { useLargeText } from '../../hooks/useLargeText.js'

export default function StatusCounts({ groups, onSelect }) {
  const { palette } = useTheme()
  // At a large text size, "In progress" needs more than a quarter of the row.
  const flexBasis = useLargeText() ? 'auto' : 0

  return (
    <View style={styles.row}>
      {groups.map((group) => {
        const { label, tone } = STATUS_APPEARANCE[group.status]
        const itemCount = group.items.length
        return (
          <PressableScale
            key={group.key}
            accessibilityLabel={`${itemCount} ${label}`}
            accessibilityHint="Scrolls to these items"
            disabled={itemCount === 0}
            onPress={() => onSelect(group)}
            style={[styles.tile, { flexBasis, backgroundColor: palette.tones[tone].tint }]}
          >
            <AppText variant="heading" tone={tone} maxFontSizeMultiplier={maxFontScales.fixedBar}>
              {itemCount}
            </AppText>
            <AppText variant="label" tone={tone} maxFontSizeMultiplier={maxFontScales.fixedBar}>
              {label}
            </AppText>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  tile: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.xs, paddingBottom: 6, borderRadius: radii.control },
})
