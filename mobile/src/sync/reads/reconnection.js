// Decides when to replace the database connection and when failed reads try again.
import { selectHasOfflineRead, selectIsOnline } from '../../store/storedSelectors.js'
import { reportUnexpectedError } from './readMonitor.js'
import { combineStops, runWhile, watchStore } from './watchStore.js'

const FIRST_RECONNECT_DELAY_MS = 30_000
const MAX_RECONNECT_DELAY_MS = 120_000
// A reconnect bills every open query again, so a short visit to the camera or a picker keeps the connection.
const MAX_BACKGROUND_MS = 60_000

function replaceConnection({ services }) {
  return services.database.reconnect().catch((error) => reportUnexpectedError(services, error))
}

async function reconnect(context) {
  await replaceConnection(context)
  context.emitter.emit('retry')
}

/** Restarts every failed read now, on a new connection unless the current one works. */
export async function retryReads(context) {
  if (selectHasOfflineRead(context.store.getState())) await reconnect(context)
  else context.emitter.emit('retry')
}

function reconnectOnNetworkChange(context) {
  const initialConnection = context.store.getState().connection
  return watchStore(
    context.store,
    (state) => state.connection,
    (connection) => {
      if (connection !== initialConnection && connection.isOnline) reconnect(context)
    },
  )
}

function reconnectOnForeground(context) {
  const { appState, clock } = context.services
  let backgroundedAtMs = null

  return appState.subscribe((isActive) => {
    const backgroundMs = backgroundedAtMs === null ? 0 : clock.getNowMs() - backgroundedAtMs
    backgroundedAtMs = isActive ? null : clock.getNowMs()
    if (!isActive) return
    if (backgroundMs > MAX_BACKGROUND_MS) reconnect(context)
    else retryReads(context)
  })
}

/**
 * The phone reports a network but the server does not answer, as behind a captive portal. Any one silent read counts,
 * because on a half-open connection the earlier reads still appear live. The delay grows so that a slow read can finish.
 */
function reconnectWhileUnreachable(context) {
  const selectIsUnreachable = (state) => selectIsOnline(state) && selectHasOfflineRead(state)
  return runWhile(context.store, selectIsUnreachable, () => {
    let timer
    function scheduleReplacement(delayMs) {
      timer = setTimeout(() => {
        scheduleReplacement(Math.min(2 * delayMs, MAX_RECONNECT_DELAY_MS))
        replaceConnection(context)
      }, delayMs)
    }
    scheduleReplacement(FIRST_RECONNECT_DELAY_MS)
    return () => clearTimeout(timer)
  })
}

/** Returns the stop function. */
export function startReconnection(context) {
  return combineStops(
    reconnectOnNetworkChange(context),
    reconnectOnForeground(context),
    reconnectWhileUnreachable(context),
  )
}
