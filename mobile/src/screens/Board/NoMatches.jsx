// Shown when the search and the filters leave no item.
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { countFilters } from '../../store/board/filters.js'

const TITLE = 'No matches'

function getMessage({ searchText, filters }) {
  const criteria = [searchText && `“${searchText}”`, countFilters(filters) > 0 && 'these filters']
  return `Nothing fits ${criteria.filter(Boolean).join(' with ')}.`
}

export default function NoMatches({ query, onClear }) {
  const isKeyboardVisible = useKeyboardVisible()
  useAnnouncement(TITLE)

  return (
    <EmptyView icon="search" title={TITLE} message={getMessage(query)} isCompact={isKeyboardVisible}>
      <Button label="Clear" onPress={onClear} />
    </EmptyView>
  )
}
