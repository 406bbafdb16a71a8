// Whether an item can be shown, and the reason when it cannot.
import { useSelector } from 'react-redux'
import { selectItem } from '../store/optimisticSelectors.js'
import { selectBoardLoadState, selectItemLoadState } from '../store/storedSelectors.js'

function selectLoadState(state, eventId, itemId) {
  // An item is shown together with its event, locations and members.
  if (selectItem(state, eventId, itemId)) return selectBoardLoadState(state, eventId)

  const storedLoadState = selectItemLoadState(state, eventId, itemId)
  const isDeletionQueued = storedLoadState === 'ready'
  return isDeletionQueued ? 'deleted' : storedLoadState
}

/** Returns 'ready', or a load state for LoadStateView. */
export function useItemLoadState(eventId, itemId) {
  return useSelector((state) => selectLoadState(state, eventId, itemId))
}
