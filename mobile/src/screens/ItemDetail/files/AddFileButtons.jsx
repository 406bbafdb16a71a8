// Attaches a file from the camera, the library or the documents, and says why when one is refused.
import { StyleSheet, View } from 'react-native'
import Banner from '../../../components/Banner.jsx'
import Button from '../../../components/Button.jsx'
import { formColumn, spacing } from '../../../constants/theme.js'
import { useServices } from '../../../context/ServicesContext.js'
import { getErrorMessage } from '../../../utils/errorMessages.js'
import { useAddFile } from './useAddFile.js'

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'library', label: 'Library', icon: 'image' },
  { source: 'documents', label: 'Document', icon: 'paperclip' },
]

export default function AddFileButtons({ onAdded }) {
  const { permissions } = useServices()
  const { addFile, activeSource, refusal } = useAddFile(onAdded)
  const settingsLinkProps = refusal?.reason === 'camera_denied' && {
    actionLabel: 'Open Settings',
    onPress: permissions.openSettings,
  }

  return (
    <View style={styles.frame}>
      <View style={styles.buttons}>
        {SOURCES.map(({ source, label, icon }) => (
          <Button
            key={source}
            variant="secondary"
            isCompact
            icon={icon}
            label={label}
            accessibilityHint="Attaches a file to this item"
            isLoading={source === activeSource}
            onPress={() => addFile(source)}
            style={styles.button}
          />
        ))}
      </View>
      {refusal && <Banner isAlert tone="error" message={getErrorMessage(refusal)} {...settingsLinkProps} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { ...formColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.xs },
})
