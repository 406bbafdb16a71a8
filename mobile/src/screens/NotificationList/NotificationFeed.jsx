// The paged list of notifications, or the message that there are none.
import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import EmptyView from '../../components/EmptyView.jsx'
import SectionedList from '../../components/SectionedList.jsx'
import { useSession } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useNow } from '../../hooks/useNow.js'
import { getNotificationRoute } from '../../navigation/notificationRoute.js'
import { selectNotifications } from '../../store/optimisticSelectors.js'
import { selectEvents } from '../../store/storedSelectors.js'
import NextPageNotice from './NextPageNotice.jsx'
import NotificationCard from './NotificationCard.jsx'
import { formatNotificationTime, getNotificationSections } from './notificationSections.js'

export default function NotificationFeed({ hasMore }) {
  const navigation = useNavigation()
  const session = useSession()
  const { showError } = useSnackbar()
  const notifications = useSelector(selectNotifications)
  const events = useSelector(selectEvents)
  const nowMs = useNow()
  const [phoneTimeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone)

  const timeContext = useMemo(() => ({ events, phoneTimeZone, nowMs }), [events, phoneTimeZone, nowMs])
  const sections = useMemo(() => getNotificationSections(notifications, timeContext), [notifications, timeContext])

  function openNotification(notification) {
    const { name, params } = getNotificationRoute(notification)
    navigation.navigate(name, params)
    if (!notification.read) session.queue.markNotificationRead(notification.id).catch(showError)
  }

  function renderNotification(notification) {
    return (
      <NotificationCard
        notification={notification}
        time={formatNotificationTime(notification, timeContext)}
        onPress={() => openNotification(notification)}
      />
    )
  }

  if (notifications.length === 0) {
    return (
      <EmptyView
        icon="bell"
        title="No notifications yet"
        message="Assignments, mentions and items that need your attention will appear here."
      />
    )
  }
  return (
    <SectionedList
      sections={sections}
      renderRecord={renderNotification}
      onEndReached={() => hasMore && session.loadMoreNotifications()}
      ListFooterComponent={hasMore ? NextPageNotice : null}
    />
  )
}
