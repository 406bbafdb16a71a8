// Explains why a queued action failed, and decides what the user can do about it.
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
  'unreadable_action',
]

/** `storedItem` is absent or stale while its board is closed, and a conflict reports the status at its own version. */
function getLatestStatus(storedItem, { version = 0, status } = {}) {
  return storedItem?.version >= version ? storedItem.status : status
}

function getRemedy({ kind, payload, failure }, storedItem) {
  if (PERMANENT_REASONS.includes(failure.reason)) return null
  // After a lost reply, it can be this very action that completed the item.
  if (failure.reason === 'network') return 'retry'
  if (kind !== 'completeItem' || getLatestStatus(storedItem, failure.details) !== 'done') return 'retry'
  return payload.file ? 'addPhotoToFiles' : null
}

function describeConflictingChange(change, timeZone, nowMs) {
  const { sentence } = describeActivity(change, change.actorName)
  return timeZone ? `${sentence} at ${formatTimestamp(change.createdAt, timeZone, nowMs)}.` : `${sentence}.`
}

function describeKeptContent({ file, note }, remedy) {
  if (remedy === 'addPhotoToFiles' && note) return 'Your photo can go to Files, with your note as a comment.'

  const nouns = [file && 'photo', note && 'note'].filter(Boolean)
  return nouns.length > 0 ? `Your ${formatList(nouns)} ${nouns.length === 1 ? 'is' : 'are'} kept.` : null
}

/**
 * Returns `{ message, tone, explanation, remedy }` for a failed `action`. `remedy` is 'retry', 'addPhotoToFiles' or
 * null. `storedItem` and `timeZone` are undefined when the item or its event is not on the phone.
 */
export function describeFailure(action, { storedItem, timeZone, nowMs }) {
  const { failure, payload, attempts } = action
  const remedy = getRemedy(action, storedItem)
  const message = failure.reason === 'network' ? `Could not send after ${attempts} tries` : getErrorMessage(failure)
  if (failure.reason !== 'version_conflict') return { message, tone: 'error', explanation: null, remedy }

  const { change, version } = failure.details
  const sentences = [
    change && describeConflictingChange(change, timeZone, nowMs),
    storedItem?.version > version && 'It has changed again since.',
    describeKeptContent(payload, remedy),
  ]
  return { message, tone: 'warning', explanation: sentences.filter(Boolean).join(' ') || null, remedy }
}
