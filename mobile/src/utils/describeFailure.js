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

function describeConflictingChange(change, timeZone, nowMs) {
  if (!change) return null
  const { sentence } = describeActivity(change, change.actorName)
  return timeZone ? `${sentence} at ${formatTimestamp(change.createdAt, timeZone, nowMs)}.` : `${sentence}.`
}

function describeKeptContent({ file, note }) {
  const nouns = [file && 'photo', note && 'note'].filter(Boolean)
  if (nouns.length === 0) return null
  return `Your ${formatList(nouns)} ${nouns.length === 1 ? 'is' : 'are'} kept.`
}

function getRemedy({ kind, payload, failure }, itemStatus = failure.details?.status) {
  if (PERMANENT_REASONS.includes(failure.reason)) return null
  if (kind === 'completeItem' && itemStatus === 'done' && failure.reason !== 'network')
    return payload.file ? 'addPhotoToFiles' : null
  return 'retry'
}

/**
 * Returns `{ message, tone, explanation, remedy }` for a failed `action`. `remedy` is 'retry', 'addPhotoToFiles' or
 * null. `itemStatus` and `timeZone` are undefined when the item or its event is not on the phone.
 */
export function describeFailure(action, { itemStatus, timeZone, nowMs }) {
  const { failure, payload } = action
  const remedy = getRemedy(action, itemStatus)
  const message =
    failure.reason === 'network' ? `Could not send after ${action.attempts} tries` : getErrorMessage(failure)
  if (failure.reason !== 'version_conflict') return { message, tone: 'error', explanation: null, remedy }

  const sentences = [describeConflictingChange(failure.details.change, timeZone, nowMs), describeKeptContent(payload)]
  return { message, tone: 'warning', explanation: sentences.filter(Boolean).join(' ') || null, remedy }
}
