// The real client on a memory device and backend, with one user and one live event, for tests of the read path.
import { jest } from '@jest/globals'
import { getStorageKey } from '@rigday/domain'
import { createMemoryDevice } from '../../dev/fakes/createMemoryDevice.js'
import { createClient } from '../../mobile/src/sync/createClient.js'
import { buildItem } from './buildItem.js'
import { createMemoryBackend } from './memoryBackend.js'

export const USER = { id: 'user-1', email: 'user-1@example.test', password: 'password-1' }
export const EVENT_ID = 'event-1'

/** Advances the fake timers by `durationMs` and settles every promise that does not wait for a later timer. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

function createWriters(backend) {
  return {
    setRole(role) {
      backend.setDocument(`memberships/${EVENT_ID}_${USER.id}`, { eventId: EVENT_ID, userId: USER.id, role })
    },
    removeMembership: () => backend.deleteDocument(`memberships/${EVENT_ID}_${USER.id}`),

    /** The item's title is its id. The backend sets `updatedAt` to its own time. */
    setItem: (id, fields) =>
      backend.setDocument(`items/${id}`, buildItem({ title: id, eventId: EVENT_ID, updatedAt: null, ...fields })),

    /** Returns the file's storage key. */
    setFile(itemId, fileId, sizeBytes = 10) {
      const storageKey = getStorageKey({ eventId: EVENT_ID, itemId, uploaderId: USER.id, fileId, variant: 'original' })
      backend.setDocument(`items/${itemId}/files/${fileId}`, { storageKey, sizeBytes })
      return storageKey
    },
  }
}

/** Call it in a test or `beforeEach`. It installs fake timers, which discards the timers of the previous test. */
export function createMemoryClient() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  const device = createMemoryDevice()
  const backend = createMemoryBackend()
  const services = { ...device, ...backend.services }

  const app = {
    device,
    backend,
    services,
    ...createWriters(backend),
    client: null,
    getSession: () => app.client.getSession(),
    select: (selector, ...parameters) => selector(app.client.store.getState(), ...parameters),

    /** Kills the running client, if there is one, and starts another. */
    async launch() {
      app.client?.stop()
      app.client = createClient(services)
      await app.client.start()
      await advanceTime()
    },

    async launchOffline() {
      app.client?.stop()
      await app.setOnline(false)
      await app.launch()
    },

    async signIn({ email, password } = USER) {
      if (!app.client) await app.launch()
      await app.client.signIn(email, password)
      await advanceTime()
    },

    async setOnline(isOnline) {
      backend.setReachable(isOnline)
      device.network.setState({ isOnline })
      await advanceTime()
    },

    async openBoard() {
      const close = app.getSession().openBoard(EVENT_ID)
      await advanceTime()
      return close
    },

    async openItem(itemId) {
      const close = app.getSession().openItem(EVENT_ID, itemId)
      await advanceTime()
      return close
    },
  }

  backend.addAccount(USER)
  backend.setDocument(`users/${USER.id}`, { displayName: 'First User' })
  backend.setDocument(`events/${EVENT_ID}`, { name: 'Festival', status: 'live' })
  backend.rotateToken(Date.now())
  app.setRole('team')
  return app
}
