// Which files are on the phone, and the progress of Save for offline.
import { createSlice } from '@reduxjs/toolkit'

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { isSavedByKey: {}, offlineSave: null },
  reducers: {
    filesSaved(state, { payload: storageKeys }) {
      for (const storageKey of storageKeys) state.isSavedByKey[storageKey] = true
    },
    filesRemoved(state, { payload: storageKeys }) {
      for (const storageKey of storageKeys) delete state.isSavedByKey[storageKey]
    },
    offlineSaveChanged(state, { payload: offlineSave }) {
      state.offlineSave = offlineSave
    },
  },
})

export const { filesSaved, filesRemoved, offlineSaveChanged } = downloadsSlice.actions
export const downloadsReducer = downloadsSlice.reducer
