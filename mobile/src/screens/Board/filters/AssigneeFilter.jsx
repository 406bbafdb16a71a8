// Filters by assignee: Me, the busiest members and Unassigned as chips, and everyone in a searchable sheet.
import { useState } from 'react'
import { useSelector } from 'react-redux'
import Chip from '../../../components/Chip.jsx'
import ChipSelect from '../../../components/ChipSelect.jsx'
import MemberPickerSheet from '../../../components/MemberPickerSheet.jsx'
import { UNASSIGNED_ID } from '../../../store/board/filters.js'
import { rankByUsage } from '../../../store/board/usageRanking.js'
import { selectMembers, selectMembersById, selectUserId } from '../../../store/storedSelectors.js'
import { useBoard } from '../BoardContext.js'
import { getAssigneeLabel } from './filterOptions.js'

const SUGGESTED_MEMBER_COUNT = 2

export default function AssigneeFilter({ items, assigneeIds, onChange }) {
  const { eventId } = useBoard()
  const userId = useSelector(selectUserId)
  const memberCount = useSelector((state) => selectMembers(state, eventId).length)
  const membersById = useSelector((state) => selectMembersById(state, eventId))
  const [rankedIds] = useState(() => rankByUsage(items, 'assigneeIds'))
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  const suggestedIds = rankedIds.filter((id) => id !== userId && membersById[id]).slice(0, SUGGESTED_MEMBER_COUNT)
  const shownIds = new Set([userId, ...suggestedIds, UNASSIGNED_ID, ...assigneeIds])
  const options = [...shownIds].map((id) => ({ value: id, label: getAssigneeLabel(id, { userId, membersById }) }))

  function saveMembers(userIds) {
    onChange(assigneeIds.includes(UNASSIGNED_ID) ? [...userIds, UNASSIGNED_ID] : userIds)
    setIsPickerOpen(false)
  }

  return (
    <ChipSelect title="Assignee" options={options} selectedValues={assigneeIds} onChange={onChange}>
      {memberCount > suggestedIds.length + 1 && (
        <Chip label={`All ${memberCount} people…`} onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <MemberPickerSheet
          eventId={eventId}
          initialUserIds={assigneeIds}
          hasAssigneeLimit={false}
          onSave={saveMembers}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipSelect>
  )
}
