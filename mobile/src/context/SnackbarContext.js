// Lets any component show a snackbar.
import { createContext, useContext } from 'react'

export const SnackbarContext = createContext(null)

/** Returns `{ showSnackbar({ message, actionLabel, onAction }), showError(error) }`. */
export function useSnackbar() {
  return useContext(SnackbarContext)
}
