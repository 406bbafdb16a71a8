// Mine, which toggles the "Me" assignee filter, and the button that opens Filters.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import Chip from '../../../components/Chip.jsx'
import IconButton from '../../../components/IconButton.jsx'
import { maxFontScales, sizes } from '../../../constants/theme.js'
import { countFilters } from '../../../store/board/filters.js'
import { selectUserId } from '../../../store/storedSelectors.js'
import { toggleValue } from '../../../utils/toggleValue.js'
import FiltersSheet from './FiltersSheet.jsx'

export default function FilterButtons({ query, onChange }) {
  const userId = useSelector(selectUserId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { filters } = query
  const filterCount = countFilters(filters)

  function applyFilters(nextFilters) {
    onChange(nextFilters)
    setIsSheetOpen(false)
  }

  return (
    <>
      <Chip
        label="Mine"
        icon="user"
        isChecked={filters.assigneeIds.includes(userId)}
        maxFontSizeMultiplier={maxFontScales.fixedBar}
        onPress={() => onChange({ ...filters, assigneeIds: toggleValue(filters.assigneeIds, userId) })}
        style={styles.toggle}
      />
      <IconButton
        icon="sliders"
        label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
        badgeCount={filterCount}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FiltersSheet query={query} onApply={applyFilters} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget },
})
