// The tinted card that shows a completion, confirmed or pending.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import StoredImage from '../../../components/StoredImage.jsx'
import { radii, spacing } from '../../../constants/theme.js'
import { useTheme } from '../../../context/ThemeContext.js'
import { useOpenImage } from '../useOpenImage.js'

/** `photo` is a stored or staged file, or null. `children` follow the title. */
export default function CompletionLayout({ tone, title, photo, photoSize, children }) {
  const { palette } = useTheme()
  const openImage = useOpenImage()

  return (
    <View style={[styles.card, { backgroundColor: palette.tones[tone].tint }]}>
      {photo && (
        <PressableScale accessibilityLabel="Open the completion photo" onPress={() => openImage(photo)}>
          <StoredImage
            storageKey={photo.thumbnailKey}
            path={photo.thumbnailPath}
            label="Completion photo"
            size={photoSize}
          />
        </PressableScale>
      )}
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: 10,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
})
