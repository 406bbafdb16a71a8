// Marks the current time in the schedule.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import { radii, spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'
import { formatTime } from '../../utils/eventTime.js'
import { useBoard } from './BoardContext.js'

export default function NowLine() {
  const styles = useStyles(createStyles)
  const { timeZone, nowMs } = useBoard()

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <AppText variant="label" color="onAccent">{`Now ${formatTime(nowMs, timeZone)}`}</AppText>
      </View>
      <View style={styles.line} />
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
    label: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.label,
      backgroundColor: palette.accent,
    },
    line: { flex: 1, height: 2, backgroundColor: palette.accent },
  })
