// The item's thread and the field that adds to it.
import { useSelector } from 'react-redux'
import EmptyView from '../../../components/EmptyView.jsx'
import { useNow } from '../../../hooks/useNow.js'
import { selectComments } from '../../../store/optimisticSelectors.js'
import { useItemContext } from '../ItemContext.js'
import RecordList from '../list/RecordList.jsx'
import { useTimelineList } from '../list/useTimelineList.js'
import CommentComposer from './CommentComposer.jsx'
import { selectIsEditingComment } from './commentDrafts.js'
import CommentRow from './CommentRow.jsx'

export default function CommentsTab() {
  const { item } = useItemContext()
  const comments = useSelector((state) => selectComments(state, item.id))
  const isEditing = useSelector((state) => selectIsEditingComment(state, item.id))
  const nowMs = useNow()
  const { listProps, scrollToNewest } = useTimelineList()

  return (
    <>
      <RecordList
        section="comments"
        rows={comments}
        renderRow={(comment) => <CommentRow comment={comment} nowMs={nowMs} />}
        emptyView={
          <EmptyView isCompact icon="message-circle" title="No comments yet" message="Type @ to ask a teammate." />
        }
        {...listProps}
      />
      <CommentComposer key={isEditing ? 'edit' : 'new'} isEditing={isEditing} onAdded={scrollToNewest} />
    </>
  )
}
