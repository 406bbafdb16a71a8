// Renders the real app and client on an in-memory device and backend.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import App from '../../../mobile/App.js'
import EventListScreen from '../../../mobile/src/screens/EventList/EventListScreen.jsx'
import { USER_ID_KEY } from '../../../mobile/src/sync/createClient.js'
import { createMemoryBackend } from '../memoryBackend.js'
import { buildBaseDocuments, NOW_MS, USERS_BY_ROLE } from './documents.js'

export const TEST_PASSWORD = 'screen-test-password'

/** Tests answer it with `fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', timeMs)`. */
function DateTimeDialog(dialogProps) {
  return <View testID="date-time-dialog" {...dialogProps} />
}

/** Runs `change`, then lets the client's pending promises and React's updates finish. */
export function applyAndFlush(change = () => {}) {
  return act(async () => {
    await change()
    await new Promise((resolve) => setTimeout(resolve))
  })
}

/** Presses the control that has the accessible `name` and `role`, once it exists. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await applyAndFlush(() => void fireEvent.press(control))
}

/**
 * Signs in as the member with `role` (null stays signed out), sets the clock to NOW_MS and opens `route`.
 * `documents` maps paths to documents that are added to `buildBaseDocuments()`; null removes one.
 * `beforeLaunch({ device, backend })` runs before the first render.
 */
export async function renderApp({ role = 'producer', route, documents, beforeLaunch } = {}) {
  const device = createMemoryDevice()
  const backend = createMemoryBackend()
  const services = { ...device, ...backend.services, DateTimeDialog }
  const user = USERS_BY_ROLE[role]

  device.clock.setOffsetMs(NOW_MS - Date.now())
  for (const account of Object.values(USERS_BY_ROLE)) backend.addAccount({ ...account, password: TEST_PASSWORD })
  for (const [path, document] of Object.entries({ ...buildBaseDocuments(), ...documents })) {
    if (document) backend.setDocument(path, document)
  }
  if (user) {
    await services.auth.signIn(user.email, TEST_PASSWORD)
    await device.keyValueStorage.setItem(USER_ID_KEY, user.id)
  }
  await beforeLaunch?.({ device, backend })

  async function navigateTo(name, params) {
    const { navigation } = (await waitFor(() => screen.UNSAFE_getByType(EventListScreen))).props
    await applyAndFlush(() => navigation.navigate(name, params))
    await applyAndFlush()
  }

  async function launchApp() {
    render(<App services={services} />)
    await applyAndFlush()
    await applyAndFlush()
    if (route) await navigateTo(route.name, route.params)
  }

  async function restartApp() {
    screen.unmount()
    await launchApp()
  }

  await launchApp()
  return { device, backend, services, user, navigateTo, restartApp }
}
