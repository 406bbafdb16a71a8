// Up to three overlapping avatars, then the number of the others.
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import AppText from './AppText.jsx'
import Avatar from './Avatar.jsx'

const MAX_AVATAR_COUNT = 3
const AVATAR_SIZE = 28

export default function AvatarGroup({ members }) {
  const styles = useStyles(createStyles)
  const hiddenCount = members.length - MAX_AVATAR_COUNT

  if (members.length === 0) return null
  return (
    <View aria-hidden style={styles.group}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
        // Index keys let a recycled list row reuse its views.
        <View key={index} style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar member={member} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.ring, styles.overlap]}>
          <View style={styles.remainder}>
            <AppText variant="label" color="textMuted" allowFontScaling={false}>{`+${hiddenCount}`}</AppText>
          </View>
        </View>
      )}
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row' },
    ring: { padding: 2, borderRadius: radii.pill, backgroundColor: palette.surface },
    overlap: { marginLeft: -5 },
    remainder: {
      minWidth: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: palette.surfaceVariant,
    },
  })
