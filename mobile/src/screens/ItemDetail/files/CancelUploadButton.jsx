// Takes an unsent file out of the queue. It asks first, because a photo from the camera has no other copy.
import IconButton from '../../../components/IconButton.jsx'
import { useServices, useSession } from '../../../context/ServicesContext.js'
import { useExclusiveTask } from '../../../hooks/useExclusiveTask.js'

export default function CancelUploadButton({ file }) {
  const { dialogs } = useServices()
  const { queue } = useSession()
  const { runTask } = useExclusiveTask()

  async function cancelUpload() {
    const isConfirmed = await dialogs.confirm({
      title: 'Cancel this upload?',
      message: `“${file.name}” will not be added to the item.`,
      confirmLabel: 'Cancel upload',
      cancelLabel: 'Keep uploading',
      isDestructive: true,
    })
    if (isConfirmed) await queue.discardAction(file.actionId)
  }

  return (
    <IconButton
      variant="plain"
      icon="x"
      label={`Cancel upload of ${file.name}`}
      onPress={() => runTask(cancelUpload)}
    />
  )
}
