// Every item of each open board, as `boards[eventId] = { items, isComplete }`. Vendors have no entry.
import { createSlice, freeze, original } from '@reduxjs/toolkit'
import { mergeItems } from './itemOrder.js'

// `original` and `freeze` keep Immer from drafting or traversing the items, so a change costs one array copy.
const boardsSlice = createSlice({
  name: 'boards',
  initialState: {},
  reducers: {
    /** `items` is in card order. `isComplete` is false until the last page of the first fetch. */
    boardReplaced(state, { payload: { eventId, items, isComplete } }) {
      state[eventId] = freeze({ items, isComplete })
    },
    boardChanged(state, { payload: { eventId, changedItems, removedIds } }) {
      const board = original(state)[eventId]
      state[eventId] = freeze({ ...board, items: mergeItems(board.items, changedItems, removedIds) })
    },
    boardRemoved(state, { payload: { eventId } }) {
      delete state[eventId]
    },
  },
})

export const { boardReplaced, boardChanged, boardRemoved } = boardsSlice.actions
export const boardsReducer = boardsSlice.reducer
