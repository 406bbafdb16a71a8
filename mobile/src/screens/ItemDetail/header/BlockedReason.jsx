// What a blocked item is waiting for.
import { StyleSheet, View } from 'react-native'
import Icon from '../../../components/Icon.jsx'
import { radii, spacing } from '../../../constants/theme.js'
import { useStyles } from '../../../hooks/useStyles.js'
import TextPreview from './TextPreview.jsx'

export default function BlockedReason({ text, onMorePress }) {
  const styles = useStyles(createStyles)

  return (
    <View style={styles.box}>
      <Icon name="slash" size={16} tone="error" style={styles.icon} />
      <View style={styles.text}>
        <TextPreview variant="captionStrong" tone="error" text={text} onMorePress={onMorePress} />
      </View>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: 10,
      borderRadius: radii.control,
      backgroundColor: palette.tones.error.tint,
    },
    icon: { margin: 1 },
    text: { flex: 1 },
  })
