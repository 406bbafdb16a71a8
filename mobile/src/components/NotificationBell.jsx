// The header button that opens Notifications and shows the unread count.
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectUnreadCount } from '../store/optimisticSelectors.js'
import IconButton from './IconButton.jsx'

export default function NotificationBell() {
  const navigation = useNavigation()
  const unreadCount = useSelector(selectUnreadCount)
  const label = unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'

  return (
    <IconButton
      icon="bell"
      label={label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('NotificationList')}
    />
  )
}
