// The card of an upcoming or past event.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import Card from '../../components/Card.jsx'
import Label from '../../components/Label.jsx'
import { maxFontScales, radii, spacing } from '../../constants/theme.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { useStyles } from '../../hooks/useStyles.js'
import { formatDatesAndVenue } from '../../utils/eventSections.js'
import { getDayParts, getEventDays } from '../../utils/eventTime.js'
import { useOpenItemCount } from './useOpenItemCount.js'

const DATE_TILE_SIZE = 52

export default function EventCard({ event, nowMs, isPast, onPress }) {
  const styles = useStyles(createStyles)
  const isTextLarge = useLargeText()
  const openItemCount = useOpenItemCount(event.id)

  const { month, day } = getDayParts(getEventDays(event).firstDayIndex)
  const datesAndVenue = formatDatesAndVenue(event, nowMs)
  const openItemsText = openItemCount === null ? null : `${openItemCount} open`
  const statusText = isPast ? 'Ended' : openItemsText
  const label = [event.name, datesAndVenue, statusText].filter(Boolean).join(', ')

  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
      <View style={styles.dateTile}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontScales.fixedBar}>
          {month.toUpperCase()}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={maxFontScales.fixedBar}>
          {day}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {event.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {datesAndVenue}
        </AppText>
        {statusText && isTextLarge && <Label text={statusText} style={styles.stackedLabel} />}
      </View>
      {statusText && !isTextLarge && <Label text={statusText} />}
    </Card>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
    dateTile: {
      minWidth: DATE_TILE_SIZE,
      minHeight: DATE_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: palette.surfaceVariant,
    },
    text: { flex: 1 },
    stackedLabel: { alignSelf: 'flex-start', marginTop: spacing.xs },
  })
