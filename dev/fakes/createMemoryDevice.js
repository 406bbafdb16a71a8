// Every service except Firebase, in memory, for tests. Passing one device to a second client simulates a restart.
import { randomUUID } from 'node:crypto'
import { createMemoryFileStorage } from './createMemoryFileStorage.js'
import { createMemoryImageProcessor } from './createMemoryImageProcessor.js'
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage.js'
import { createMemoryPush } from './createMemoryPush.js'
import {
  createMemoryDialogs,
  createMemoryMediaPicker,
  createMemoryPermissions,
  createMemorySharing,
} from './memorySystemDialogs.js'
import { createMemoryAppState, createMemoryClock, createMemoryNetwork } from './memorySystemState.js'

export function createMemoryDevice() {
  const fileStorage = createMemoryFileStorage()
  const permissions = createMemoryPermissions()
  const reportedErrors = []
  let nativeAppearance = 'system'

  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage,
    imageProcessor: createMemoryImageProcessor(fileStorage),
    mediaPicker: createMemoryMediaPicker(permissions),
    permissions,
    sharing: createMemorySharing(),
    dialogs: createMemoryDialogs(),
    network: createMemoryNetwork(),
    appState: createMemoryAppState(),
    push: createMemoryPush(),
    clock: createMemoryClock(),
    createId: () => randomUUID(),
    setNativeAppearance(appearance) {
      nativeAppearance = appearance
    },
    getNativeAppearance: () => nativeAppearance,
    reportError(error) {
      reportedErrors.push(error)
    },
    reportedErrors,
  }
}
