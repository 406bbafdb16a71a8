// The item's log in time order, with one card for each day in the event's time zone.
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import EmptyView from '../../../components/EmptyView.jsx'
import SectionHeading from '../../../components/SectionHeading.jsx'
import { spacing } from '../../../constants/theme.js'
import { useNow } from '../../../hooks/useNow.js'
import { selectStoredRecords } from '../../../store/storedSelectors.js'
import { formatRelativeDay, getDayIndex } from '../../../utils/eventTime.js'
import { useItemContext } from '../ItemContext.js'
import CardSegment from '../list/CardSegment.jsx'
import RecordList from '../list/RecordList.jsx'
import { useTimelineList } from '../list/useTimelineList.js'
import ActivityRow from './ActivityRow.jsx'

export default function ActivityTab() {
  const { item, event } = useItemContext()
  const activities = useSelector((state) => selectStoredRecords(state, item.id, 'activity'))
  const todayIndex = getDayIndex(useNow(), event.timeZone)
  const { listProps } = useTimelineList()
  const getActivityDayIndex = (activity) => activity && getDayIndex(activity.createdAt, event.timeZone)

  function renderActivity(activity, index) {
    const dayIndex = getActivityDayIndex(activity)
    const isFirstOfDay = dayIndex !== getActivityDayIndex(activities[index - 1])
    const isLastOfDay = dayIndex !== getActivityDayIndex(activities[index + 1])
    return (
      <>
        {isFirstOfDay && (
          <SectionHeading
            title={formatRelativeDay(dayIndex, todayIndex)}
            style={[styles.heading, index > 0 && styles.laterHeading]}
          />
        )}
        <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <ActivityRow activity={activity} timeZone={event.timeZone} />
        </CardSegment>
      </>
    )
  }

  return (
    <RecordList
      section="activity"
      rows={activities}
      renderRow={renderActivity}
      emptyView={
        <EmptyView
          isCompact
          icon="activity"
          title="No activity yet"
          message="Every change to this item is logged here."
        />
      }
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  laterHeading: { marginTop: spacing.lg },
})
