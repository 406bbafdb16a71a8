// Moves the item between To do, In progress and Blocked, or hands over to Complete Item.
import { useState } from 'react'
import BottomSheet from '../../../components/BottomSheet.jsx'
import Button from '../../../components/Button.jsx'
import Checkbox from '../../../components/Checkbox.jsx'
import FieldError from '../../../components/FieldError.jsx'
import Icon from '../../../components/Icon.jsx'
import RowGroup from '../../../components/RowGroup.jsx'
import TextField from '../../../components/TextField.jsx'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import { useSnackbar } from '../../../context/SnackbarContext.js'
import { useActionForm } from '../useActionForm.js'
import { useItemCommands } from '../useItemCommands.js'
import { getStatusOptions } from './statusOptions.js'
import StatusRow from './StatusRow.jsx'
import { useUndoMove } from './useUndoMove.js'

/** `baseItem` is the item as it was on screen when the sheet opened. */
export default function ChangeStatusSheet({ baseItem, onClose }) {
  const undoMove = useUndoMove(baseItem)
  const { openCompleteItem } = useItemCommands(baseItem)
  const { showSnackbar } = useSnackbar()
  const { errorMessage, clearError, submitAction, confirmClose } = useActionForm()
  const [selectedStatus, setSelectedStatus] = useState(baseItem.status)
  const [blockedReason, setBlockedReason] = useState('')

  const isChanged = selectedStatus !== baseItem.status
  const isBlocking = isChanged && selectedStatus === 'blocked'

  function closeAndOfferUndo() {
    onClose()
    showSnackbar({
      message: `Moved to ${STATUS_APPEARANCE[selectedStatus].label}`,
      actionLabel: 'Undo',
      onAction: undoMove,
    })
  }

  function saveStatus() {
    const payload = { status: selectedStatus, blockedReason: isBlocking ? blockedReason : null }
    submitAction('changeStatus', payload, { baseVersion: baseItem.version, onSaved: closeAndOfferUndo })
  }

  function changeReason(text) {
    clearError()
    setBlockedReason(text)
  }

  async function closeSheet() {
    if (await confirmClose(blockedReason)) onClose()
  }

  async function startCompletion() {
    if (!(await confirmClose(blockedReason))) return
    onClose()
    openCompleteItem()
  }

  // The field is in the footer, which stays above the keyboard while the statuses scroll.
  const footer = (
    <>
      {isBlocking ? (
        <TextField
          label="What is it waiting for? (optional)"
          value={blockedReason}
          error={errorMessage}
          returnKeyType="done"
          onChangeText={changeReason}
          onSubmitEditing={saveStatus}
        />
      ) : (
        <FieldError message={errorMessage} />
      )}
      <Button label="Save" disabled={!isChanged} onPress={saveStatus} />
    </>
  )

  function renderOption({ status, subtitle, isAllowed }) {
    const isSelected = status === selectedStatus
    return (
      <StatusRow
        key={status}
        status={status}
        subtitle={subtitle}
        accessibilityRole="radio"
        aria-checked={isSelected}
        disabled={!isAllowed}
        trailing={
          isAllowed ? isSelected && <Checkbox isChecked isRound /> : <Icon name="lock" size={18} color="textMuted" />
        }
        onPress={() => {
          clearError()
          setSelectedStatus(status)
        }}
      />
    )
  }

  return (
    <BottomSheet title="Change status" footer={footer} onClose={closeSheet}>
      <RowGroup>
        {getStatusOptions(baseItem.status).map(renderOption)}
        <StatusRow status="done" subtitle="Opens the camera" hasChevron onPress={startCompletion} />
      </RowGroup>
    </BottomSheet>
  )
}
