// Why a change to a checklist entry, a comment or a file failed, with Retry and Discard.
import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import BottomSheet from '../../../components/BottomSheet.jsx'
import FailedActionCard from '../../../components/FailedActionCard.jsx'
import { selectQueuedAction } from '../../../store/queueSlice.js'

export default function FailedActionSheet({ actionId, onClose }) {
  const action = useSelector((state) => selectQueuedAction(state, actionId))
  const isResolved = !action?.failure

  useEffect(() => {
    if (isResolved) onClose()
  }, [isResolved, onClose])

  if (isResolved) return null
  return (
    <BottomSheet title="Unsent change" onClose={onClose}>
      <FailedActionCard action={action} isOnItemScreen />
    </BottomSheet>
  )
}
