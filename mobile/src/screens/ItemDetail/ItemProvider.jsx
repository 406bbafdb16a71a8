// Provides ItemContext for a loaded item and renders the open sheet, which therefore closes when the item is gone.
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { useEnqueueAction } from '../../hooks/useEnqueueAction.js'
import { selectItem } from '../../store/optimisticSelectors.js'
import { selectCurrentMember, selectEvent } from '../../store/storedSelectors.js'
import { ItemContext } from './ItemContext.js'

export default function ItemProvider({ eventId, itemId, children }) {
  const item = useSelector((state) => selectItem(state, eventId, itemId))
  const event = useSelector((state) => selectEvent(state, eventId))
  const member = useSelector((state) => selectCurrentMember(state, eventId))
  const enqueueAction = useEnqueueAction(eventId, itemId)
  const [sheet, setSheet] = useState(null)

  const value = useMemo(
    () => ({ item, event, member, enqueueAction, openSheet: (Component, props) => setSheet({ Component, props }) }),
    [item, event, member, enqueueAction],
  )

  return (
    <ItemContext value={value}>
      {children}
      {sheet && <sheet.Component {...sheet.props} onClose={() => setSheet(null)} />}
    </ItemContext>
  )
}
