// In-memory PushService.
import { createListenerSet } from './createListenerSet.js'

export function createMemoryPush() {
  const receiveListeners = createListenerSet()
  const openListeners = createListenerSet()
  let permission = 'undetermined'
  let promptAnswer = 'granted'
  let registration = null
  let reminder = null
  let coldStartData = null

  async function removeRegistration() {
    registration = null
  }

  return {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer
      return permission
    },

    async register({ userId, installationId }) {
      if (permission === 'granted') registration = { userId, installationId }
    },

    unregister: removeRegistration,
    invalidateToken: removeRegistration,
    onReceive: receiveListeners.subscribe,

    onOpen(listener) {
      const data = coldStartData
      coldStartData = null
      if (data) listener(data)
      return openListeners.subscribe(listener)
    },

    async scheduleReminder(nextReminder) {
      reminder = nextReminder
    },

    async cancelReminder() {
      reminder = null
    },

    getRegistration: () => registration,
    getReminder: () => reminder,
    emitReceive: receiveListeners.emit,

    /** Simulates a tap. Without a listener, it is the tap that launches the app. */
    emitOpen(data) {
      if (!openListeners.emit(data)) coldStartData = data
    },

    setPermission(nextPermission) {
      permission = nextPermission
    },

    setPromptAnswer(nextPermission) {
      promptAnswer = nextPermission
    },
  }
}
