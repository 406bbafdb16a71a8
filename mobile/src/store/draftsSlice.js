// Input that the signed-in user has not submitted yet, by draft key.
import { createSlice } from '@reduxjs/toolkit'

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, value } }) {
      state[key] = value
    },
    draftCleared(state, { payload: key }) {
      delete state[key]
    },
  },
})

export const draftsReducer = draftsSlice.reducer
export const { draftChanged, draftCleared } = draftsSlice.actions

export const selectDrafts = (state) => state.drafts
export const selectDraft = (state, key) => state.drafts[key]
