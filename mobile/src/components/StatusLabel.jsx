// An item's status as an icon and a word.
import { STATUS_APPEARANCE } from '../constants/statuses.js'
import Label from './Label.jsx'

export default function StatusLabel({ status }) {
  const { label, icon, tone } = STATUS_APPEARANCE[status]
  return <Label text={label} icon={icon} tone={tone} />
}
