// Builds a queued action from a screen's input, with the values that display it after its item has left the store.
import { parseInput } from '@rigday/domain'
import { getOptimisticRecords } from '../../store/optimisticRecords.js'
import { selectChecklist, selectFiles, selectItem, selectProfile } from '../../store/optimisticSelectors.js'
import { getTarget } from '../../store/queuedActions.js'
import { selectCurrentMember } from '../../store/storedSelectors.js'
import { PAYLOAD_SCHEMAS, queuedActionSchema } from './queuedActionSchema.js'

function countEntries(entries) {
  return { checklistDoneCount: entries.filter((entry) => entry.done).length, checklistTotalCount: entries.length }
}

function getRecordFields(state, action) {
  const { collection, id } = getTarget(action)
  const isTarget = (record) => record.id === id

  if (collection === 'checklist') {
    const entries = selectChecklist(state, action.itemId)
    return {
      recordLabel: entries.find(isTarget)?.text ?? action.payload.text ?? null,
      checklistCounts: { before: countEntries(entries), after: countEntries(getOptimisticRecords(entries, [action])) },
    }
  }
  if (collection === 'files') {
    const file = action.payload.file ?? selectFiles(state, action.itemId).find(isTarget)
    return { recordLabel: file?.name ?? null }
  }
  return { recordLabel: null }
}

/** `input` is what the screen passed plus `id`, `sequence`, `userId` and `createdAt`. Throws `invalid_input`. */
export function buildAction(state, input) {
  const { kind, eventId = null, itemId = null } = input
  const payload = parseInput(PAYLOAD_SCHEMAS[kind], input.payload ?? {})
  const action = {
    ...input,
    eventId,
    itemId,
    payload,
    attempts: 0,
    lastFailedAt: null,
    failure: null,
    userName: (selectCurrentMember(state, eventId) ?? selectProfile(state))?.displayName ?? null,
    itemTitle: selectItem(state, eventId, itemId)?.title ?? payload.title ?? null,
  }
  return parseInput(queuedActionSchema, { ...action, ...getRecordFields(state, action) })
}

/** Returns the failed action that represents the unreadable stored entry `id` until the user discards it. */
export function buildUnreadableAction({ id, createdAt }) {
  return {
    kind: 'unreadable',
    id,
    sequence: 0,
    eventId: null,
    itemId: null,
    payload: {},
    createdAt,
    attempts: 0,
    lastFailedAt: null,
    failure: { reason: 'unreadable_action', details: {} },
    itemTitle: null,
    recordLabel: null,
  }
}
