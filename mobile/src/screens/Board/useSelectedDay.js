// Which day chip is selected as the schedule scrolls.
import { useCallback, useState } from 'react'
import { getDayIndex } from '../../utils/eventTime.js'
import { useBoard } from './BoardContext.js'

/** The selection starts at today. It stays for as long as a group of that day is visible, then moves to the first one. */
export function useSelectedDay() {
  const { timeZone, nowMs } = useBoard()
  const [selectedDayIndex, setSelectedDayIndex] = useState(() => getDayIndex(nowMs, timeZone))

  const followVisibleGroups = useCallback((visibleGroups) => {
    const dayIndexes = visibleGroups.map((group) => group.dayIndex).filter((dayIndex) => dayIndex !== undefined)
    if (dayIndexes.length === 0) return
    setSelectedDayIndex((dayIndex) => (dayIndexes.includes(dayIndex) ? dayIndex : dayIndexes[0]))
  }, [])

  return { selectedDayIndex, setSelectedDayIndex, followVisibleGroups }
}
