// Saves the user's grouping and filters for each event. They outlive sign-out.
import * as v from 'valibot'
import { boardSettingsChanged, boardSettingsRestored } from '../store/boardSettingsSlice.js'

const FORMAT_VERSION = 1
const savedSettingsSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.looseObject({})))

const getStorageKey = (userId) => `boardSettings:${FORMAT_VERSION}:${userId}`

export async function restoreBoardSettings({ services, store, userId }) {
  try {
    const text = await services.keyValueStorage.getItem(getStorageKey(userId))
    if (text !== null) store.dispatch(boardSettingsRestored(v.parse(savedSettingsSchema, text)))
  } catch (error) {
    services.reportError(error)
  }
}

/** Merges `settings` into the event's settings. */
export function setBoardSettings({ services, store, userId, signal }, eventId, settings) {
  if (signal.aborted) return
  store.dispatch(boardSettingsChanged({ eventId, settings }))
  const text = JSON.stringify(store.getState().boardSettings)
  services.keyValueStorage.setItem(getStorageKey(userId), text).catch(services.reportError)
}
