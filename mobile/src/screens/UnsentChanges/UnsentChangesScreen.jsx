// Unsent Changes: everything that the user did on this phone and the team cannot see yet.
import { useSelector } from 'react-redux'
import EmptyView from '../../components/EmptyView.jsx'
import FailedActionCard from '../../components/FailedActionCard.jsx'
import Screen from '../../components/Screen.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import SectionedList from '../../components/SectionedList.jsx'
import { selectCompletionDrafts } from '../../store/photoDrafts.js'
import { selectUnsentActions } from '../../store/queueSelectors.js'
import CompletionDraftCard from './CompletionDraftCard.jsx'
import PendingActionCard from './PendingActionCard.jsx'

// The keys reset a recycled card's state, so that an open menu never moves to another action.
function renderRecord(record, sectionKey) {
  if (sectionKey === 'failed') return <FailedActionCard key={record.id} action={record} />
  if (sectionKey === 'pending') return <PendingActionCard key={record.id} action={record} />
  return <CompletionDraftCard draft={record} />
}

export default function UnsentChangesScreen() {
  const actions = useSelector(selectUnsentActions)
  const drafts = useSelector(selectCompletionDrafts)

  const isEmpty = actions.length + drafts.length === 0
  const sections = [
    { key: 'failed', title: 'Needs your review', records: actions.filter((action) => action.failure) },
    { key: 'drafts', title: 'Not confirmed yet', records: drafts.map((draft) => ({ ...draft, id: draft.itemId })) },
    { key: 'pending', title: 'Waiting to send', records: actions.filter((action) => !action.failure) },
  ]

  return (
    <Screen>
      <ScreenHeader title="Unsent changes" subtitle={!isEmpty && 'Saved on this phone'} />
      {isEmpty ? (
        <EmptyView
          icon="check-circle"
          title="Everything is sent"
          message="Changes you make without a connection wait here until they reach your team."
        />
      ) : (
        <SectionedList sections={sections} renderRecord={renderRecord} />
      )}
    </Screen>
  )
}
