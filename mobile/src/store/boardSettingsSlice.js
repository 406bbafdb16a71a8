// The user's grouping and filters, by event id.
import { createSlice } from '@reduxjs/toolkit'

const boardSettingsSlice = createSlice({
  name: 'boardSettings',
  initialState: {},
  reducers: {
    boardSettingsRestored: (state, { payload: settingsByEventId }) => settingsByEventId,
    boardSettingsChanged(state, { payload: { eventId, settings } }) {
      state[eventId] = { ...state[eventId], ...settings }
    },
  },
})

export const { boardSettingsRestored, boardSettingsChanged } = boardSettingsSlice.actions
export const boardSettingsReducer = boardSettingsSlice.reducer
