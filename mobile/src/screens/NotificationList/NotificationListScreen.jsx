// Notifications: assignments, mentions and attention alerts, whatever the push settings are.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import LoadStateView from '../../components/LoadStateView.jsx'
import OfflineBanner from '../../components/OfflineBanner.jsx'
import Screen from '../../components/Screen.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import TextLink from '../../components/TextLink.jsx'
import { formColumn, spacing } from '../../constants/theme.js'
import { useSession } from '../../context/ServicesContext.js'
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js'
import { selectUnreadCount } from '../../store/optimisticSelectors.js'
import { selectNotificationsState } from '../../store/storedSelectors.js'
import NotificationFeed from './NotificationFeed.jsx'

export default function NotificationListScreen() {
  const { queue } = useSession()
  const { runTask } = useExclusiveTask()
  const { loadState, hasMore } = useSelector(selectNotificationsState)
  const hasUnread = useSelector(selectUnreadCount) > 0

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        {hasUnread && <TextLink label="Mark all read" onPress={() => runTask(queue.markAllNotificationsRead)} />}
      </ScreenHeader>
      {loadState === 'ready' ? (
        <>
          <View style={styles.column}>
            <OfflineBanner style={styles.banner} />
          </View>
          <NotificationFeed hasMore={hasMore} />
        </>
      ) : (
        <LoadStateView loadState={loadState} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { ...formColumn, paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.xs },
})
