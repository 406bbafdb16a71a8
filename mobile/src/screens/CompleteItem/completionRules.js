// The rules of Complete Item that need no screen.
import { completionNoteSchema } from '@rigday/domain'
import * as v from 'valibot'
import { formatCount } from '../../utils/text.js'

const BLOCKERS_BY_LOAD_STATE = { noAccess: 'no_access', deleted: 'not_found' }

export function canStartCompletion(item) {
  return Boolean(item) && item.status !== 'done' && !item.pendingCompletion
}

/** Returns a draft with neither photo nor note, for the item of `savedDraft` if there is one, otherwise for `item`. */
export function createEmptyDraft(item, savedDraft) {
  const target = savedDraft ?? {
    eventId: item.eventId,
    itemId: item.id,
    itemTitle: item.title,
    baseVersion: item.version,
  }
  return { ...target, note: '', file: null }
}

/** Returns why `draft` cannot be confirmed: 'no_access', 'not_found', 'already_done' or 'photo_required'; else null. */
export function getConfirmationBlocker({ item, loadState, draft, isPhotoRequired }) {
  if (!item) return BLOCKERS_BY_LOAD_STATE[loadState] ?? null
  if (item.status === 'done' && !item.pendingCompletion) return 'already_done'
  return isPhotoRequired && !draft.file ? 'photo_required' : null
}

/** Returns the message to show beside the note field, or undefined when `note` is valid. */
export function getNoteError(note) {
  return v.safeParse(completionNoteSchema, note).issues?.[0].message
}

/** Returns, for example, '3 checklist entries are not ticked', or null when every entry is ticked. */
export function formatUntickedEntries({ checklistTotalCount, checklistDoneCount }) {
  const untickedCount = checklistTotalCount - checklistDoneCount
  return untickedCount > 0
    ? `${formatCount(untickedCount, 'checklist entry is', 'checklist entries are')} not ticked`
    : null
}
