// The small line of a row: its details, followed by whether it is still unsent.
import AppText from '../../../components/AppText.jsx'

const SYNC_APPEARANCE = {
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Not sent', tone: 'error' },
}

/** `children` is text or nested AppText. Renders nothing without it and without a `syncState`. */
export default function RecordCaption({ syncState, children }) {
  const syncAppearance = SYNC_APPEARANCE[syncState]
  if (!children && !syncAppearance) return null

  return (
    <AppText variant="caption" color="textMuted">
      {children}
      {children && syncAppearance ? ' · ' : null}
      {syncAppearance && (
        <AppText variant="captionStrong" tone={syncAppearance.tone}>
          {syncAppearance.label}
        </AppText>
      )}
    </AppText>
  )
}
