// Keeps an event's board synchronized while the calling component is mounted.
import { useEffect } from 'react'
import { useSession } from '../context/ServicesContext.js'

export function useOpenBoard(eventId) {
  const session = useSession()
  useEffect(() => session.openBoard(eventId), [session, eventId])
}
