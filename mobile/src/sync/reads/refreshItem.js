// Brings the saved copy of an item up to date, also when no screen has it open.
import { AppError } from '@rigday/domain'
import {
  selectConnection,
  selectCurrentMember,
  selectItemSource,
  selectStoredItem,
} from '../../store/storedSelectors.js'
import { flushSubscriptions } from './flushSubscriptions.js'
import { openItems } from './openBoard.js'
import { openSections } from './openItem.js'
import { combineStops, watchStore } from './watchStore.js'

function selectItemConnection(state, { eventId, itemId }, sections) {
  if (!selectCurrentMember(state, eventId)) return 'live'
  const openedSections = selectStoredItem(state, eventId, itemId) ? sections : []
  const connections = [
    selectConnection(state, selectItemSource(state, eventId), eventId),
    ...openedSections.map((section) => selectConnection(state, section, itemId)),
  ]
  return connections.find((connection) => connection !== 'live') ?? 'live'
}

/**
 * Resolves once the item and `sections` include every change that the server committed before this call, or the item
 * is gone. Rejects with `network` when the server cannot be reached.
 */
export async function refreshItem(context, ids, sections) {
  const { store, resources } = context
  await flushSubscriptions(context)

  let release
  const connection = await new Promise((resolve) => {
    function resolveWhenSettled(nextConnection) {
      if (nextConnection !== 'connecting') resolve(nextConnection)
    }

    release = resources.run(() =>
      combineStops(
        openItems(context, ids.eventId),
        openSections(context, ids, sections),
        watchStore(store, (state) => selectItemConnection(state, ids, sections), resolveWhenSettled),
      ),
    )
  })
  release()
  if (connection === 'offline') throw new AppError('network', `Could not read item ${ids.itemId} from the server`)
}
