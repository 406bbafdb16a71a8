// The active filters, each as a chip that removes it.
import { useSelector } from 'react-redux'
import Chip from '../../../components/Chip.jsx'
import { selectLocationsById, selectMembersById, selectUserId } from '../../../store/storedSelectors.js'
import { useBoard } from '../BoardContext.js'
import ChipRow from '../ChipRow.jsx'
import { getActiveFilters } from './filterOptions.js'

export default function ActiveFilterChips({ filters, onChange }) {
  const { eventId } = useBoard()
  const userId = useSelector(selectUserId)
  const membersById = useSelector((state) => selectMembersById(state, eventId))
  const locationsById = useSelector((state) => selectLocationsById(state, eventId))
  const activeFilters = getActiveFilters(filters, { userId, membersById, locationsById })

  if (activeFilters.length === 0) return null
  return (
    <ChipRow>
      {activeFilters.map(({ key, label, remainingFilters }) => (
        <Chip
          key={key}
          isHighlighted
          label={label}
          trailingIcon="x"
          accessibilityLabel={`Remove filter: ${label}`}
          onPress={() => onChange(remainingFilters)}
        />
      ))}
    </ChipRow>
  )
}
