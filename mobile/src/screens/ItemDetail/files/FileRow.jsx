// One file: its name, size and uploader, or the state of its transfer.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { canApplyAction } from '@rigday/domain'
import AppText from '../../../components/AppText.jsx'
import Icon from '../../../components/Icon.jsx'
import IconButton from '../../../components/IconButton.jsx'
import Label from '../../../components/Label.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import { spacing } from '../../../constants/theme.js'
import { useLargeText } from '../../../hooks/useLargeText.js'
import { selectIsFileSaved } from '../../../store/storedSelectors.js'
import { useItemContext } from '../ItemContext.js'
import RecordControls from '../list/RecordControls.jsx'
import TransferProgress from '../TransferProgress.jsx'
import CancelUploadButton from './CancelUploadButton.jsx'
import FileCaption from './FileCaption.jsx'
import FileOptionsSheet from './FileOptionsSheet.jsx'
import FilePreview from './FilePreview.jsx'

/** `downloadFraction` is defined while the file is being fetched in order to open it. */
export default function FileRow({ file, downloadFraction, onPress, onCancelDownload }) {
  const { member, openSheet } = useItemContext()
  const isSaved = useSelector((state) => selectIsFileSaved(state, file.storageKey))
  const isTextLarge = useLargeText()
  const isDownloading = downloadFraction !== undefined && !isSaved
  const isOwnFile = canApplyAction('deleteFile', member, file)
  const hasControl = isOwnFile || isDownloading

  function renderControl() {
    if (isDownloading) {
      return (
        <IconButton variant="plain" icon="x" label={`Cancel download of ${file.name}`} onPress={onCancelDownload} />
      )
    }
    if (file.path && file.uploadState === 'pending') return <CancelUploadButton file={file} />
    return (
      <RecordControls
        record={file}
        name={file.name}
        hasOptions={isOwnFile}
        onOptionsPress={() => openSheet(FileOptionsSheet, { file })}
      />
    )
  }

  return (
    <>
      <PressableScale
        accessibilityHint="Opens the file"
        onPress={onPress}
        style={[styles.file, hasControl && styles.beforeControl]}
      >
        <FilePreview file={file} />
        <View style={[styles.content, !isTextLarge && styles.inline]}>
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={isTextLarge ? 4 : 2}>
              {file.name}
            </AppText>
            {isDownloading ? (
              <TransferProgress label="Downloading" fraction={downloadFraction} />
            ) : (
              <FileCaption file={file} />
            )}
          </View>
          {isSaved && <Label icon="download" tone="success" text="Saved" />}
        </View>
        {!isSaved && !hasControl && <Icon name="chevron-right" color="textMuted" />}
      </PressableScale>
      {renderControl()}
    </>
  )
}

const styles = StyleSheet.create({
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  beforeControl: { paddingRight: spacing.xs },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
})
