// The network state that the phone reports.
import { createSlice } from '@reduxjs/toolkit'

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isWifi: false },
  reducers: {
    networkChanged(state, { payload: { isOnline, isWifi } }) {
      state.isOnline = isOnline
      state.isWifi = isWifi
    },
  },
})

export const { networkChanged } = connectionSlice.actions
export const connectionReducer = connectionSlice.reducer
