// The progress of this event's Save for offline download, with Cancel.
import prettyBytes from 'pretty-bytes'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import Card from '../../../components/Card.jsx'
import Icon from '../../../components/Icon.jsx'
import ProgressBar from '../../../components/ProgressBar.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { radii, spacing } from '../../../constants/theme.js'
import { useSession } from '../../../context/ServicesContext.js'
import { selectOfflineSave } from '../../../store/storedSelectors.js'
import { useBoard } from '../BoardContext.js'

export default function OfflineSaveBanner({ style }) {
  const { eventId } = useBoard()
  const { downloads } = useSession()
  const offlineSave = useSelector(selectOfflineSave)

  if (offlineSave?.eventId !== eventId || offlineSave.phase !== 'downloading') return null

  const { completedBytes, totalBytes } = offlineSave
  return (
    <Card hasPadding={false} style={[styles.banner, style]}>
      <Icon name="download" size={18} tone="accent" />
      <View style={styles.progress}>
        <AppText variant="captionStrong">{`Saving files · ${prettyBytes(completedBytes)} of ${prettyBytes(totalBytes)}`}</AppText>
        <ProgressBar fraction={completedBytes / Math.max(totalBytes, 1)} label="Saving files for offline" />
      </View>
      <TextLink
        variant="captionStrong"
        label="Cancel"
        accessibilityLabel="Cancel saving for offline"
        onPress={downloads.cancelOfflineSave}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  progress: { flex: 1, gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.md },
})
