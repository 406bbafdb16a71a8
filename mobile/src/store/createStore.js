// Creates the Redux store.
import { combineReducers, configureStore } from '@reduxjs/toolkit'
import { boardSettingsReducer } from './boardSettingsSlice.js'
import { boardsReducer } from './boardsSlice.js'
import { connectionReducer } from './connectionSlice.js'
import { downloadsReducer } from './downloadsSlice.js'
import { draftsReducer } from './draftsSlice.js'
import { queueReducer } from './queueSlice.js'
import { readStatusesReducer } from './readStatusesSlice.js'
import { resultsReducer } from './resultsSlice.js'
import { sessionEnded, sessionReducer } from './sessionSlice.js'

const combinedReducer = combineReducers({
  session: sessionReducer,
  connection: connectionReducer,
  results: resultsReducer,
  readStatuses: readStatusesReducer,
  boards: boardsReducer,
  boardSettings: boardSettingsReducer,
  downloads: downloadsReducer,
  queue: queueReducer,
  drafts: draftsReducer,
})

/** Only `connection` outlives a session. */
function rootReducer(state, action) {
  return combinedReducer(sessionEnded.match(action) ? { connection: state.connection } : state, action)
}

export function createStore() {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse every item on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  })
}
