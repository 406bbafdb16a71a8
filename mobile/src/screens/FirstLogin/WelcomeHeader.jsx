// The top of First Login: Sign out, the logo and the greeting.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import BrandMark from '../../components/BrandMark.jsx'
import TextLink from '../../components/TextLink.jsx'
import { credentialsColumn } from '../../constants/credentialsColumn.js'
import { maxFontScales, spacing } from '../../constants/theme.js'
import { useSignOut } from '../../hooks/useSignOut.js'
import { selectProfile } from '../../store/optimisticSelectors.js'
import { getFirstName } from '../../utils/text.js'

export default function WelcomeHeader() {
  const profile = useSelector(selectProfile)
  const { signOut } = useSignOut()

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <View style={styles.logo}>
          <BrandMark size={56} />
        </View>
        <TextLink label="Sign out" onPress={signOut} />
      </View>
      <AppText variant="display" accessibilityRole="header" maxFontSizeMultiplier={maxFontScales.fixedBar}>
        Welcome, {getFirstName(profile.displayName)}
      </AppText>
      <AppText color="textMuted">Choose your own password to replace the one your organizer gave you.</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { ...credentialsColumn, gap: spacing.xs, paddingTop: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  logo: { marginTop: spacing.xxl + spacing.lg, marginBottom: spacing.md },
})
