// Writes a new comment, or edits the one whose edit draft exists.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import FieldError from '../../../components/FieldError.jsx'
import Icon from '../../../components/Icon.jsx'
import IconButton from '../../../components/IconButton.jsx'
import TextField from '../../../components/TextField.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { formColumn, sizes, spacing } from '../../../constants/theme.js'
import { useStyles } from '../../../hooks/useStyles.js'
import MentionSuggestions from './MentionSuggestions.jsx'
import { useCommentForm } from './useCommentForm.js'
import { useMentionInput } from './useMentionInput.js'

export default function CommentComposer({ isEditing, onAdded }) {
  const styles = useStyles(createStyles)
  const { draft, errorMessage, changeDraft, saveComment, cancelEdit } = useCommentForm({ isEditing, onAdded })
  const { inputProps, suggestionProps, submitDraft } = useMentionInput({
    draft,
    onChange: changeDraft,
    onSubmit: saveComment,
  })

  return (
    <>
      {suggestionProps.members.length > 0 && <MentionSuggestions {...suggestionProps} />}
      <View style={styles.bar}>
        <View style={styles.column}>
          {isEditing && (
            <View style={styles.editHeading}>
              <Icon name="edit-2" size={15} color="textMuted" />
              <AppText variant="captionStrong" color="textMuted" style={styles.fill}>
                Editing your comment
              </AppText>
              <TextLink variant="captionStrong" label="Cancel" onPress={cancelEdit} />
            </View>
          )}
          <View style={styles.inputRow}>
            <TextField
              multiline
              isCompact
              autoFocus={isEditing}
              accessibilityLabel="Comment"
              placeholder="Comment, or @ to mention"
              style={styles.fill}
              inputStyle={styles.input}
              {...inputProps}
            />
            <IconButton
              variant="primary"
              icon={isEditing ? 'check' : 'arrow-up'}
              label={isEditing ? 'Save comment' : 'Send comment'}
              disabled={!draft.isModified}
              onPress={submitDraft}
            />
          </View>
          <FieldError message={errorMessage} style={styles.error} />
        </View>
      </View>
    </>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
    column: { ...formColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    editHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    fill: { flex: 1 },
    input: { borderRadius: sizes.touchTarget / 2 },
    error: { marginTop: spacing.xs },
  })
