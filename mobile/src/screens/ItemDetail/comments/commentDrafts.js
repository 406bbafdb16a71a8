// The keys of an item's two comment drafts. An edit has its own, so that it leaves a half-written comment alone.
import { selectDraft } from '../../../store/draftsSlice.js'

export const getNewCommentDraftKey = (itemId) => `comment:${itemId}`

/** The value is a mention draft plus `commentId` and `originalText`. */
export const getEditDraftKey = (itemId) => `commentEdit:${itemId}`

export const selectIsEditingComment = (state, itemId) => selectDraft(state, getEditDraftKey(itemId)) !== undefined
