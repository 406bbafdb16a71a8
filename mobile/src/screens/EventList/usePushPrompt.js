// Decides whether Event List offers to turn on notifications.
import { useEffect, useState } from 'react'
import { useServices, useSession } from '../../context/ServicesContext.js'
import { usePushPermission } from '../../hooks/usePushPermission.js'

/** The offer shows once per user and phone, and only while the system can still ask. */
export function usePushPrompt() {
  const { keyValueStorage, reportError } = useServices()
  const storageKey = `pushPromptDismissed:${useSession().userId}`
  const { permission, requestPermission } = usePushPermission()
  const [isDismissed, setIsDismissed] = useState(true)

  useEffect(() => {
    keyValueStorage.getItem(storageKey).then((storedValue) => setIsDismissed(storedValue !== null), reportError)
  }, [keyValueStorage, reportError, storageKey])

  function dismissPrompt() {
    setIsDismissed(true)
    keyValueStorage.setItem(storageKey, 'true').catch(reportError)
  }

  // Android reports 'undetermined' again after a first refusal, so accepting also dismisses.
  function acceptPrompt() {
    dismissPrompt()
    return requestPermission()
  }

  return { isVisible: permission === 'undetermined' && !isDismissed, acceptPrompt, dismissPrompt }
}
