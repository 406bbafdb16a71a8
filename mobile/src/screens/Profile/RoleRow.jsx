// One event and the user's role in it.
import { useSelector } from 'react-redux'
import Label from '../../components/Label.jsx'
import ListRow from '../../components/ListRow.jsx'
import { ROLE_LABELS } from '../../constants/roles.js'
import { selectCurrentMember } from '../../store/storedSelectors.js'

export default function RoleRow({ event }) {
  const role = useSelector((state) => selectCurrentMember(state, event.id)?.role)

  return (
    <ListRow
      accessible
      accessibilityLabel={`${event.name}, ${ROLE_LABELS[role]}`}
      icon="calendar"
      title={event.name}
      trailing={<Label text={ROLE_LABELS[role]} tone={role === 'producer' ? 'accent' : 'neutral'} />}
    />
  )
}
