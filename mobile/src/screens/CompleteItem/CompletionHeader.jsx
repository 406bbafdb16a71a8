// The header that every step of Complete Item shares.
import ScreenHeader from '../../components/ScreenHeader.jsx'

export default function CompletionHeader({ itemTitle, children }) {
  return (
    <ScreenHeader isModal title="Complete item" subtitle={itemTitle}>
      {children}
    </ScreenHeader>
  )
}
