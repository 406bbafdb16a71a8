// The second step of Complete Item: the photo, the note, and what can be done with them.
import { ScrollView, StyleSheet } from 'react-native'
import BottomBar from '../../components/BottomBar.jsx'
import Button from '../../components/Button.jsx'
import IconButton from '../../components/IconButton.jsx'
import TextField from '../../components/TextField.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
import { useShareStagedFile } from '../../hooks/useShareStagedFile.js'
import BlockerNotice from './BlockerNotice.jsx'
import CompletionHeader from './CompletionHeader.jsx'
import { getNoteError } from './completionRules.js'
import PhotoPreview from './PhotoPreview.jsx'
import UntickedBanner from './UntickedBanner.jsx'
import { useDraftActions } from './useDraftActions.js'

/** `blocker` is the result of `getConfirmationBlocker`. */
export default function PreviewStep({ item, draft, blocker, onNoteChange, onRetake }) {
  const { file, note } = draft
  const isKeyboardVisible = useKeyboardVisible()
  const shareStagedFile = useShareStagedFile()
  const { confirmCompletion, attachToItem, discardDraft } = useDraftActions(draft)
  const noteError = getNoteError(note)
  const isItemOpen = blocker === null || blocker === 'photo_required'

  return (
    <>
      <CompletionHeader itemTitle={item?.title ?? draft.itemTitle}>
        {isItemOpen && <IconButton icon="trash-2" label="Discard" onPress={discardDraft} />}
      </CompletionHeader>
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <PhotoPreview file={file} isCollapsible={isKeyboardVisible} />
        {!isKeyboardVisible && blocker && <BlockerNotice blocker={blocker} item={item} draft={draft} />}
        {!isKeyboardVisible && !blocker && item && <UntickedBanner item={item} />}
        <TextField
          multiline
          label="Note (optional)"
          placeholder="Anything your team should know"
          value={note}
          error={noteError}
          onChangeText={onNoteChange}
        />
      </ScrollView>
      {isItemOpen ? (
        <BottomBar>
          <Button
            variant="secondary"
            label={file ? 'Retake' : 'Add photo'}
            icon={file ? 'rotate-ccw' : 'camera'}
            onPress={onRetake}
            style={styles.secondaryButton}
          />
          <Button
            label="Confirm"
            icon="check"
            disabled={!item || Boolean(blocker ?? noteError)}
            onPress={confirmCompletion}
            style={styles.primaryButton}
          />
        </BottomBar>
      ) : (
        <BottomBar>
          <Button variant="secondary" label="Discard" onPress={discardDraft} style={styles.secondaryButton} />
          {blocker === 'already_done' && (
            <Button
              label={file ? 'Add photo to Files' : 'Post note as comment'}
              disabled={(!file && !note.trim()) || Boolean(noteError)}
              onPress={attachToItem}
              style={styles.primaryButton}
            />
          )}
          {blocker !== 'already_done' && file && (
            <Button
              label="Save or share photo"
              icon="share"
              onPress={() => shareStagedFile(file)}
              style={styles.primaryButton}
            />
          )}
        </BottomBar>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { ...formColumn, flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  secondaryButton: { paddingHorizontal: spacing.lg },
  primaryButton: { flex: 1 },
})
