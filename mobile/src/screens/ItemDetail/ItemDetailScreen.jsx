// One item: its header, five tabs and the status buttons.
import Screen from '../../components/Screen.jsx'
import { useItemLoadState } from '../../hooks/useItemLoadState.js'
import { useOpenItem } from '../../hooks/useOpenItem.js'
import ItemHeader from './header/ItemHeader.jsx'
import ItemActionBar from './ItemActionBar.jsx'
import ItemProvider from './ItemProvider.jsx'
import ItemTabs from './ItemTabs.jsx'
import ItemUnavailableView from './ItemUnavailableView.jsx'

export default function ItemDetailScreen({ route }) {
  const { eventId, itemId } = route.params
  const loadState = useItemLoadState(eventId, itemId)
  useOpenItem(eventId, itemId)

  return (
    <Screen>
      {loadState === 'ready' ? (
        <ItemProvider key={itemId} eventId={eventId} itemId={itemId}>
          <ItemHeader />
          <ItemTabs />
          <ItemActionBar />
        </ItemProvider>
      ) : (
        <ItemUnavailableView eventId={eventId} loadState={loadState} />
      )}
    </Screen>
  )
}
