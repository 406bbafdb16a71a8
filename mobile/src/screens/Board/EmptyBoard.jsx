// The board of an event in which the user can see no item.
import { useNavigation } from '@react-navigation/native'
import { canApplyAction, canReadAllItems } from '@rigday/domain'
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'

const MESSAGE = 'Items are added on the web.'
const VENDOR_MESSAGE = `${MESSAGE} You will see the ones assigned to you.`

export default function EmptyBoard({ eventId, member }) {
  const navigation = useNavigation()

  return (
    <EmptyView icon="clipboard" title="No items yet." message={canReadAllItems(member) ? MESSAGE : VENDOR_MESSAGE}>
      {canApplyAction('createQuickItem', member) && (
        <Button label="Add quick item" icon="plus" onPress={() => navigation.navigate('QuickItem', { eventId })} />
      )}
    </EmptyView>
  )
}
