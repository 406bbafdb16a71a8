// One status in the Change status sheet.
import IconTile from '../../../components/IconTile.jsx'
import ListRow from '../../../components/ListRow.jsx'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'

/** Unlisted props go to ListRow. */
export default function StatusRow({ status, ...rowProps }) {
  const { label, icon, tone } = STATUS_APPEARANCE[status]
  return (
    <ListRow
      title={label}
      leading={<IconTile icon={icon} tone={rowProps.disabled ? 'neutral' : tone} />}
      {...rowProps}
    />
  )
}
