// Complete Item: take a photo, add a note and confirm.
import { useSelector } from 'react-redux'
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import Screen from '../../components/Screen.jsx'
import DarkThemeScope from '../../context/DarkThemeScope.jsx'
import { useOpenBoard } from '../../hooks/useOpenBoard.js'
import { selectDraft } from '../../store/draftsSlice.js'
import { selectItem } from '../../store/optimisticSelectors.js'
import { getCompletionDraftKey } from '../../store/photoDrafts.js'
import { selectItemLoadState } from '../../store/storedSelectors.js'
import CompletionHeader from './CompletionHeader.jsx'
import { canStartCompletion } from './completionRules.js'
import CompletionSteps from './CompletionSteps.jsx'

const DONE_TEXTS = { title: 'Already completed', message: 'There is nothing left to do on this item.' }
const PENDING_TEXTS = { title: 'Completion saved', message: 'Your team sees it as soon as it is sent.' }

export default function CompleteItemScreen({ navigation, route }) {
  const { eventId, itemId } = route.params
  useOpenBoard(eventId)
  const item = useSelector((state) => selectItem(state, eventId, itemId))
  const loadState = useSelector((state) => (item ? 'ready' : selectItemLoadState(state, eventId, itemId)))
  const draft = useSelector((state) => selectDraft(state, getCompletionDraftKey(itemId)))

  const backButton = <Button variant="secondary" label="Go back" onPress={navigation.goBack} />

  // A draft stays on screen whatever happens to its item, because it may hold the only copy of a photo.
  return (
    <DarkThemeScope>
      <Screen>
        {draft || canStartCompletion(item) ? (
          <CompletionSteps item={item} loadState={loadState} savedDraft={draft} />
        ) : (
          <>
            <CompletionHeader itemTitle={item?.title} />
            {item ? (
              <EmptyView icon="check-circle" {...(item.pendingCompletion ? PENDING_TEXTS : DONE_TEXTS)}>
                {backButton}
              </EmptyView>
            ) : (
              <LoadStateView loadState={loadState}>{backButton}</LoadStateView>
            )}
          </>
        )}
      </Screen>
    </DarkThemeScope>
  )
}
