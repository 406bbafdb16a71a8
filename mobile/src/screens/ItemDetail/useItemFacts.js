// Resolves the open item's ids and times to what the header and the details sheet show.
import { useSelector } from 'react-redux'
import { useNow } from '../../hooks/useNow.js'
import { selectLocationsById, selectMembersById } from '../../store/storedSelectors.js'
import { formatTimeWindow } from '../../utils/eventTime.js'
import { useItemContext } from './ItemContext.js'

/** Returns `{ locationName, timeWindow, assignees }`. `assignees` leaves out people who are no longer members. */
export function useItemFacts() {
  const { item, event } = useItemContext()
  const location = useSelector((state) => selectLocationsById(state, event.id)[item.locationId])
  const membersById = useSelector((state) => selectMembersById(state, event.id))
  const nowMs = useNow()

  return {
    locationName: location?.name ?? 'No location',
    timeWindow: formatTimeWindow(item, event.timeZone, nowMs) ?? 'No time',
    assignees: item.assigneeIds.map((userId) => membersById[userId]).filter(Boolean),
  }
}
