// Keeps the stored queue and the store's copy equal. Changes run one at a time, in the order of the calls.
import pLimit from 'p-limit'
import { compareBySequence, getTargetKey, isCreation } from '../../store/queuedActions.js'
import {
  actionConfirmed,
  actionsDiscarded,
  actionsQueued,
  actionsReplaced,
  selectQueuedAction,
  selectQueuedActions,
} from '../../store/queueSlice.js'
import { buildAction, buildUnreadableAction } from './buildAction.js'
import { createEntryStorage } from './createEntryStorage.js'
import { queuedActionSchema } from './queuedActionSchema.js'

function dependsOnCreation(action, creation) {
  if (creation.kind === 'createQuickItem') return action.itemId === creation.itemId
  return getTargetKey(action) === getTargetKey(creation)
}

export function createActionRepository({ services, store, userId, stopSignal, reportError }) {
  const storage = createEntryStorage({
    services,
    keyPrefix: `queue:${userId}:`,
    valueSchema: queuedActionSchema,
    stopSignal,
  })
  const runSerially = pLimit(1)
  // Order comes from a counter because the phone's clock can jump.
  let lastSequence = 0

  async function loadActions() {
    const entries = await storage.readEntries()
    const createdAt = services.clock.getNowMs()
    const actions = entries
      .map(({ id, isReadable, value }) => (isReadable ? value : buildUnreadableAction({ id, createdAt })))
      .sort(compareBySequence)
    lastSequence = actions.at(-1)?.sequence ?? 0
    store.dispatch(actionsQueued(actions))
  }

  async function addAction(input) {
    lastSequence += 1
    const action = buildAction(store.getState(), {
      ...input,
      id: services.createId(),
      sequence: lastSequence,
      userId,
      createdAt: services.clock.getNowMs(),
    })
    try {
      await storage.writeEntry(action.id, action)
    } catch (error) {
      // iOS keeps a value that it failed to write in memory, and would store it with the next successful write.
      await storage.removeEntry(action.id).catch(reportError)
      throw error
    }
    store.dispatch(actionsQueued([action]))
    return action
  }

  /**
   * Replaces actions with those that `getReplacements(state)` returns. They take effect even if the disk is full, since
   * sending is what frees it; a restart then finds the previous entries.
   */
  async function replaceActions(getReplacements) {
    const actions = getReplacements(store.getState())
    await Promise.all(actions.map((action) => storage.writeEntry(action.id, action).catch(reportError)))
    store.dispatch(actionsReplaced(actions))
  }

  /** Returns the confirmed action, or undefined if it is no longer queued. */
  async function confirmAction(actionId, reply) {
    const action = selectQueuedAction(store.getState(), actionId)
    if (!action) return undefined

    // An entry that stays behind is sent again after a restart, which the server recognizes by its id.
    await storage.removeEntry(actionId).catch(reportError)
    store.dispatch(actionConfirmed({ action, reply }))
    return action
  }

  /** Removes the action and, if it creates a record, the actions on that record. Returns the removed actions. */
  async function removeAction(actionId) {
    const action = selectQueuedAction(store.getState(), actionId)
    if (!action) return []

    const removedActions = isCreation(action)
      ? selectQueuedActions(store.getState()).filter((queuedAction) => dependsOnCreation(queuedAction, action))
      : [action]
    const removedIds = removedActions.map(({ id }) => id)
    // Newest first, so that an interruption never leaves an action without the creation that it depends on.
    for (const removedId of [...removedIds].reverse()) await storage.removeEntry(removedId)
    store.dispatch(actionsDiscarded(removedIds))
    return removedActions
  }

  return {
    loadActions: () => runSerially(loadActions),
    addAction: (input) => runSerially(addAction, input),
    replaceActions: (getReplacements) => runSerially(replaceActions, getReplacements),
    confirmAction: (actionId, reply) => runSerially(confirmAction, actionId, reply),
    removeAction: (actionId) => runSerially(removeAction, actionId),
  }
}
