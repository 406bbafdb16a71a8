// One event and the user's role in it.
import { useSelector } from 'react-redux'
import Label from '../../components/Label.jsx'
import ListRow from '../../components/ListRow.jsx'
import { ROLE_LABELS } from '../../constants/roles.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { selectCurrentMember } from '../../store/storedSelectors.js'

export default function RoleRow({ event }) {
  const role = useSelector((state) => selectCurrentMember(state, event.id)?.role)
  const isTextLarge = useLargeText()
  const roleLabel = ROLE_LABELS[role]

  return (
    <ListRow
      accessible
      accessibilityLabel={`${event.name}, ${roleLabel}`}
      icon="calendar"
      title={event.name}
      subtitle={isTextLarge && roleLabel}
      trailing={!isTextLarge && <Label text={roleLabel} tone={role === 'producer' ? 'accent' : 'neutral'} />}
    />
  )
}
