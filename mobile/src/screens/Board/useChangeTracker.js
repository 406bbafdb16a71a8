// Feeds a board's live changes to a change tracker.
import { useLayoutEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { useServices, useSession } from '../../context/ServicesContext.js'
import { createChangeTracker } from '../../store/board/changeTracker.js'
import { selectBoardConnection, selectStoredItems } from '../../store/storedSelectors.js'

export function useChangeTracker(eventId) {
  const { clock } = useServices()
  const { userId } = useSession()
  const storedItems = useSelector((state) => selectStoredItems(state, eventId))
  const isLive = useSelector((state) => selectBoardConnection(state, eventId) === 'live')
  const [changeTracker] = useState(() => createChangeTracker({ userId, clock }))

  // A layout effect runs before the passive effects in which the cards consult the tracker.
  useLayoutEffect(() => {
    if (isLive) changeTracker.recordItems(storedItems)
  }, [changeTracker, isLive, storedItems])

  return changeTracker
}
