// Shown between sign-in and the first read of the profile, which decides whether the password must be changed.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import BrandMark from '../../components/BrandMark.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import TextLink from '../../components/TextLink.jsx'
import { formColumn, sizes, spacing } from '../../constants/theme.js'
import { useClient } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { selectProfileLoadState } from '../../store/storedSelectors.js'

export default function AccountLoadingScreen() {
  const client = useClient()
  const { showError } = useSnackbar()
  const loadState = useSelector(selectProfileLoadState)

  return (
    <Screen>
      <View style={styles.header}>
        <BrandMark size={sizes.touchTarget} />
        <TextLink label="Sign out" onPress={() => client.signOut().catch(showError)} />
      </View>
      {/* A read that succeeded and found no profile means that the organizer deleted the user. */}
      <LoadStateView loadState={loadState === 'ready' ? 'noAccess' : loadState} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { ...formColumn, flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
})
