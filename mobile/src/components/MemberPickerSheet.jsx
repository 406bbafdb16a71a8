// Chooses members of an event.
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { safeParse } from 'valibot'
import { assigneeIdsSchema } from '@rigday/domain'
import { ROLE_LABELS } from '../constants/roles.js'
import { selectMembers } from '../store/storedSelectors.js'
import { formatCount } from '../utils/text.js'
import Avatar from './Avatar.jsx'
import MultiSelectSheet from './MultiSelectSheet.jsx'

const getSaveLabel = (count) => `Save · ${count === 0 ? 'nobody' : formatCount(count, 'person', 'people')}`
const getAssigneeLimitError = (userIds) => safeParse(assigneeIdsSchema, userIds).issues?.[0].message

/** Calls `onSave(userIds)`. Ids in `initialUserIds` that are no longer members are left out. */
export default function MemberPickerSheet({
  eventId,
  title = 'Assignees',
  initialUserIds,
  hasAssigneeLimit = true,
  ...sheetProps
}) {
  const members = useSelector((state) => selectMembers(state, eventId))

  const options = useMemo(
    () =>
      members.map((member) => ({
        value: member.userId,
        label: member.displayName,
        subtitle: ROLE_LABELS[member.role],
        leading: <Avatar member={member} size={40} />,
      })),
    [members],
  )

  return (
    <MultiSelectSheet
      title={title}
      searchPlaceholder="Search people"
      options={options}
      initialValues={initialUserIds.filter((userId) => members.some((member) => member.userId === userId))}
      getSaveLabel={getSaveLabel}
      getLimitError={hasAssigneeLimit ? getAssigneeLimitError : undefined}
      {...sheetProps}
    />
  )
}
