// A signed-in headless client on the emulators, whose requests can be intercepted and whose app can be restarted.
import assert from 'node:assert/strict'
import { AppError } from '@rigday/domain'
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import { selectItem } from '../../../mobile/src/store/optimisticSelectors.js'
import { selectUnsentActions } from '../../../mobile/src/store/queueSelectors.js'
import {
  selectIsOnline,
  selectItemSource,
  selectReadStatus,
  selectStoredItem,
} from '../../../mobile/src/store/storedSelectors.js'
import { createHeadlessClient } from '../headlessClient.js'
import { waitUntil } from '../waitUntil.js'
import { listStagedFileIds, readStoredActions, stageTestPhoto } from './deviceStorage.js'

const SECTIONS = ['checklist', 'comments', 'files']

// An interceptor receives `(request, sendRequest)` in place of each `applyAction` call.
export const deliverRequest = (request, sendRequest) => sendRequest(request)

export async function dropRequest() {
  throw new AppError('network', 'Simulated loss of the request')
}

export async function dropReply(request, sendRequest) {
  await sendRequest(request)
  throw new AppError('network', 'Simulated loss of the reply')
}

/** `modifyServices(services)` runs before each launch. */
export async function openPhone(user, { device = createMemoryDevice(), modifyServices } = {}) {
  let headlessClient
  let openItem = null
  let closeItem = null

  async function launch() {
    headlessClient = await createHeadlessClient({ device })
    const { services, client } = headlessClient
    const { call } = services.functions
    services.functions.call = (name, request) => {
      if (name !== 'applyAction') return call(name, request)
      const interceptRequest = phone.nextInterceptors.shift() ?? phone.interceptRequest
      return interceptRequest(request, (sentRequest) => call(name, sentRequest))
    }
    modifyServices?.(services)
    Object.assign(phone, { services, client })
    await client.start()
  }

  /** Online, the listeners must be live, because the emulator can miss a write that races with their registration. */
  function assertItemLoaded({ eventId, id }) {
    const sections = phone.select(selectStoredItem, eventId, id) ? SECTIONS : []
    const statuses = [
      phone.select(selectReadStatus, phone.select(selectItemSource, eventId), eventId),
      ...sections.map((section) => phone.select(selectReadStatus, section, id)),
    ]
    const isLoaded = (status) => (phone.select(selectIsOnline) ? status === 'live' : status && status !== 'restoring')
    assert.ok(statuses.every(isLoaded), `The reads of item ${id} have the statuses ${statuses}`)
  }

  const phone = {
    user,
    device,
    interceptRequest: deliverRequest,
    /** Each of these replaces `interceptRequest` for one request. */
    nextInterceptors: [],

    getSession: () => phone.client.getSession(),
    select: (selector, ...parameters) => selector(phone.client.store.getState(), ...parameters),
    /** Returns the open item as the screen shows it. */
    getItem: () => phone.select(selectItem, openItem.eventId, openItem.id),
    readStoredActions: () => readStoredActions(device, user.id),
    listStagedFileIds: () => listStagedFileIds(device, user.id),
    stagePhoto: (content) => stageTestPhoto(device, phone.getSession().attachments, content),
    setOnline: (isOnline) => headlessClient.setOnline(isOnline),
    close: () => headlessClient.close(),

    /** Opens `item` in place of the open one. */
    async openItem(item) {
      const closePreviousItem = closeItem
      openItem = item
      closeItem = phone.getSession().openItem(item.eventId, item.id)
      closePreviousItem?.()
      // The emulator occasionally breaks a stream silently, and the client replaces it after 35 s.
      await waitUntil(() => assertItemLoaded(item), { timeoutMs: 60_000 })
    },
    closeItem: () => closeItem(),

    /** Queues `input` on the open item, with the version on screen. */
    enqueue(input) {
      const scope = { eventId: openItem.eventId, itemId: openItem.id, baseVersion: phone.getItem()?.version }
      return phone.getSession().queue.enqueueAction({ ...scope, ...input })
    },

    /** Kills the app, launches it and opens the same item. */
    async restart() {
      await phone.close()
      device.fileStorage.relaunch()
      await launch()
      await phone.openItem(openItem)
    },

    waitUntilSent: () => waitUntil(async () => assert.equal(JSON.stringify(await phone.readStoredActions()), '[]')),

    /** Returns the first failed action. */
    waitForFailure() {
      return waitUntil(() => {
        const failedAction = phone.select(selectUnsentActions).find((action) => action.failure)
        assert.ok(failedAction, 'Expected a failed action')
        return failedAction
      })
    },
  }

  await launch()
  await phone.client.signIn(user.email, user.password)
  return phone
}
