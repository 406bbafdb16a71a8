// Keeps an item, its details and its board synchronized while the calling component is mounted.
import { useEffect } from 'react'
import { useSession } from '../context/ServicesContext.js'

export function useOpenItem(eventId, itemId) {
  const session = useSession()
  useEffect(() => session.openItem(eventId, itemId), [session, eventId, itemId])
}
