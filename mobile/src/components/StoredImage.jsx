// A picture from the object store or from a staged file, with a placeholder until it is on the phone.
import { StyleSheet, View } from 'react-native'
import { Image } from 'expo-image'
import { radii } from '../constants/theme.js'
import { useLocalUri } from '../hooks/useLocalUri.js'
import { useStyles } from '../hooks/useStyles.js'
import Icon from './Icon.jsx'

/** Takes `storageKey` or a staged file's `path`. `size` makes it square; otherwise `style` sizes it. */
export default function StoredImage({ storageKey, path, label, size, contentFit = 'cover', style }) {
  const styles = useStyles(createStyles)
  const { uri, error } = useLocalUri({ storageKey, path })

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={error?.reason === 'network' ? 'cloud-off' : 'image'} color="textMuted" />
      )}
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.label,
      backgroundColor: palette.surfaceVariant,
      overflow: 'hidden',
    },
  })
