// The keys of an item's two comment drafts. An edit has its own, so that it leaves a half-written comment alone.
import { selectDraft } from '../../../store/draftsSlice.js'

/** The value is a mention draft, with `isModified` once the user has changed it. */
export const getNewCommentDraftKey = (itemId) => `comment:${itemId}`

/** The value also has the `commentId` of the edited comment. */
export const getEditDraftKey = (itemId) => `commentEdit:${itemId}`

export const selectIsEditingComment = (state, itemId) => selectDraft(state, getEditDraftKey(itemId)) !== undefined
