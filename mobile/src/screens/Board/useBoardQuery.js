// The search text, filters and grouping of a loaded board.
import { canReadAllItems } from '@rigday/domain'
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { useDebouncedCallback } from 'use-debounce'
import { useSession } from '../../context/ServicesContext.js'
import { useNow } from '../../hooks/useNow.js'
import { resolveFilters } from '../../store/board/filters.js'
import { selectBoardSettings, selectEvent, selectLocations, selectMembers } from '../../store/storedSelectors.js'

const SEARCH_DEBOUNCE_MS = 200

/** Returns the `query` of `getBoardGroups` and its setters. `searchInput` is the text before the debounce. */
export function useBoardQuery(eventId, member) {
  const session = useSession()
  const nowMs = useNow()
  const { timeZone } = useSelector((state) => selectEvent(state, eventId))
  const locations = useSelector((state) => selectLocations(state, eventId))
  const members = useSelector((state) => selectMembers(state, eventId))
  const settings = useSelector((state) => selectBoardSettings(state, eventId))
  const [searchInput, setSearchInput] = useState('')
  const [searchText, setSearchText] = useState('')
  const setSearchTextDebounced = useDebouncedCallback(setSearchText, SEARCH_DEBOUNCE_MS)

  // Vendors have no Filters, so those saved under an earlier role do not apply.
  const canFilter = canReadAllItems(member)
  const savedFilters = canFilter ? settings.filters : undefined
  const filters = useMemo(
    () => resolveFilters(savedFilters, { locations, members }),
    [savedFilters, locations, members],
  )
  const grouping = settings.grouping ?? 'status'

  const query = useMemo(
    () => ({ searchText, filters, grouping, locations, members, timeZone, nowMs }),
    [searchText, filters, grouping, locations, members, timeZone, nowMs],
  )

  function changeSearchInput(text) {
    setSearchInput(text)
    setSearchTextDebounced(text.trim())
    if (text === '') setSearchTextDebounced.flush()
  }

  return {
    query,
    searchInput,
    canFilter,
    changeSearchInput,
    setFilters: (nextFilters) => session.setBoardSettings(eventId, { filters: nextFilters }),
    setGrouping: (nextGrouping) => session.setBoardSettings(eventId, { grouping: nextGrouping }),
  }
}
