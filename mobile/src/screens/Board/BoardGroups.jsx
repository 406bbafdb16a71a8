// The matching items as a list or as columns, with the status counts or day chips that lead to a group.
import { useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../constants/theme.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'
import BoardColumns from './BoardColumns.jsx'
import { useBoard } from './BoardContext.js'
import BoardList from './BoardList.jsx'
import DayChips from './DayChips.jsx'
import QuickItemButton from './QuickItemButton.jsx'
import StatusCounts from './StatusCounts.jsx'
import { useBoardLayout } from './useBoardLayout.js'
import { useSelectedDay } from './useSelectedDay.js'

/** `notices` are the filter chips and banners above the groups. */
export default function BoardGroups({ groups, notices, canAddItem }) {
  const { grouping } = useBoard()
  const { isWide, isShort } = useBoardLayout()
  const isMotionReduced = useReducedMotion()
  const { selectedDayIndex, setSelectedDayIndex, followVisibleGroups } = useSelectedDay()
  const listRef = useRef(null)
  const bottomPadding = useBottomPadding() + (canAddItem ? sizes.primaryButton + spacing.xs : 0)
  const groupsWithItems = useMemo(() => groups.filter((group) => group.items.length > 0), [groups])

  function scrollToStatus(group) {
    listRef.current.scrollToGroup(group, { animated: !isMotionReduced })
  }

  // An animated scroll would select each day that it passes.
  function jumpToDay(group) {
    setSelectedDayIndex(group.dayIndex)
    listRef.current.scrollToGroup(group, { animated: false })
  }

  const summary = (
    <>
      {notices}
      {grouping === 'status' && !isWide && <StatusCounts groups={groups} onSelect={scrollToStatus} />}
    </>
  )
  const listProps = { bottomPadding, onVisibleGroupsChange: followVisibleGroups }

  return (
    <View style={styles.fill}>
      {!isShort && summary}
      {grouping === 'schedule' && <DayChips groups={groups} selectedDayIndex={selectedDayIndex} onSelect={jumpToDay} />}
      {isWide ? (
        <BoardColumns ref={listRef} groups={groups} {...listProps} />
      ) : (
        <BoardList ref={listRef} groups={groupsWithItems} header={isShort && summary} {...listProps} />
      )}
      {canAddItem && <QuickItemButton />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
