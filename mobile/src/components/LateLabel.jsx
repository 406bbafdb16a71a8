// Says by how much an item is late. Renders nothing for an item that is on time.
import { formatLateness } from '../store/board/lateness.js'
import Label from './Label.jsx'

export default function LateLabel({ item, nowMs }) {
  const text = formatLateness(item, nowMs)
  return text && <Label text={text} icon="clock" tone="error" />
}
