// Signs out, after a confirmation when actions are still queued.
import { useSelector } from 'react-redux'
import { useClient, useServices } from '../context/ServicesContext.js'
import { selectUnsentActions } from '../store/queueSelectors.js'
import { formatCount } from '../utils/text.js'
import { useExclusiveTask } from './useExclusiveTask.js'

export function useSignOut() {
  const client = useClient()
  const { dialogs } = useServices()
  const { isRunning, runTask } = useExclusiveTask()
  const unsentCount = useSelector((state) => selectUnsentActions(state).length)

  function confirmSignOut() {
    return dialogs.confirm({
      title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
      message: 'Unsent changes stay on this phone. Your team will not see them until you sign in here again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    })
  }

  function signOut() {
    return runTask(async () => {
      if (unsentCount === 0 || (await confirmSignOut())) await client.signOut()
    })
  }

  return { signOut, isSigningOut: isRunning }
}
