// The labels that even the compact header shows. They go in a LabelRow.
import { useSelector } from 'react-redux'
import Label from '../../../components/Label.jsx'
import LateLabel from '../../../components/LateLabel.jsx'
import { useNow } from '../../../hooks/useNow.js'
import { useItemContext } from '../ItemContext.js'
import { selectUnsentSummary } from './unsentSummary.js'

export default function WarningLabels() {
  const { item } = useItemContext()
  const { hasPendingItemAction } = useSelector((state) => selectUnsentSummary(state, item.id))
  const nowMs = useNow()

  return (
    <>
      {hasPendingItemAction && !item.pendingCompletion && <Label icon="upload-cloud" tone="warning" text="Pending" />}
      {item.needsAttention && <Label icon="flag" tone="warning" text="Needs attention" />}
      <LateLabel item={item} nowMs={nowMs} />
    </>
  )
}
