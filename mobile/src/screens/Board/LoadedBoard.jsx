// A board that has items: its header, its controls and the items that match them.
import { canApplyAction } from '@rigday/domain'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { getBoardGroups } from '../../store/board/boardGroups.js'
import { EMPTY_FILTERS } from '../../store/board/filters.js'
import { prepareSearch } from '../../store/board/search.js'
import { selectItems } from '../../store/optimisticSelectors.js'
import { BoardContext } from './BoardContext.js'
import BoardGroups from './BoardGroups.jsx'
import BoardHeader from './BoardHeader.jsx'
import BoardNotices from './BoardNotices.jsx'
import BoardToolbar from './BoardToolbar.jsx'
import FilterButtons from './filters/FilterButtons.jsx'
import NoMatches from './NoMatches.jsx'
import OfflineSaveButton from './offline/OfflineSaveButton.jsx'
import { useBoardLayout } from './useBoardLayout.js'
import { useBoardQuery } from './useBoardQuery.js'
import { useChangeTracker } from './useChangeTracker.js'

export default function LoadedBoard({ eventId, member }) {
  const items = useSelector((state) => selectItems(state, eventId))
  const { hasNarrowCards } = useBoardLayout()
  const changeTracker = useChangeTracker(eventId)
  const { query, searchInput, canFilter, changeSearchInput, setFilters, setGrouping } = useBoardQuery(eventId, member)
  const { searchText, filters, grouping, timeZone, nowMs } = query
  const groups = useMemo(() => getBoardGroups(items, query), [items, query])
  const hasMatches = groups.some((group) => group.items.length > 0)

  const board = useMemo(
    () => ({ eventId, timeZone, nowMs, grouping, hasNarrowCards, changeTracker }),
    [eventId, timeZone, nowMs, grouping, hasNarrowCards, changeTracker],
  )

  // Each query gets a new list, so that no match is hidden by an earlier scroll position or a collapsed group.
  const queryKey = JSON.stringify([grouping, searchText, filters])

  function clearQuery() {
    changeSearchInput('')
    setFilters(EMPTY_FILTERS)
  }

  const notices = <BoardNotices filters={filters} onFiltersChange={setFilters} />

  return (
    <BoardContext value={board}>
      <BoardHeader eventId={eventId}>{hasMatches && <OfflineSaveButton groups={groups} />}</BoardHeader>
      <BoardToolbar
        searchInput={searchInput}
        grouping={grouping}
        onSearchChange={changeSearchInput}
        onSearchFocus={() => prepareSearch(items)}
        onGroupingChange={setGrouping}
      >
        {canFilter && <FilterButtons query={query} onChange={setFilters} />}
      </BoardToolbar>
      {hasMatches ? (
        <BoardGroups
          key={queryKey}
          groups={groups}
          notices={notices}
          canAddItem={canApplyAction('createQuickItem', member)}
        />
      ) : (
        <>
          {notices}
          <NoMatches query={query} onClear={clearQuery} />
        </>
      )}
    </BoardContext>
  )
}
