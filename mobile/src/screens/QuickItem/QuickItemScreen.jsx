// Lets a producer add an item that was found on the floor.
import { canApplyAction } from '@rigday/domain'
import { useSelector } from 'react-redux'
import EmptyView from '../../components/EmptyView.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import { useOpenBoard } from '../../hooks/useOpenBoard.js'
import { selectBoardLoadState, selectCurrentMember, selectEvent } from '../../store/storedSelectors.js'
import QuickItemForm from './QuickItemForm.jsx'

export default function QuickItemScreen({ route }) {
  const { eventId } = route.params
  useOpenBoard(eventId)
  const loadState = useSelector((state) => selectBoardLoadState(state, eventId))
  const event = useSelector((state) => selectEvent(state, eventId))
  const member = useSelector((state) => selectCurrentMember(state, eventId))

  function renderContent() {
    if (loadState !== 'ready') return <LoadStateView loadState={loadState} />
    if (canApplyAction('createQuickItem', member)) return <QuickItemForm event={event} />
    return (
      <EmptyView
        icon="lock"
        tone="todo"
        title="Only producers add quick items"
        message="Ask a producer of this event to add it."
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Quick item" subtitle={event?.name} />
      {renderContent()}
    </Screen>
  )
}
