// Who is signed in.
import { createSlice } from '@reduxjs/toolkit'

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', userId: null, hasExpired: false },
  reducers: {
    sessionStarted: (state, { payload: { userId } }) => ({ status: 'signedIn', userId, hasExpired: false }),
    sessionEnded: (state, { payload: { hasExpired } }) => ({ status: 'signedOut', userId: null, hasExpired }),
  },
})

export const { sessionStarted, sessionEnded } = sessionSlice.actions
export const sessionReducer = sessionSlice.reducer
