// Holds the one snackbar that is visible above every screen.
import { useCallback, useMemo, useState } from 'react'
import Snackbar from '../components/Snackbar.jsx'
import SnackbarFrame from '../components/SnackbarFrame.jsx'
import { getErrorMessage, isUnexpectedError } from '../utils/errorMessages.js'
import { useServices, useSession } from './ServicesContext.js'
import { SnackbarContext } from './SnackbarContext.js'

export default function SnackbarProvider({ children }) {
  const { createId, reportError } = useServices()
  const session = useSession()
  const [snackbar, setSnackbar] = useState(null)
  const hideSnackbar = useCallback(() => setSnackbar(null), [])

  const controls = useMemo(() => {
    function showSnackbar(content) {
      setSnackbar({ id: createId(), session, content })
    }
    function showError(error) {
      if (error.reason === 'cancelled') return
      if (isUnexpectedError(error)) reportError(error)
      showSnackbar({ message: getErrorMessage(error) })
    }
    return { showSnackbar, showError }
  }, [createId, reportError, session])

  // A snackbar's text and action belong to the user who caused it, so it ends with their session.
  const isVisible = snackbar !== null && snackbar.session === session
  return (
    <SnackbarContext value={controls}>
      {children}
      <SnackbarFrame>
        {isVisible && <Snackbar key={snackbar.id} {...snackbar.content} onDismiss={hideSnackbar} />}
      </SnackbarFrame>
    </SnackbarContext>
  )
}
