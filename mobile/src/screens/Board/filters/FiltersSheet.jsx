// Edits a draft of the board's filters, and says how many items it leaves.
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import BottomSheet from '../../../components/BottomSheet.jsx'
import Button from '../../../components/Button.jsx'
import ChipSelect from '../../../components/ChipSelect.jsx'
import SearchableChipSelect from '../../../components/SearchableChipSelect.jsx'
import TagSelect from '../../../components/TagSelect.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { getMatchingItems } from '../../../store/board/boardGroups.js'
import { EMPTY_FILTERS, NO_LOCATION, resolveFilters } from '../../../store/board/filters.js'
import { selectItems } from '../../../store/optimisticSelectors.js'
import { formatCount } from '../../../utils/text.js'
import { useBoard } from '../BoardContext.js'
import AssigneeFilter from './AssigneeFilter.jsx'
import DayRangeFilter from './DayRangeFilter.jsx'
import { FLAG_OPTIONS, STATUS_OPTIONS } from './filterOptions.js'

export default function FiltersSheet({ query, onApply, onClose }) {
  const { eventId } = useBoard()
  const items = useSelector((state) => selectItems(state, eventId))
  const [draftFilters, setDraftFilters] = useState(query.filters)

  const { locations } = query
  const filters = useMemo(() => resolveFilters(draftFilters, query), [draftFilters, query])
  const matchCount = useMemo(() => getMatchingItems(items, { ...query, filters }).length, [items, query, filters])
  const locationOptions = [...locations, NO_LOCATION].map(({ id, name }) => ({ value: id, label: name }))
  const hasTags = filters.tags.length > 0 || items.some((item) => item.tags.length > 0)

  const createSetter = (field) => (values) => setDraftFilters({ ...filters, [field]: values })

  return (
    <BottomSheet
      title="Filters"
      headerAction={<TextLink label="Reset" onPress={() => setDraftFilters(EMPTY_FILTERS)} />}
      footer={<Button label={`Apply · ${formatCount(matchCount, 'item')}`} onPress={() => onApply(filters)} />}
      onClose={onClose}
    >
      <ChipSelect
        title="Status"
        options={STATUS_OPTIONS}
        selectedValues={filters.statuses}
        onChange={createSetter('statuses')}
      />
      <ChipSelect
        title="Alerts"
        options={FLAG_OPTIONS}
        selectedValues={filters.flags}
        onChange={createSetter('flags')}
      />
      {locations.length > 0 && (
        <SearchableChipSelect
          title="Location"
          noun="location"
          options={locationOptions}
          selectedValues={filters.locationIds}
          onChange={createSetter('locationIds')}
        />
      )}
      <AssigneeFilter items={items} assigneeIds={filters.assigneeIds} onChange={createSetter('assigneeIds')} />
      {hasTags && (
        <TagSelect title="Tag" eventId={eventId} selectedTags={filters.tags} onChange={createSetter('tags')} />
      )}
      <DayRangeFilter filters={filters} onChange={setDraftFilters} />
    </BottomSheet>
  )
}
