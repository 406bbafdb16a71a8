// Keeps the composer's draft on the phone and turns it into an action.
import { useSelector } from 'react-redux'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { selectDraft } from '../../../store/draftsSlice.js'
import { EMPTY_DRAFT } from '../../../utils/mentionDraft.js'
import { formatList } from '../../../utils/text.js'
import { useItemContext } from '../ItemContext.js'
import { useActionForm } from '../useActionForm.js'
import { getEditDraftKey, getNewCommentDraftKey } from './commentDrafts.js'

export function useCommentForm({ isEditing, onAdded }) {
  const { createId } = useServices()
  const { drafts } = useSession()
  const { showSnackbar } = useSnackbar()
  const { item } = useItemContext()
  const { errorMessage, showError, clearError, submitAction, confirmClose } = useActionForm()
  const draftKey = isEditing ? getEditDraftKey(item.id) : getNewCommentDraftKey(item.id)
  const draft = useSelector((state) => selectDraft(state, draftKey)) ?? EMPTY_DRAFT

  function changeDraft({ text, choices }) {
    clearError()
    if (text === '' && !isEditing) drafts.clearDraft(draftKey)
    else drafts.setDraft(draftKey, { ...draft, text, choices, isModified: true }).catch(showError)
  }

  function saveComment({ mentionIds, unavailableNames }) {
    function finishComment() {
      clearError()
      drafts.clearDraft(draftKey)
      if (!isEditing) onAdded()
      if (unavailableNames.length > 0) {
        showSnackbar({ message: `${formatList(unavailableNames)} cannot see this item and will not be told.` })
      }
    }

    const payload = { commentId: isEditing ? draft.commentId : createId(), body: draft.text, mentionIds }
    submitAction(isEditing ? 'editComment' : 'addComment', payload, { onSaved: finishComment })
  }

  async function cancelEdit() {
    if (await confirmClose(draft.isModified ? draft.text : '')) drafts.clearDraft(draftKey)
  }

  return { draft, errorMessage, changeDraft, saveComment, cancelEdit }
}
