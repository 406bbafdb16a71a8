// What the simulated users did and which failures they saw, recorded outside the app.

const CREATION_KINDS = ['addChecklistEntry', 'addComment', 'addFile']
// Refusals that a teammate's change explains. An action that fails for any other reason counts as lost.
const EXPECTED_REASONS = [
  'version_conflict',
  'invalid_transition',
  'not_found',
  'no_access',
  'has_completion',
  'completion_photo_in_use',
]

/** Returns the Firestore path of the record that the action changes. */
export function getRecordPath({ kind, itemId, payload }) {
  if (payload.entryId) return `items/${itemId}/checklist/${payload.entryId}`
  if (payload.commentId) return `items/${itemId}/comments/${payload.commentId}`
  if (kind === 'addFile' || kind === 'deleteFile') return `items/${itemId}/files/${payload.fileId ?? payload.file.id}`
  return `items/${itemId}`
}

export function createLedger() {
  const actionsById = new Map()

  return {
    getActions: () => [...actionsById.values()],

    recordAction(id, { userId, kind, itemId, payload }) {
      actionsById.set(id, { userId, kind, itemId, payload, failureReason: null })
    },

    /** Marks actions whose item may have changed since the user saw it, because of a Retry or Discard before them. */
    recordReview(ids) {
      for (const id of ids) actionsById.get(id).wasReviewed = true
    },

    recordConversionToFile(id) {
      actionsById.get(id).kind = 'addFile'
    },

    recordDiscard(id, failureReason) {
      if (!EXPECTED_REASONS.includes(failureReason)) return
      const discardedAction = actionsById.get(id)
      discardedAction.failureReason = failureReason
      if (!CREATION_KINDS.includes(discardedAction.kind)) return

      for (const action of actionsById.values()) {
        if (getRecordPath(action) === getRecordPath(discardedAction)) action.failureReason = failureReason
      }
    },
  }
}
