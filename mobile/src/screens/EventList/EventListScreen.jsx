// Event List: the user's ongoing, upcoming and past events.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import LoadStateView from '../../components/LoadStateView.jsx'
import OfflineBanner from '../../components/OfflineBanner.jsx'
import Screen from '../../components/Screen.jsx'
import UnsentBanner from '../../components/UnsentBanner.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import { selectEventsLoadState } from '../../store/storedSelectors.js'
import EventListHeader from './EventListHeader.jsx'
import EventSections from './EventSections.jsx'

export default function EventListScreen() {
  const loadState = useSelector(selectEventsLoadState)
  const isReady = loadState === 'ready'

  return (
    <Screen>
      <View style={styles.top}>
        <EventListHeader />
        {isReady && <OfflineBanner style={styles.banner} />}
        <UnsentBanner style={styles.banner} />
      </View>
      {isReady ? <EventSections /> : <LoadStateView loadState={loadState} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { ...formColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  banner: { marginTop: spacing.sm },
})
