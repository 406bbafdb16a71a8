// The second step of Complete Item: the photo, the note and Confirm.
import { ScrollView, StyleSheet } from 'react-native'
import BottomBar from '../../components/BottomBar.jsx'
import Button from '../../components/Button.jsx'
import IconButton from '../../components/IconButton.jsx'
import TextField from '../../components/TextField.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible.js'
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
  const { confirmCompletion, attachToItem, sharePhoto, discardDraft } = useDraftActions(draft)
  const noteError = getNoteError(note)
  const canRetake = blocker === null || blocker === 'photo_required'

  function getSecondaryButton() {
    if (!canRetake) return { label: 'Discard', onPress: discardDraft }
    return file
      ? { label: 'Retake', icon: 'rotate-ccw', onPress: onRetake }
      : { label: 'Add photo', icon: 'camera', onPress: onRetake }
  }

  function getPrimaryButton() {
    if (blocker === 'already_done') {
      return {
        label: file ? 'Add photo to Files' : 'Post as a comment',
        disabled: Boolean(noteError),
        onPress: attachToItem,
      }
    }
    if (file && !canRetake) return { label: 'Save or share photo', icon: 'share', onPress: sharePhoto }
    return {
      label: 'Confirm',
      icon: 'check',
      disabled: Boolean(!item || blocker || noteError),
      onPress: confirmCompletion,
    }
  }

  const notice = blocker ? (
    <BlockerNotice blocker={blocker} item={item} draft={draft} />
  ) : (
    item && <UntickedBanner item={item} />
  )

  return (
    <>
      <CompletionHeader itemTitle={item?.title ?? draft.itemTitle}>
        {canRetake && Boolean(file || note) && <IconButton icon="trash-2" label="Discard" onPress={discardDraft} />}
      </CompletionHeader>
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <PhotoPreview file={file} isCollapsible={isKeyboardVisible} />
        {!isKeyboardVisible && notice}
        <TextField
          multiline
          label="Note (optional)"
          placeholder="Anything your team should know"
          value={note}
          error={noteError}
          onChangeText={onNoteChange}
        />
      </ScrollView>
      <BottomBar>
        <Button {...getSecondaryButton()} variant="secondary" style={styles.secondaryButton} />
        <Button {...getPrimaryButton()} style={styles.primaryButton} />
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  content: { ...formColumn, flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  secondaryButton: { paddingHorizontal: spacing.lg },
  primaryButton: { flex: 1 },
})
