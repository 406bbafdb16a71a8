// The camera permission: requested when the camera opens, and read again when the user returns from Settings.
import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext.js'

/** Returns 'pending', 'granted' or 'denied'. */
export function useCameraPermission() {
  const { appState, permissions, reportError } = useServices()
  const [permission, setPermission] = useState('pending')

  useEffect(() => {
    async function updatePermission(getPermission) {
      try {
        const { isGranted } = await getPermission()
        setPermission(isGranted ? 'granted' : 'denied')
      } catch (error) {
        reportError(error)
        setPermission('denied')
      }
    }

    updatePermission(permissions.requestCameraPermission)
    return appState.subscribe((isActive) => isActive && updatePermission(permissions.getCameraPermission))
  }, [appState, permissions, reportError])

  return permission
}
