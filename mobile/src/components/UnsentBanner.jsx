// Says that changes are waiting or have failed, and opens Unsent changes.
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { useDebounce } from 'use-debounce'
import { selectUnsentCounts } from '../store/queueSelectors.js'
import { selectIsOnline } from '../store/storedSelectors.js'
import { formatCount } from '../utils/text.js'
import Banner from './Banner.jsx'

// On a good network a change is sent sooner than this, and the banner would only make the list jump.
const ONLINE_DELAY_MS = 3000

export default function UnsentBanner({ style }) {
  const navigation = useNavigation()
  const { pendingCount, failedCount } = useSelector(selectUnsentCounts)
  const isOnline = useSelector(selectIsOnline)
  const [isDelayed] = useDebounce(pendingCount > 0, ONLINE_DELAY_MS)
  const openUnsentChanges = () => navigation.navigate('UnsentChanges')

  if (failedCount > 0) {
    const message = `${formatCount(failedCount, 'change needs', 'changes need')} your review`
    return <Banner tone="error" message={message} actionLabel="View" onPress={openUnsentChanges} style={style} />
  }
  if (pendingCount === 0 || (isOnline && !isDelayed)) return null

  const message = `${formatCount(pendingCount, 'change')} waiting to send`
  return (
    <Banner
      icon={isOnline ? 'upload-cloud' : 'cloud-off'}
      message={message}
      actionLabel="View"
      onPress={openUnsentChanges}
      style={style}
    />
  )
}
