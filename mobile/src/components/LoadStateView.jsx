// What a screen or tab shows in place of content that is not available.
import { useSession } from '../context/ServicesContext.js'
import { useAnnouncement } from '../hooks/useAnnouncement.js'
import Button from './Button.jsx'
import EmptyView from './EmptyView.jsx'
import LoadingPlaceholder from './LoadingPlaceholder.jsx'

const STATE_APPEARANCE = {
  unavailable: {
    icon: 'cloud-off',
    tone: 'warning',
    title: 'Not saved on this phone',
    message: 'This will load as soon as you are back online.',
    canRetry: true,
  },
  error: {
    icon: 'alert-circle',
    tone: 'error',
    title: 'Could not load this',
    message: 'Check your connection and try again.',
    canRetry: true,
  },
  noAccess: {
    icon: 'lock',
    tone: 'todo',
    title: 'You no longer have access',
    message: 'If you still need it, ask your producer or organizer.',
  },
  deleted: { icon: 'trash-2', tone: 'todo', title: 'This item was deleted', message: 'It is no longer on the board.' },
}

/** `loadState` is any load state but 'ready'. `shape` goes to LoadingPlaceholder. `children` are further actions. */
export default function LoadStateView({ loadState, shape, isCompact = false, children }) {
  const session = useSession()
  const { canRetry, ...appearance } = STATE_APPEARANCE[loadState] ?? {}
  useAnnouncement(appearance.title)

  if (loadState === 'loading') return <LoadingPlaceholder shape={shape} />
  return (
    <EmptyView {...appearance} isCompact={isCompact}>
      {canRetry && <Button label="Retry" icon="refresh-cw" isCompact={isCompact} onPress={session.refresh} />}
      {children}
    </EmptyView>
  )
}
