// The system's notification permission, read again when the user returns from Settings.
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useServices, useSession } from '../context/ServicesContext.js'
import { useExclusiveTask } from './useExclusiveTask.js'

/** `permission` is 'granted', 'denied' or 'undetermined', and null until the system answers. */
export function usePushPermission() {
  const { appState, push, reportError } = useServices()
  const session = useSession()
  const { runTask } = useExclusiveTask()
  const isFocused = useIsFocused()
  const [permission, setPermission] = useState(null)

  useEffect(() => {
    if (!isFocused) return undefined
    const readPermission = () => push.getPermission().then(setPermission, reportError)
    readPermission()
    return appState.subscribe((isActive) => isActive && readPermission())
  }, [appState, isFocused, push, reportError])

  function requestPermission() {
    return runTask(async () => setPermission(await session.enablePush()))
  }

  return { permission, requestPermission }
}
