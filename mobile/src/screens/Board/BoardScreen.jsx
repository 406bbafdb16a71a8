// The production board of one event.
import { useSelector } from 'react-redux'
import Button from '../../components/Button.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import { useOpenBoard } from '../../hooks/useOpenBoard.js'
import { selectItems } from '../../store/optimisticSelectors.js'
import { selectBoardLoadState, selectCurrentMember } from '../../store/storedSelectors.js'
import BoardHeader from './BoardHeader.jsx'
import BoardPlaceholder from './BoardPlaceholder.jsx'
import EmptyBoard from './EmptyBoard.jsx'
import LoadedBoard from './LoadedBoard.jsx'

export default function BoardScreen({ navigation, route }) {
  const { eventId } = route.params
  useOpenBoard(eventId)
  const loadState = useSelector((state) => selectBoardLoadState(state, eventId))
  const member = useSelector((state) => selectCurrentMember(state, eventId))
  const hasItems = useSelector((state) => selectItems(state, eventId).length > 0)

  if (loadState === 'ready' && hasItems) {
    return (
      <Screen>
        <LoadedBoard key={eventId} eventId={eventId} member={member} />
      </Screen>
    )
  }

  function renderState() {
    if (loadState === 'ready') return <EmptyBoard eventId={eventId} member={member} />
    if (loadState === 'loading') return <BoardPlaceholder />
    return (
      <LoadStateView loadState={loadState}>
        {loadState === 'noAccess' && <Button label="See your events" onPress={navigation.popToTop} />}
      </LoadStateView>
    )
  }

  return (
    <Screen>
      <BoardHeader eventId={eventId} isLoaded={loadState === 'ready'} />
      {renderState()}
    </Screen>
  )
}
