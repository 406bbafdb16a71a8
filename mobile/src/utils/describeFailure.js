// Explains why a queued action failed, and decides what the user can do about it.
import { canChangeStatus } from '@rigday/domain'
import { STATUS_APPEARANCE } from '../constants/statuses.js'
import { describeActivity } from './describeActivity.js'
import { getErrorMessage } from './errorMessages.js'
import { formatTimestamp } from './eventTime.js'
import { formatList } from './text.js'

// Sending the same action again would give the same result.
const PERMANENT_REASONS = [
  'already_exists',
  'file_missing',
  'has_completion',
  'invalid_input',
  'not_found',
  'unknown_location',
  'unreadable_action',
]
// The sentence for these Activity types already states the resulting status.
const STATUS_ACTIVITY_TYPES = ['status_changed', 'completed']

/** `storedItem` is absent or stale while its board is closed, and a conflict reports the status at its own version. */
function getLatestStatus(storedItem, { version = 0, status } = {}) {
  return storedItem?.version >= version ? storedItem.status : status
}

function getRecoveryAction({ kind, payload, failure }, storedItem) {
  if (PERMANENT_REASONS.includes(failure.reason)) return null
  // After a lost reply, it can be this very action that completed the item.
  if (failure.reason === 'network') return 'retry'

  const status = getLatestStatus(storedItem, failure.details)
  if (kind === 'completeItem' && status === 'done') return payload.file ? 'addPhotoToFiles' : null
  const isStatusMove = kind === 'changeStatus' && status && status !== payload.status
  return isStatusMove && !canChangeStatus(status, payload.status) ? null : 'retry'
}

function describeConflictingChange(change, timeZone, nowMs) {
  const { sentence } = describeActivity(change, change.actorName || 'Someone')
  return timeZone ? `${sentence} at ${formatTimestamp(change.createdAt, timeZone, nowMs)}.` : `${sentence}.`
}

/** Says what the conflicting change leaves out: that there are newer changes, and the current status. */
function describeCurrentState(conflict, storedItem) {
  const statusLabel = STATUS_APPEARANCE[getLatestStatus(storedItem, conflict)]?.label
  if (!statusLabel) return null
  if (storedItem?.version > conflict.version) return `It has changed again since, and is now ${statusLabel}.`
  return STATUS_ACTIVITY_TYPES.includes(conflict.change?.type) ? null : `It is now ${statusLabel}.`
}

function describeRetainedContent({ file, note }, recoveryAction) {
  if (recoveryAction === 'addPhotoToFiles' && note) return 'Your photo can go to Files, with your note as a comment.'

  const nouns = [file && 'photo', note && 'note'].filter(Boolean)
  return nouns.length > 0 ? `Your ${formatList(nouns)} ${nouns.length === 1 ? 'is' : 'are'} kept.` : null
}

/**
 * Returns `{ message, tone, explanation, recoveryAction }` for a failed `action`. `recoveryAction` is 'retry',
 * 'addPhotoToFiles' or null. `storedItem` and `timeZone` are undefined when the item or its event is not on the phone.
 */
export function describeFailure(action, { storedItem, timeZone, nowMs }) {
  const { failure, payload, attempts } = action
  const recoveryAction = getRecoveryAction(action, storedItem)
  const message = failure.reason === 'network' ? `Could not send after ${attempts} tries` : getErrorMessage(failure)
  if (failure.reason !== 'version_conflict') return { message, tone: 'error', explanation: null, recoveryAction }

  const { change } = failure.details
  const sentences = [
    change && describeConflictingChange(change, timeZone, nowMs),
    describeCurrentState(failure.details, storedItem),
    recoveryAction === null && 'Your change no longer applies.',
    describeRetainedContent(payload, recoveryAction),
  ]
  return { message, tone: 'warning', explanation: sentences.filter(Boolean).join(' ') || null, recoveryAction }
}
