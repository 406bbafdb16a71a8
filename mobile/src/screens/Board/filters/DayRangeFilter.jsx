// Filters by a range of days in the event's time zone.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import SectionHeading from '../../../components/SectionHeading.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { spacing } from '../../../constants/theme.js'
import { hasDayRange, NO_DAY_RANGE, setDayRangeEnd } from '../../../store/board/filters.js'
import { getDayIndex } from '../../../utils/eventTime.js'
import { useBoard } from '../BoardContext.js'
import DayField from './DayField.jsx'

export default function DayRangeFilter({ filters, onChange }) {
  const { timeZone, nowMs } = useBoard()
  const { firstDayIndex, lastDayIndex } = filters
  const todayIndex = getDayIndex(nowMs, timeZone)
  const shortcut = hasDayRange(filters)
    ? { label: 'Any date', dayRange: NO_DAY_RANGE }
    : { label: 'Today only', dayRange: { firstDayIndex: todayIndex, lastDayIndex: todayIndex } }

  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading title="Date" />
        <TextLink
          variant="captionStrong"
          label={shortcut.label}
          onPress={() => onChange({ ...filters, ...shortcut.dayRange })}
        />
      </View>
      <View style={styles.fields}>
        <DayField
          label="First day"
          dayIndex={firstDayIndex}
          defaultDayIndex={lastDayIndex ?? todayIndex}
          onChange={(dayIndex) => onChange(setDayRangeEnd(filters, 'firstDayIndex', dayIndex))}
        />
        <AppText variant="caption" color="textMuted">
          to
        </AppText>
        <DayField
          label="Last day"
          dayIndex={lastDayIndex}
          defaultDayIndex={firstDayIndex ?? todayIndex}
          onChange={(dayIndex) => onChange(setDayRangeEnd(filters, 'lastDayIndex', dayIndex))}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The link's 44 pt target extends into the gaps around the heading.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -14,
    marginBottom: -6,
  },
  fields: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
