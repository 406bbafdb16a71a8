// The latest server result of each open query, as `results[name][id] = { records, hasMore }`.
import { createSlice, freeze } from '@reduxjs/toolkit'

// `name` is a key of QUERIES, or 'progress'. `id` is the id of the user, event or item that the result belongs to.
const resultsSlice = createSlice({
  name: 'results',
  initialState: {},
  reducers: {
    resultReceived(state, { payload: { name, id, records, hasMore = false } }) {
      state[name] ??= {}
      // Immer does not traverse a frozen value.
      state[name][id] = freeze({ records, hasMore })
    },
    resultRemoved(state, { payload: { name, id } }) {
      delete state[name]?.[id]
    },
  },
})

export const { resultReceived, resultRemoved } = resultsSlice.actions
export const resultsReducer = resultsSlice.reducer
