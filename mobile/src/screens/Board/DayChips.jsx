// The days of the schedule. Each chip leads to the first time slot of its day.
import { useEffect, useRef, useState } from 'react'
import Chip from '../../components/Chip.jsx'
import { maxFontScales, sizes } from '../../constants/theme.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'
import { getFirstGroupPerDay } from '../../store/board/schedule.js'
import { formatDay, formatMonthDay, getDayIndex, getDayParts } from '../../utils/eventTime.js'
import { useBoard } from './BoardContext.js'
import ChipRow from './ChipRow.jsx'

// The previous day stays in reach beside the selected one.
const SELECTED_CHIP_INSET = 2.5 * sizes.touchTarget
const DAYS_PER_WEEK = 7

function getDayLabel(dayIndex, todayIndex) {
  if (dayIndex === null) return 'No time'
  if (dayIndex === todayIndex) return `Today, ${formatMonthDay(dayIndex)}`
  if (Math.abs(dayIndex - todayIndex) >= DAYS_PER_WEEK) return formatDay(dayIndex)

  const { weekday, day } = getDayParts(dayIndex)
  return `${weekday} ${day}`
}

export default function DayChips({ groups, selectedDayIndex, onSelect }) {
  const { timeZone, nowMs } = useBoard()
  const isMotionReduced = useReducedMotion()
  const rowRef = useRef(null)
  const [offsetsByDayIndex, setOffsetsByDayIndex] = useState({})
  const selectedOffset = offsetsByDayIndex[selectedDayIndex] ?? 0

  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET), animated: !isMotionReduced })
  }, [selectedOffset, isMotionReduced])

  return (
    <ChipRow ref={rowRef} accessibilityRole="tablist">
      {getFirstGroupPerDay(groups).map((group) => (
        <Chip
          key={group.key}
          label={getDayLabel(group.dayIndex, getDayIndex(nowMs, timeZone))}
          accessibilityRole="tab"
          aria-selected={group.dayIndex === selectedDayIndex}
          isHighlighted={group.dayIndex === selectedDayIndex}
          maxFontSizeMultiplier={maxFontScales.fixedBar}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByDayIndex((offsets) => ({ ...offsets, [group.dayIndex]: layout.x }))
          }
          onPress={() => onSelect(group)}
        />
      ))}
    </ChipRow>
  )
}
