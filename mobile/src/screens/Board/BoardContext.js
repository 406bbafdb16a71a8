// Gives the parts of a loaded board the values that they share.
import { createContext, useContext } from 'react'

export const BoardContext = createContext(null)

/** Returns `{ eventId, timeZone, nowMs, grouping, changeTracker }`. No item change alters it, since every card reads it. */
export function useBoard() {
  return useContext(BoardContext)
}
