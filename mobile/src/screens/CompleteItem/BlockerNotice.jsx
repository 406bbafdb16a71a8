// Says why a completion cannot be confirmed, and what becomes of its photo and note.
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Banner from '../../components/Banner.jsx'
import { selectMembersById } from '../../store/storedSelectors.js'
import { getErrorMessage } from '../../utils/errorMessages.js'

const KEPT_EXPLANATION = 'What you see here stays in Unsent changes, under Profile, until you discard it.'
const EXPLANATIONS = {
  already_done: 'You can still add yours: a photo goes to Files, and a note becomes a comment.',
  no_access: KEPT_EXPLANATION,
  not_found: KEPT_EXPLANATION,
}

export default function BlockerNotice({ blocker, item, draft }) {
  const completerName = useSelector((state) => selectMembersById(state, draft.eventId)[item?.completedBy]?.displayName)
  const message =
    blocker === 'already_done'
      ? `${completerName ?? 'Someone else'} completed this item first`
      : getErrorMessage({ reason: blocker })

  return (
    <>
      <Banner isAlert icon="alert-triangle" message={message} />
      {EXPLANATIONS[blocker] && (
        <AppText variant="caption" color="textMuted">
          {EXPLANATIONS[blocker]}
        </AppText>
      )}
    </>
  )
}
