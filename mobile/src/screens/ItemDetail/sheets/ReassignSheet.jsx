// Changes the item's assignees.
import MemberPickerSheet from '../../../components/MemberPickerSheet.jsx'
import { useActionForm } from '../useActionForm.js'

/** `baseItem` is the item as it was on screen when the sheet opened. */
export default function ReassignSheet({ baseItem, onClose }) {
  const { errorMessage, submitAction } = useActionForm()
  const initialIds = baseItem.assigneeIds

  function saveAssignees(assigneeIds) {
    const isUnchanged = assigneeIds.length === initialIds.length && assigneeIds.every((id) => initialIds.includes(id))
    if (isUnchanged) onClose()
    else submitAction('assignItem', { assigneeIds }, { baseVersion: baseItem.version, onSaved: onClose })
  }

  return (
    <MemberPickerSheet
      eventId={baseItem.eventId}
      initialUserIds={initialIds}
      saveError={errorMessage}
      onSave={saveAssignees}
      onClose={onClose}
    />
  )
}
