// Reverts a status change from its snackbar, which can outlive the sheet and the screen.
import { useStore } from 'react-redux'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { selectItem } from '../../../store/optimisticSelectors.js'
import { useItemContext } from '../ItemContext.js'

/** `baseItem` is the item before the move. */
export function useUndoMove(baseItem) {
  const store = useStore()
  const { showSnackbar } = useSnackbar()
  const { enqueueAction } = useItemContext()

  return function undoMove() {
    const { id, eventId, status, blockedReason, version } = baseItem
    const currentItem = selectItem(store.getState(), eventId, id)
    if (currentItem?.status === 'done' || currentItem?.pendingCompletion) {
      showSnackbar({ message: 'That move can no longer be undone.' })
      return
    }
    // The server accepts the move's own baseVersion again only while every later change came from this phone.
    enqueueAction('changeStatus', { status, blockedReason }, { baseVersion: version })
  }
}
