// The top of Event List: the greeting, and the ways to Notifications and Profile.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Avatar from '../../components/Avatar.jsx'
import NotificationBell from '../../components/NotificationBell.jsx'
import PressableScale from '../../components/PressableScale.jsx'
import { OFFLINE_MESSAGE } from '../../constants/connection.js'
import { maxFontScales, sizes, spacing } from '../../constants/theme.js'
import { selectProfile } from '../../store/optimisticSelectors.js'
import { selectAccountConnection } from '../../store/storedSelectors.js'
import { getFirstName } from '../../utils/text.js'

export default function EventListHeader() {
  const navigation = useNavigation()
  const profile = useSelector(selectProfile)
  const isOffline = useSelector(selectAccountConnection) === 'offline'

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {isOffline ? (
          <AppText variant="captionStrong" tone="warning" maxFontSizeMultiplier={maxFontScales.fixedBar}>
            {OFFLINE_MESSAGE}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixedBar}>
            Hello, {getFirstName(profile.displayName)}
          </AppText>
        )}
        <AppText variant="display" accessibilityRole="header" maxFontSizeMultiplier={maxFontScales.fixedBar}>
          Your events
        </AppText>
      </View>
      <NotificationBell />
      <PressableScale accessibilityLabel="Profile" onPress={() => navigation.navigate('Profile')}>
        <Avatar member={{ ...profile, userId: profile.id }} size={sizes.touchTarget} />
      </PressableScale>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  titles: { flex: 1 },
})
