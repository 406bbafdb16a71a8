// Gives the parts of a loaded board the values that they share.
import { createContext, useContext } from 'react'

export const BoardContext = createContext(null)

/**
 * Returns `{ eventId, timeZone, nowMs, grouping, hasNarrowCards, changeTracker }`.
 * Every card reads it, so it must hold nothing that changes with an item.
 */
export function useBoard() {
  return useContext(BoardContext)
}
