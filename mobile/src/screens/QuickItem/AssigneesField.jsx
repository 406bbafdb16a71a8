// The quick item's assignees.
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useSelector } from 'react-redux'
import AvatarGroup from '../../components/AvatarGroup.jsx'
import FieldSection from '../../components/FieldSection.jsx'
import ListRow from '../../components/ListRow.jsx'
import MemberPickerSheet from '../../components/MemberPickerSheet.jsx'
import RowGroup from '../../components/RowGroup.jsx'
import { selectMembersById } from '../../store/storedSelectors.js'

const MAX_NAME_COUNT = 2

function getSummary(assignees) {
  const names = assignees.map((member) => member.displayName)
  if (names.length === 0) return 'Add people'
  return names.length <= MAX_NAME_COUNT ? names.join(', ') : `${names.length} people`
}

export default function AssigneesField({ control, eventId }) {
  const { field, fieldState } = useController({ control, name: 'assigneeIds' })
  const membersById = useSelector((state) => selectMembersById(state, eventId))
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const assignees = field.value.map((userId) => membersById[userId]).filter(Boolean)
  const summary = getSummary(assignees)

  function saveAssignees(userIds) {
    field.onChange(userIds)
    setIsPickerOpen(false)
  }

  return (
    <FieldSection title="Assignees" error={fieldState.error}>
      <RowGroup>
        <ListRow
          hasChevron
          icon={assignees.length === 0 && 'user-plus'}
          leading={<AvatarGroup members={assignees} />}
          title={summary}
          accessibilityLabel={`Assignees: ${summary}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <MemberPickerSheet
          eventId={eventId}
          initialUserIds={field.value}
          onSave={saveAssignees}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldSection>
  )
}
