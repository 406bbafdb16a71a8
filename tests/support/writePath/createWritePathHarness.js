// The real write path and store on a memory device, with fake timers and a server whose requests are settled by hand.
import { jest } from '@jest/globals'
import { AppError } from '@rigday/domain'
import { createMemoryDevice } from '../../../dev/fakes/createMemoryDevice.js'
import { boardChanged, boardReplaced } from '../../../mobile/src/store/boardsSlice.js'
import { networkChanged } from '../../../mobile/src/store/connectionSlice.js'
import { createStore } from '../../../mobile/src/store/createStore.js'
import { readStatusChanged } from '../../../mobile/src/store/readStatusesSlice.js'
import { resultReceived } from '../../../mobile/src/store/resultsSlice.js'
import { sessionStarted } from '../../../mobile/src/store/sessionSlice.js'
import { createWritePath } from '../../../mobile/src/sync/createWritePath.js'
import { buildItem } from '../buildItem.js'
import { listStagedFileIds, readStoredActions, stageTestPhoto } from './deviceStorage.js'

export const EVENT_ID = 'event-1'
export const ITEM_ID = 'item-1'
export const OTHER_ITEM_ID = 'item-2'
export const USER_ID = 'user-1'
export const REPLY = { updatedAt: 2000 }

function buildStoredItem(id, fields) {
  const defaults = { eventId: EVENT_ID, version: 3, updatedAt: 1000, checklistDoneCount: 0, checklistTotalCount: 3 }
  return buildItem({ id, title: `Title of ${id}`, ...defaults, ...fields })
}

/** Returns the entries 'entry-1' to 'entry-3', of which those in `doneIds` were ticked at REPLY.updatedAt. */
export function buildEntries(doneIds = []) {
  return ['entry-1', 'entry-2', 'entry-3'].map((id, sortOrder) => {
    const done = doneIds.includes(id)
    return { id, text: `Text of ${id}`, sortOrder, done, updatedAt: done ? REPLY.updatedAt : 1000 }
  })
}

/** Runs due timers and pending promise callbacks. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs)
}

/** Appends `fields` to `calls`, with functions that settle the returned promise and wait for the consequences. */
function recordCall(calls, fields) {
  return new Promise((resolve, reject) => {
    calls.push({
      ...fields,
      resolve(result = REPLY) {
        resolve(result)
        return advanceTime()
      },
      reject(reason, details) {
        reject(new AppError(reason, `Simulated ${reason}`, details))
        return advanceTime()
      },
    })
  })
}

/** Starts with two To do items at version 3. ITEM_ID is open and has three unticked entries. */
export async function createWritePathHarness({
  device = createMemoryDevice(),
  userId = USER_ID,
  isOnline = true,
} = {}) {
  const store = createStore()
  const calls = { requests: [], uploads: [], refreshes: [], documentWrites: [], pageReads: [] }
  const writePath = createWritePath({
    services: {
      ...device,
      functions: { call: (name, request) => recordCall(calls.requests, request) },
      mediaStore: { upload: (file, options) => recordCall(calls.uploads, { file, ...options }) },
      database: {
        getPage: (query) => recordCall(calls.pageReads, query),
        updateDocument: (path, data) => recordCall(calls.documentWrites, { updates: [{ path, data }] }),
        updateDocuments: (updates) => recordCall(calls.documentWrites, { updates }),
      },
    },
    store,
    userId,
    installationId: 'installation-1',
    refreshItem: (eventId, itemId, sections) => recordCall(calls.refreshes, { eventId, itemId, sections }),
  })

  const harness = {
    ...writePath,
    ...calls,
    device,
    store,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    readStoredActions: () => readStoredActions(device, userId),
    listStagedFileIds: () => listStagedFileIds(device, userId),
    stagePhoto: () => stageTestPhoto(device, writePath.attachments),

    async enqueue(input, overrides) {
      const action = await writePath.queue.enqueueAction({
        eventId: EVENT_ID,
        itemId: ITEM_ID,
        baseVersion: 3,
        ...input,
        ...overrides,
      })
      await advanceTime()
      return action
    },

    /** Fails the latest request and its retries with `network`, `attemptCount` times in all. */
    async failAttempts(attemptCount) {
      const firstIndex = calls.requests.length - 1
      for (let index = firstIndex; index < firstIndex + attemptCount; index += 1) {
        if (!calls.requests[index]) await jest.advanceTimersToNextTimerAsync()
        await calls.requests[index].reject('network')
      }
    },

    receiveRecords: (name, id, records) => store.dispatch(resultReceived({ name, id, records })),
    receiveItem({ id = ITEM_ID, ...fields }) {
      store.dispatch(boardChanged({ eventId: EVENT_ID, changedItems: [buildStoredItem(id, fields)], removedIds: [] }))
    },
    receiveDeletion: (id) => store.dispatch(boardChanged({ eventId: EVENT_ID, changedItems: [], removedIds: [id] })),

    setOnline(nextIsOnline) {
      store.dispatch(networkChanged({ isOnline: nextIsOnline, isWifi: false }))
      return advanceTime()
    },
    setListenerStatus(status) {
      store.dispatch(readStatusChanged({ name: 'memberships', id: userId, status }))
      return advanceTime()
    },

    /** Kills this write path and returns the harness of the next launch. */
    restart(options) {
      writePath.stop()
      device.fileStorage.relaunch()
      return createWritePathHarness({ device, userId, ...options })
    },
  }

  await harness.setOnline(isOnline)
  await writePath.start()
  store.dispatch(sessionStarted({ userId }))
  harness.receiveRecords('memberships', userId, [{ eventId: EVENT_ID, userId, role: 'producer', displayName: 'Maya' }])
  const items = [buildStoredItem(ITEM_ID), buildStoredItem(OTHER_ITEM_ID)]
  store.dispatch(boardReplaced({ eventId: EVENT_ID, items, isComplete: true }))
  harness.receiveRecords('checklist', ITEM_ID, buildEntries())
  await harness.setListenerStatus('live')
  return harness
}

beforeEach(() => {
  jest.useFakeTimers()
})
