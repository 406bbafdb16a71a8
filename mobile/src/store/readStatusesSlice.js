// The state of each open read, as `readStatuses[name][id]`. `name` is a result's name or 'board'.
import { createSlice } from '@reduxjs/toolkit'

// A status is 'restoring' (reading the cache), 'connecting', 'live', 'offline' or 'error'.
const readStatusesSlice = createSlice({
  name: 'readStatuses',
  initialState: {},
  reducers: {
    readStatusChanged(state, { payload: { name, id, status } }) {
      state[name] ??= {}
      state[name][id] = status
    },
    readClosed(state, { payload: { name, id } }) {
      delete state[name]?.[id]
    },
  },
})

export const { readStatusChanged, readClosed } = readStatusesSlice.actions
export const readStatusesReducer = readStatusesSlice.reducer
