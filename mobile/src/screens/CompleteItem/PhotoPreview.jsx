// The completion photo, filling the height that the note leaves, or a panel that says there is none.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import IconTile from '../../components/IconTile.jsx'
import StoredImage from '../../components/StoredImage.jsx'
import { radii, spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'

const MIN_HEIGHT = 160

/** `isCollapsible` lets the preview shrink to nothing, to keep the note above the keyboard. */
export default function PhotoPreview({ file, isCollapsible }) {
  const styles = useStyles(createStyles)
  const frameStyle = [styles.frame, !isCollapsible && styles.minimumHeight]

  if (file) return <StoredImage path={file.path} label="Completion photo" contentFit="contain" style={frameStyle} />
  return (
    <View style={frameStyle}>
      <IconTile icon="camera-off" size={56} />
      <AppText color="textMuted">No photo</AppText>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
    minimumHeight: { minHeight: MIN_HEIGHT },
  })
