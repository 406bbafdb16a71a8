// One item: its header, five tabs and the status buttons.
import { useSelector } from 'react-redux'
import Screen from '../../components/Screen.jsx'
import { useItemLoadState } from '../../hooks/useItemLoadState.js'
import { useOpenItem } from '../../hooks/useOpenItem.js'
import { selectCurrentMember } from '../../store/storedSelectors.js'
import ItemHeader from './header/ItemHeader.jsx'
import ItemActionBar from './ItemActionBar.jsx'
import ItemProvider from './ItemProvider.jsx'
import ItemTabs from './ItemTabs.jsx'
import ItemUnavailableView from './ItemUnavailableView.jsx'

export default function ItemDetailScreen({ route }) {
  const { eventId, itemId } = route.params
  const loadState = useItemLoadState(eventId, itemId)
  const role = useSelector((state) => selectCurrentMember(state, eventId)?.role)
  useOpenItem(eventId, itemId)

  return (
    <Screen>
      {loadState === 'ready' ? (
        // The key closes a sheet that was opened for another item or under another role.
        <ItemProvider key={`${itemId}/${role}`} eventId={eventId} itemId={itemId}>
          <ItemHeader />
          <ItemTabs />
          <ItemActionBar />
        </ItemProvider>
      ) : (
        <ItemUnavailableView eventId={eventId} itemId={itemId} loadState={loadState} />
      )}
    </Screen>
  )
}
