// Adds a checklist entry, or renames or deletes an existing one.
import { useState } from 'react'
import BottomSheet from '../../../components/BottomSheet.jsx'
import Button from '../../../components/Button.jsx'
import TextField from '../../../components/TextField.jsx'
import TextLink from '../../../components/TextLink.jsx'
import { useServices } from '../../../context/ServicesContext.js'
import { confirmDeletion } from '../confirmDeletion.js'
import { useActionForm } from '../useActionForm.js'

/** Takes the `entry` to change, or else the `sortOrder` of a new one and `onAdded`. */
export default function ChecklistEntrySheet({ entry, sortOrder, onAdded, onClose }) {
  const { createId, dialogs } = useServices()
  const { errorMessage, clearError, submitAction, confirmClose } = useActionForm()
  const initialText = entry?.text ?? ''
  const [text, setText] = useState(initialText)
  const isChanged = text.trim() !== initialText

  function changeText(newText) {
    clearError()
    setText(newText)
  }

  function addEntry() {
    function closeAndReport() {
      onClose()
      onAdded()
    }
    submitAction('addChecklistEntry', { entryId: createId(), text, sortOrder }, { onSaved: closeAndReport })
  }

  function renameEntry() {
    if (isChanged) submitAction('renameChecklistEntry', { entryId: entry.id, text }, { onSaved: onClose })
    else onClose()
  }

  async function deleteEntry() {
    const isConfirmed = await confirmDeletion(dialogs, 'entry', `“${entry.text}” leaves the checklist for everyone.`)
    if (isConfirmed) submitAction('deleteChecklistEntry', { entryId: entry.id }, { onSaved: onClose })
  }

  async function closeSheet() {
    if (await confirmClose(isChanged ? text : '')) onClose()
  }

  const saveEntry = entry ? renameEntry : addEntry
  return (
    <BottomSheet
      title={entry ? 'Rename entry' : 'New entry'}
      headerAction={entry && <TextLink tone="error" label="Delete entry" onPress={deleteEntry} />}
      footer={<Button label="Save" onPress={saveEntry} />}
      onClose={closeSheet}
    >
      <TextField
        autoFocus
        multiline
        label="What needs doing?"
        value={text}
        error={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={saveEntry}
      />
    </BottomSheet>
  )
}
