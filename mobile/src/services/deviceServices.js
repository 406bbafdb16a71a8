// The services that depend only on the phone, not on a backend.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import DateTimeDialog from '../components/DateTimeDialog.jsx'
import { appState } from './appState.js'
import { dialogs } from './dialogs.js'
import { fileStorage } from './fileStorage.js'
import { imageProcessor } from './imageProcessor.js'
import { mediaPicker } from './mediaPicker.js'
import { network } from './network.js'
import { permissions } from './permissions.js'
import { setNativeAppearance } from './setNativeAppearance.js'
import { sharing } from './sharing.js'

export const deviceServices = {
  keyValueStorage: AsyncStorage,
  fileStorage,
  imageProcessor,
  mediaPicker,
  permissions,
  sharing,
  dialogs,
  DateTimeDialog,
  network,
  appState,
  setNativeAppearance,
  clock: { getNowMs: () => Date.now() },
  createId: randomUUID,
  /** Receives the errors that no screen shows, and writes them to the system log. */
  reportError: (error) => console.error(error),
}
