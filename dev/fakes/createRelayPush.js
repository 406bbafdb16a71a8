// The development app's PushService: it registers a token, then polls the push relay in place of FCM and APNs.
import {
  deleteDeviceRegistration,
  saveDeviceRegistration,
} from '@rigday/mobile/src/services/push/deviceRegistrations.js'
import { createListenerSet } from './createListenerSet.js'
import { createMemoryPush } from './createMemoryPush.js'

export const PUSH_PERMISSION_KEY = 'relayPush:permission'

const RECONNECT_DELAY_MS = 2000
const PERMISSION_PROMPT = {
  title: 'Allow Rigday to send you notifications?',
  confirmLabel: 'Allow',
  cancelLabel: 'Don’t allow',
}

/** Polls until `signal` aborts. Like a phone's push connection, it reconnects silently after a network failure. */
async function pollRelay(url, signal, onPush) {
  while (!signal.aborted) {
    const pushes = await fetch(url, { signal })
      .then((response) => response.json())
      .catch(() => new Promise((resolve) => setTimeout(resolve, signal.aborted ? 0 : RECONNECT_DELAY_MS, [])))
    for (const push of pushes) onPush(push)
  }
}

export function createRelayPush({ database, dialogs, keyValueStorage }, relayUrl) {
  const { onOpen, emitOpen, onReceive, emitReceive } = createMemoryPush()
  const presentListeners = createListenerSet()
  let pollController = null
  let reminderTimer = null

  async function getPermission() {
    return (await keyValueStorage.getItem(PUSH_PERMISSION_KEY)) ?? 'undetermined'
  }

  function presentNotification(notification) {
    presentListeners.emit(notification)
    emitReceive(notification.data)
  }

  return {
    getPermission,
    onOpen,
    onReceive,

    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        const isAllowed = await dialogs.confirm(PERMISSION_PROMPT)
        await keyValueStorage.setItem(PUSH_PERMISSION_KEY, isAllowed ? 'granted' : 'denied')
      }
      return getPermission()
    },

    async register(owner) {
      if ((await getPermission()) !== 'granted') return
      const deviceToken = `relay-${owner.userId}-${owner.installationId}`
      pollController?.abort()
      pollController = new AbortController()
      pollRelay(`${relayUrl}/devices/${deviceToken}/pushes`, pollController.signal, presentNotification)
      await saveDeviceRegistration(database, owner, { deviceToken, platform: 'android', apnsEnvironment: null })
    },

    async unregister(owner) {
      pollController?.abort()
      await deleteDeviceRegistration(database, owner)
    },

    async invalidateToken() {
      pollController?.abort()
    },

    async scheduleReminder({ delaySeconds, ...notification }) {
      clearTimeout(reminderTimer)
      reminderTimer = setTimeout(presentNotification, delaySeconds * 1000, notification)
    },

    async cancelReminder() {
      clearTimeout(reminderTimer)
    },

    /** For PushBanner: the listener receives each `{ title, body, data }` that the system would show. */
    onPresent: presentListeners.subscribe,
    emitOpen,
  }
}
