// Who is signed in.
import { createSlice } from '@reduxjs/toolkit'

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', userId: null, hasExpired: false },
  reducers: {
    /** Sets the user id for the selectors while the user's saved data loads. */
    sessionLoading: (state, { payload: { userId } }) => ({ ...state, userId }),
    sessionStarted: (state, { payload: { userId } }) => ({ status: 'signedIn', userId, hasExpired: false }),
    sessionEnded: (state, { payload: { hasExpired } }) => ({ status: 'signedOut', userId: null, hasExpired }),
  },
})

export const { sessionLoading, sessionStarted, sessionEnded } = sessionSlice.actions
export const sessionReducer = sessionSlice.reducer
