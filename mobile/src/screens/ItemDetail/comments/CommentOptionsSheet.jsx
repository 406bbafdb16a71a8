// The menu of the user's own comment.
import OptionSheet from '../../../components/OptionSheet.jsx'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { createDraft } from '../../../utils/mentionDraft.js'
import { confirmDeletion } from '../confirmDeletion.js'
import { useItemContext } from '../ItemContext.js'
import { getEditDraftKey } from './commentDrafts.js'

export default function CommentOptionsSheet({ comment, mentionedMembers, onClose }) {
  const { dialogs } = useServices()
  const { drafts } = useSession()
  const { showError } = useSnackbar()
  const { item, enqueueAction } = useItemContext()

  function startEdit() {
    const editDraft = { ...createDraft(comment.body, mentionedMembers), commentId: comment.id }
    drafts.setDraft(getEditDraftKey(item.id), editDraft).catch(showError)
  }

  async function deleteComment() {
    const isConfirmed = await confirmDeletion(dialogs, 'comment', 'Nobody will be able to read it any more.')
    if (isConfirmed) await enqueueAction('deleteComment', { commentId: comment.id })
  }

  const options = [
    { label: 'Edit comment', icon: 'edit-2', onSelect: startEdit },
    { label: 'Delete comment', icon: 'trash-2', isDestructive: true, onSelect: deleteComment },
  ]
  return <OptionSheet title="Your comment" options={options} onClose={onClose} />
}
