// Opens the screens that are requested from outside the app: by a tapped push or a recovered photo pick.
import { useEffect, useEffectEvent, useRef } from 'react'
import { useStore } from 'react-redux'
import { useServices, useSession } from '../context/ServicesContext.js'
import { useSnackbar } from '../context/SnackbarContext.js'
import { getBackStack } from './backStack.js'
import { getNotificationRoute } from './notificationRoute.js'
import { recoverPendingPick } from './recoverPendingPick.js'

/** `isReady` is true while the signed-in screens are mounted. A push that is tapped before then waits for them. */
export function useExternalNavigation({ navigationRef, isReady }) {
  const { mediaPicker, push } = useServices()
  const session = useSession()
  const store = useStore()
  const { showError, showSnackbar } = useSnackbar()
  const tappedPushRef = useRef(null)

  function openRoute(route) {
    const routes = getBackStack(navigationRef.getRootState().routes, route)
    navigationRef.reset({ index: routes.length - 1, routes })
  }

  const openTappedPush = useEffectEvent(() => {
    const pushData = tappedPushRef.current
    if (!isReady || !pushData) return
    tappedPushRef.current = null

    if (pushData.userId !== session.userId) {
      showSnackbar({ message: 'That notification was for another account.' })
      return
    }
    openRoute(getNotificationRoute(pushData))
    if (pushData.notificationId) session.queue.markNotificationRead(pushData.notificationId).catch(showError)
  })

  const openRecoveredPick = useEffectEvent(() => {
    recoverPendingPick({ state: store.getState(), session, mediaPicker })
      .then((route) => route && openRoute(route))
      .catch(showError)
  })

  useEffect(
    () =>
      push.onOpen((pushData) => {
        tappedPushRef.current = pushData
        openTappedPush()
      }),
    [push],
  )

  useEffect(() => {
    if (!isReady) return
    openTappedPush()
    openRecoveredPick()
  }, [isReady])
}
