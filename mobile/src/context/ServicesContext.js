// Gives components the injected adapters, the client built on them and the signed-in user's session.
import { createContext, useContext } from 'react'
import { useSelector } from 'react-redux'
import { selectSessionStatus } from '../store/storedSelectors.js'

export const ServicesContext = createContext(null)
export const ClientContext = createContext(null)

export function useServices() {
  return useContext(ServicesContext)
}

export function useClient() {
  return useContext(ClientContext)
}

/** Returns the signed-in user's session, or null. */
export function useSession() {
  const client = useClient()
  return useSelector((state) => (selectSessionStatus(state) === 'signedIn' ? client.getSession() : null))
}
