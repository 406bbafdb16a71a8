// One comment in its bubble, with its mentions highlighted.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import Avatar from '../../../components/Avatar.jsx'
import Card from '../../../components/Card.jsx'
import { spacing } from '../../../constants/theme.js'
import { selectMembersById } from '../../../store/storedSelectors.js'
import { formatTimestamp } from '../../../utils/eventTime.js'
import { splitByMentions } from '../../../utils/mentions.js'
import { useItemContext } from '../ItemContext.js'
import RecordCaption from '../list/RecordCaption.jsx'
import RecordControls from '../list/RecordControls.jsx'
import { selectIsEditingComment } from './commentDrafts.js'
import CommentOptionsSheet from './CommentOptionsSheet.jsx'

function renderSegment({ text, isMention }, index) {
  if (!isMention) return text
  return (
    <AppText key={index} variant="bodyStrong" tone="accent">
      {text}
    </AppText>
  )
}

export default function CommentRow({ comment, nowMs }) {
  const { item, event, member, openSheet } = useItemContext()
  const membersById = useSelector((state) => selectMembersById(state, event.id))
  const isEditInProgress = useSelector((state) => selectIsEditingComment(state, item.id))

  const author = membersById[comment.authorId] ?? {
    userId: comment.authorId,
    displayName: comment.authorName ?? 'Someone',
  }
  const mentionedMembers = comment.mentionIds.map((userId) => membersById[userId]).filter(Boolean)
  const time = formatTimestamp(comment.createdAt, event.timeZone, nowMs)
  const isDeleted = Boolean(comment.deletedAt)

  return (
    <View style={styles.row}>
      <Avatar member={author} size={34} />
      <Card hasPadding={false} style={styles.bubble}>
        <View accessible style={styles.text}>
          <RecordCaption syncState={comment.syncState}>
            <AppText variant="captionStrong">{author.userId === member.userId ? 'You' : author.displayName}</AppText>
            {` · ${time}${comment.editedAt && !isDeleted ? ' · edited' : ''}`}
          </RecordCaption>
          {isDeleted ? (
            <AppText color="textMuted">This comment was deleted.</AppText>
          ) : (
            // The key clears a text selection when the row is recycled.
            <AppText key={comment.id} selectable>
              {splitByMentions(comment.body, mentionedMembers).map(renderSegment)}
            </AppText>
          )}
        </View>
        <RecordControls
          record={comment}
          name={`your comment of ${time}`}
          hasOptions={canApplyAction('editComment', member, comment) && !isDeleted && !isEditInProgress}
          onOptionsPress={() => openSheet(CommentOptionsSheet, { comment, mentionedMembers })}
        />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingBottom: spacing.sm },
  bubble: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', borderTopLeftRadius: spacing.xs },
  text: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
})
