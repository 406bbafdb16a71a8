// Profile: the user's name and roles, their settings, unsent changes and Sign out.
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Avatar from '../../components/Avatar.jsx'
import Screen from '../../components/Screen.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import SectionHeading from '../../components/SectionHeading.jsx'
import SegmentedControl from '../../components/SegmentedControl.jsx'
import { formColumn, maxFontScales, spacing } from '../../constants/theme.js'
import { useTheme } from '../../context/ThemeContext.js'
import { useBottomPadding } from '../../hooks/useBottomPadding.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { selectProfile } from '../../store/optimisticSelectors.js'
import AccountActions from './AccountActions.jsx'
import NotificationToggles from './NotificationToggles.jsx'
import PushPermissionBanner from './PushPermissionBanner.jsx'
import RoleList from './RoleList.jsx'

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

export default function ProfileScreen() {
  const { appearance, setAppearance } = useTheme()
  const paddingBottom = useBottomPadding()
  const isTextLarge = useLargeText()
  const profile = useSelector(selectProfile)

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.identity, !isTextLarge && styles.identityRow]}>
          <Avatar member={{ ...profile, userId: profile.id }} size={64} />
          <View style={styles.names}>
            <AppText variant="title" maxFontSizeMultiplier={maxFontScales.fixedBar}>
              {profile.displayName}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {profile.email}
            </AppText>
          </View>
        </View>

        <SectionHeading title="Your roles" style={styles.sectionStart} />
        <RoleList />

        <SectionHeading title="Notify me about" style={styles.sectionStart} />
        <PushPermissionBanner />
        <NotificationToggles preferences={profile.notificationPreferences} />

        <SectionHeading title="Appearance" style={styles.sectionStart} />
        <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />

        <AccountActions style={styles.sectionStart} />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { ...formColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  identity: { gap: spacing.lg },
  identityRow: { flexDirection: 'row', alignItems: 'center' },
  names: { flexShrink: 1 },
  sectionStart: { marginTop: spacing.md },
})
