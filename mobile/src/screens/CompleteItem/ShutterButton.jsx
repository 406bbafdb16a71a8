// The round button that takes the photo.
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import PressableScale from '../../components/PressableScale.jsx'
import { brandColors, radii, spacing } from '../../constants/theme.js'
import { useTheme } from '../../context/ThemeContext.js'
import { useStyles } from '../../hooks/useStyles.js'

const DIAMETER = 88

export default function ShutterButton({ isReady, isSaving, onPress }) {
  const { palette } = useTheme()
  const styles = useStyles(createStyles)

  return (
    <PressableScale
      accessibilityLabel="Take photo"
      aria-busy={isSaving}
      disabled={!isReady || isSaving}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.disc, !isReady && styles.inactiveDisc]}>
        {isSaving && <ActivityIndicator color={palette.onAccent} />}
      </View>
    </PressableScale>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    ring: {
      width: DIAMETER,
      height: DIAMETER,
      padding: spacing.xs,
      borderWidth: spacing.xs,
      borderColor: palette.accent,
      borderRadius: radii.pill,
    },
    disc: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: brandColors.white },
    inactiveDisc: { backgroundColor: palette.surfaceVariant },
  })
