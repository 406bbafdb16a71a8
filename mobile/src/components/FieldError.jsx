// The validation message beside a field, announced when it appears.
import { useAnnouncement } from '../hooks/useAnnouncement.js'
import AppText from './AppText.jsx'

export default function FieldError({ message, style }) {
  useAnnouncement(message)

  if (!message) return null
  return (
    <AppText variant="caption" tone="error" accessibilityRole="alert" style={style}>
      {message}
    </AppText>
  )
}
