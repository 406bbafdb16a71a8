// Gives the parts of Item Detail the open item and the screen's one sheet.
import { createContext, useContext } from 'react'

export const ItemContext = createContext(null)

/** Returns `{ item, event, member, enqueueAction, openSheet(SheetComponent, props) }`. `member` is the current user. */
export function useItemContext() {
  return useContext(ItemContext)
}
