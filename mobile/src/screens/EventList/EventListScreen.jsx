// Event List: the user's ongoing, upcoming and past events.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import UnsentBanner from '../../components/UnsentBanner.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import { selectEventsLoadState } from '../../store/storedSelectors.js'
import EventListHeader from './EventListHeader.jsx'
import EventSections from './EventSections.jsx'

export default function EventListScreen() {
  const loadState = useSelector(selectEventsLoadState)

  return (
    <Screen>
      <View style={styles.top}>
        <EventListHeader />
        <UnsentBanner style={styles.banner} />
      </View>
      {loadState === 'ready' ? <EventSections /> : <LoadStateView loadState={loadState} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { ...formColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  banner: { marginTop: spacing.sm },
})
