// A member's picture over their initials, which show while it loads and when there is none.
import { StyleSheet, View } from 'react-native'
import { Image } from 'expo-image'
import { brandColors, radii, typography } from '../constants/theme.js'
import { getInitials } from '../utils/text.js'
import AppText from './AppText.jsx'

function getAvatarColor(userId) {
  const hash = Array.from(userId).reduce((value, character) => (value * 31 + character.codePointAt(0)) % 65_521, 0)
  return brandColors.avatars[hash % brandColors.avatars.length]
}

/** `member` is `{ userId, displayName, avatarUrl }`. */
export default function Avatar({ member, size = 36 }) {
  const fontSize = Math.max(typography.label.fontSize, Math.round(size * 0.38))

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(member.userId) }]}
    >
      <AppText
        variant="label"
        allowFontScaling={false}
        style={[styles.initials, { fontSize, lineHeight: fontSize + 4 }]}
      >
        {getInitials(member.displayName)}
      </AppText>
      {member.avatarUrl ? (
        <Image source={member.avatarUrl} recyclingKey={member.userId} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
  initials: { color: brandColors.onAvatar, letterSpacing: -0.2 },
})
