// The quick item's location: one of the event's areas, or none.
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useSelector } from 'react-redux'
import Chip from '../../components/Chip.jsx'
import ChipSelect from '../../components/ChipSelect.jsx'
import { selectLocations } from '../../store/storedSelectors.js'

const SHORT_LIST_LENGTH = 8

export default function LocationField({ control, eventId }) {
  const { field } = useController({ control, name: 'locationId' })
  const locations = useSelector((state) => selectLocations(state, eventId))
  const [shownCount, setShownCount] = useState(SHORT_LIST_LENGTH)

  if (locations.length === 0) return null
  return (
    <ChipSelect
      title="Location"
      options={locations.map(({ id, name }) => ({ value: id, label: name }))}
      shortListLength={shownCount}
      selectedValues={field.value === null ? [] : [field.value]}
      onChange={(locationIds) => field.onChange(locationIds.at(-1) ?? null)}
    >
      {locations.length > shownCount && <Chip label="All locations…" onPress={() => setShownCount(Infinity)} />}
    </ChipSelect>
  )
}
