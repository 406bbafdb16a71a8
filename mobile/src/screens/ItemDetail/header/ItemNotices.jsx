// What the user must know about the item's connection and unsent work, in the compact header too.
import { useNavigation } from '@react-navigation/native'
import Banner from '../../../components/Banner.jsx'
import FailedActionCard from '../../../components/FailedActionCard.jsx'
import OfflineBanner from '../../../components/OfflineBanner.jsx'
import { formatCount } from '../../../utils/text.js'
import { useItemContext } from '../ItemContext.js'
import PendingCompletionCard from './PendingCompletionCard.jsx'

export default function ItemNotices({ failedItemActions, failedRecordCount }) {
  const navigation = useNavigation()
  const { item } = useItemContext()
  const { pendingCompletion } = item
  const isCompletionPending =
    pendingCompletion && !failedItemActions.some(({ id }) => id === pendingCompletion.actionId)

  return (
    <>
      <OfflineBanner eventId={item.eventId} />
      {failedItemActions.map((action) => (
        <FailedActionCard key={action.id} action={action} isOnItemScreen />
      ))}
      {failedRecordCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(failedRecordCount, 'change was', 'changes were')} not sent`}
          actionLabel="View"
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      {isCompletionPending && <PendingCompletionCard {...pendingCompletion} />}
    </>
  )
}
