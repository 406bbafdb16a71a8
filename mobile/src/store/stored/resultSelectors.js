// Reads query results and derives their load and connection states.
const NO_RECORDS = Object.freeze([])
const CONNECTION_BY_READ_STATUS = { live: 'live', offline: 'offline', error: 'offline' }

export const selectIsOnline = (state) => state.connection.isOnline
export const selectResult = (state, name, id) => state.results[name]?.[id]
export const selectRecords = (state, name, id) => selectResult(state, name, id)?.records ?? NO_RECORDS
export const selectHasMore = (state, name, id) => selectResult(state, name, id)?.hasMore ?? false
export const selectReadStatus = (state, name, id) => state.readStatuses[name]?.[id]

/** Returns the load state of data that the read has not delivered: 'loading', 'unavailable' or 'error'. */
export function selectPendingLoadState(state, name, id) {
  const status = selectReadStatus(state, name, id) ?? 'restoring'
  if (status === 'restoring') return 'loading'
  if (status === 'offline' || !selectIsOnline(state)) return 'unavailable'
  return status === 'error' ? 'error' : 'loading'
}

export function selectLoadState(state, name, id) {
  return selectResult(state, name, id) ? 'ready' : selectPendingLoadState(state, name, id)
}

/** Returns 'connecting', 'live' or 'offline'. */
export function selectConnection(state, name, id) {
  if (!selectIsOnline(state)) return 'offline'
  return CONNECTION_BY_READ_STATUS[selectReadStatus(state, name, id)] ?? 'connecting'
}

export function selectHasOfflineRead(state) {
  return Object.values(state.readStatuses).some((statusesById) => Object.values(statusesById).includes('offline'))
}
