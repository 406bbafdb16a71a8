// The text that users see for each error reason.
import prettyBytes from 'pretty-bytes'

const LIMIT_NOUNS = {
  checklistEntriesPerItem: 'checklist entries on this item',
  itemsPerEvent: 'items in this event',
}

const RECORD_NOUNS = { item: 'item', checklistEntry: 'checklist entry', comment: 'comment', file: 'file' }

const MESSAGES = {
  account_disabled: 'This account is turned off. Contact your organizer.',
  already_exists: 'This was already added.',
  camera_denied: 'Camera access is off. Allow it in Settings, or choose from your library.',
  cannot_open_file: 'No app on this phone could open the file.',
  completion_photo_in_use: 'This is the completion photo. It stays while the item is done.',
  file_missing: 'The file is no longer on this phone. Add it again.',
  has_completion: 'This item has been completed, so it cannot be deleted.',
  image_unreadable: 'That picture could not be read. Try another one.',
  invalid_credentials: 'That e-mail or password is not right.',
  invalid_email: 'That is not an e-mail address.',
  invalid_transition: 'The item’s status no longer allows this change.',
  network: 'Could not reach Rigday. Check your connection and try again.',
  no_access: 'You no longer have access',
  not_permitted: 'Your role on this event does not allow this.',
  photo_required: 'This event needs a photo to complete an item.',
  recent_login_required: 'Enter the password you signed in with, then save again.',
  session_expired: 'Your session ended. Sign in again; your unsent changes are kept.',
  storage_full: 'Not saved: this phone is out of storage. Free some space and try again.',
  too_many_attempts: 'Too many tries. Wait a few minutes and try again.',
  unknown_location: 'That location was removed from the event.',
  unknown_member: 'Someone you chose is no longer on this event.',
  unreadable_action: 'This change could not be read from the phone’s storage.',
  version_conflict: 'Updated by someone else – review and retry',
  weak_password: 'That password is too easy to guess. Choose a stronger one.',
}

const FALLBACK_MESSAGE = 'Something went wrong. Try again.'

/** Returns whether `error` has no known reason, which points to a defect worth reporting. */
export function isUnexpectedError(error) {
  return !error.reason || error.reason === 'unknown'
}

/** Returns the user text for an AppError or a queued action's `failure`. */
export function getErrorMessage({ reason, details = {} }) {
  switch (reason) {
    case 'invalid_input':
      return details.fieldMessage ?? 'This change is not valid, so it cannot be sent.'
    case 'limit_exceeded':
      return `That makes ${details.value} ${LIMIT_NOUNS[details.limitName] ?? 'in all'}. The limit is ${details.limit}.`
    case 'offline_save_too_large':
      return `These files are ${prettyBytes(details.sizeBytes)}. The limit is ${prettyBytes(details.limitBytes)}. Filter the board and try again.`
    case 'not_found':
      return `This ${RECORD_NOUNS[details.recordType] ?? 'item'} was deleted.`
    default:
      return MESSAGES[reason] ?? FALLBACK_MESSAGE
  }
}
