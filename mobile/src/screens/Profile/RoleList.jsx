// The user's role in each event, in the order of Event List.
import { useState } from 'react'
import { useSelector } from 'react-redux'
import ListRow from '../../components/ListRow.jsx'
import RowGroup from '../../components/RowGroup.jsx'
import { useNow } from '../../hooks/useNow.js'
import { selectEvents, selectEventsLoadState } from '../../store/storedSelectors.js'
import { groupEventsByPhase } from '../../utils/eventSections.js'
import RoleRow from './RoleRow.jsx'

// More rows would push the settings and Sign out far down.
const COLLAPSED_ROW_COUNT = 4

export default function RoleList() {
  const { ongoing, upcoming, past } = groupEventsByPhase(useSelector(selectEvents), useNow())
  const isLoaded = useSelector(selectEventsLoadState) === 'ready'
  const [isExpanded, setIsExpanded] = useState(false)

  const events = [...ongoing, ...upcoming, ...past]
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <RowGroup>
      {events.length === 0 && (
        <ListRow icon="calendar" title={isLoaded ? 'No events yet' : 'Your events have not loaded yet'} />
      )}
      {visibleEvents.map((event) => (
        <RoleRow key={event.id} event={event} />
      ))}
      {events.length > COLLAPSED_ROW_COUNT && (
        <ListRow
          tone="accent"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          title={isExpanded ? 'Show fewer' : `Show all ${events.length} events`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  )
}
