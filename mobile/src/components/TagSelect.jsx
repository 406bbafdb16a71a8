// Chooses among the tags that an event's items have, the most used first.
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { rankByUsage } from '../store/board/usageRanking.js'
import { selectItems } from '../store/optimisticSelectors.js'
import SearchableChipSelect from './SearchableChipSelect.jsx'

/** A selected tag is offered even when no item has it. */
export default function TagSelect({ eventId, selectedTags, ...selectProps }) {
  const items = useSelector((state) => selectItems(state, eventId))
  const usedTags = useMemo(() => rankByUsage(items, 'tags'), [items])
  const options = [...new Set([...usedTags, ...selectedTags])].map((tag) => ({ value: tag, label: tag }))

  return <SearchableChipSelect noun="tag" options={options} selectedValues={selectedTags} {...selectProps} />
}
