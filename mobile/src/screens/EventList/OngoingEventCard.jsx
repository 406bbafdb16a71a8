// The large card of an event that is happening now, with its progress and the user's open items.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Card from '../../components/Card.jsx'
import Icon from '../../components/Icon.jsx'
import ProgressBar from '../../components/ProgressBar.jsx'
import TrussGradient from '../../components/TrussGradient.jsx'
import { brandColors, maxFontScales, radii, spacing } from '../../constants/theme.js'
import { selectEventProgress } from '../../store/storedSelectors.js'
import { formatCurrentDay, formatDatesAndVenue } from '../../utils/eventSections.js'
import { formatCount } from '../../utils/text.js'
import { useOpenItemCount } from './useOpenItemCount.js'

function formatOpenItems(openItemCount) {
  if (openItemCount === null) return 'Open the board'
  return openItemCount > 0 ? `${formatCount(openItemCount, 'open item')} for you` : 'No open items for you'
}

export default function OngoingEventCard({ event, nowMs, onPress }) {
  const progress = useSelector((state) => selectEventProgress(state, event.id))
  const openItemCount = useOpenItemCount(event.id)

  const currentDay = formatCurrentDay(event, nowMs)
  const datesAndVenue = formatDatesAndVenue(event, nowMs)
  const progressText = progress?.totalCount > 0 && `${progress.doneCount} of ${progress.totalCount} done`
  const openItemsText = formatOpenItems(openItemCount)
  const label = [event.name, currentDay, datesAndVenue, progressText, openItemsText].filter(Boolean).join(', ')

  return (
    <Card hasPadding={false} accessibilityLabel={label} onPress={onPress}>
      <TrussGradient style={styles.gradient}>
        <View style={styles.dayLabel}>
          <View style={styles.dot} />
          <AppText variant="label" color="onAccent">
            {currentDay}
          </AppText>
        </View>
        <AppText variant="title" maxFontSizeMultiplier={maxFontScales.fixedBar} numberOfLines={3} style={styles.name}>
          {event.name}
        </AppText>
        <AppText variant="caption" numberOfLines={2} style={styles.datesAndVenue}>
          {datesAndVenue}
        </AppText>
      </TrussGradient>
      <View style={styles.summary}>
        {progressText && (
          <View aria-hidden style={styles.row}>
            <ProgressBar fraction={progress.doneCount / progress.totalCount} label="Items done" style={styles.fill} />
            <AppText variant="caption" color="textMuted">
              {progressText}
            </AppText>
          </View>
        )}
        <View style={styles.row}>
          <AppText variant="bodyStrong" style={styles.fill}>
            {openItemsText}
          </AppText>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  gradient: { padding: spacing.lg },
  dayLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginBottom: spacing.xxl + spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
    backgroundColor: brandColors.highlight,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: brandColors.logoForeground },
  name: { color: brandColors.onGradient },
  datesAndVenue: { color: brandColors.onGradientMuted },
  summary: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
})
