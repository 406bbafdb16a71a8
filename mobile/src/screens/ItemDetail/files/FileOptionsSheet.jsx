// The menu of a file that the user uploaded.
import { isCurrentCompletionPhoto } from '@rigday/domain'
import OptionSheet from '../../../components/OptionSheet.jsx'
import { useServices } from '../../../context/ServicesContext.js'
import { getErrorMessage } from '../../../utils/errorMessages.js'
import { confirmDeletion } from '../confirmDeletion.js'
import { useItemContext } from '../ItemContext.js'

export default function FileOptionsSheet({ file, onClose }) {
  const { dialogs } = useServices()
  const { item, enqueueAction } = useItemContext()
  const isInUse = isCurrentCompletionPhoto(item, file)

  async function deleteFile() {
    const isConfirmed = await confirmDeletion(dialogs, 'file', `“${file.name}” leaves the item for everyone.`)
    if (isConfirmed) await enqueueAction('deleteFile', { fileId: file.id })
  }

  const deleteOption = {
    label: 'Delete file',
    subtitle: isInUse ? getErrorMessage({ reason: 'completion_photo_in_use' }) : null,
    icon: 'trash-2',
    isDestructive: true,
    disabled: isInUse,
    onSelect: deleteFile,
  }
  return <OptionSheet title={file.name} options={[deleteOption]} onClose={onClose} />
}
