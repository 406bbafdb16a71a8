// The number of the user's open items in an event.
import { useSelector } from 'react-redux'
import { selectOpenItemCount } from '../../store/optimisticSelectors.js'
import { selectLoadState } from '../../store/storedSelectors.js'

/** Returns null until the user's items have loaded. Those of a past event are not loaded. */
export function useOpenItemCount(eventId) {
  return useSelector((state) =>
    selectLoadState(state, 'assignedItems', eventId) === 'ready' ? selectOpenItemCount(state, eventId) : null,
  )
}
