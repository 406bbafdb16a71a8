// Everything above the tabs: the top bar, notices about unsent work and, unless compact, the item's summary.
import { useState } from 'react'
import { Keyboard, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import { useAnnouncement } from '../../../hooks/useAnnouncement.js'
import { useKeyboardVisible } from '../../../hooks/useKeyboardVisible.js'
import { useItemContext } from '../ItemContext.js'
import HeaderScrollView from './HeaderScrollView.jsx'
import ItemNotices from './ItemNotices.jsx'
import ItemSummary from './ItemSummary.jsx'
import ItemTopBar from './ItemTopBar.jsx'
import LabelRow from './LabelRow.jsx'
import { selectUnsentSummary } from './unsentSummary.js'
import WarningLabels from './WarningLabels.jsx'

const MIN_WINDOW_HEIGHT_FOR_SUMMARY = 700

export default function ItemHeader() {
  const { item } = useItemContext()
  const { height, fontScale } = useWindowDimensions()
  const isKeyboardVisible = useKeyboardVisible()
  const { failedItemActions, failedRecordCount } = useSelector((state) => selectUnsentSummary(state, item.id))
  const [isExpandedByUser, setIsExpandedByUser] = useState(null)
  useAnnouncement(`Status: ${STATUS_APPEARANCE[item.status].label}`)

  const hasRoomForSummary = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_SUMMARY && failedItemActions.length === 0
  const isExpanded = !isKeyboardVisible && (isExpandedByUser ?? hasRoomForSummary)

  function toggleSummary() {
    Keyboard.dismiss()
    setIsExpandedByUser(!isExpanded)
  }

  return (
    <>
      <ItemTopBar
        isExpanded={isExpanded}
        hasToggleButton={!isExpanded || !hasRoomForSummary}
        onToggle={toggleSummary}
      />
      {!isKeyboardVisible && (
        <HeaderScrollView>
          <ItemNotices failedItemActions={failedItemActions} failedRecordCount={failedRecordCount} />
          {isExpanded ? (
            <ItemSummary />
          ) : (
            <LabelRow>
              <WarningLabels />
            </LabelRow>
          )}
        </HeaderScrollView>
      )}
    </>
  )
}
