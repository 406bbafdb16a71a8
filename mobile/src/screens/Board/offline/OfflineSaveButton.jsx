// The header button that saves the items on the board for offline use.
import { useState } from 'react'
import { useSelector } from 'react-redux'
import IconButton from '../../../components/IconButton.jsx'
import { selectBoardConnection, selectOfflineSave } from '../../../store/storedSelectors.js'
import { useBoard } from '../BoardContext.js'
import OfflineSaveSheet from './OfflineSaveSheet.jsx'

export default function OfflineSaveButton({ groups }) {
  const { eventId } = useBoard()
  const isOffline = useSelector((state) => selectBoardConnection(state, eventId) === 'offline')
  const isSaving = useSelector((state) => selectOfflineSave(state) !== null)
  const [sheetItemIds, setSheetItemIds] = useState(null)

  function openSheet() {
    setSheetItemIds(groups.flatMap((group) => group.items).map((item) => item.id))
  }

  return (
    <>
      {!isOffline && <IconButton icon="download" label="Save for offline" disabled={isSaving} onPress={openSheet} />}
      {sheetItemIds && <OfflineSaveSheet itemIds={sheetItemIds} onClose={() => setSheetItemIds(null)} />}
    </>
  )
}
