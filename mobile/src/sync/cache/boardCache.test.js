// The snapshot and the journal of a saved board.
import { jest } from '@jest/globals'
import { createMemoryDevice } from '../../../../dev/fakes/createMemoryDevice.js'
import { buildItem } from '../../../../tests/support/buildItem.js'
import { createBoardCache } from './boardCache.js'
import { openCache } from './openCache.js'

const ITEMS = Array.from({ length: 300 }, (_, index) => buildItem({ title: `Item ${index}` }))
const DONE_ITEMS = ITEMS.map((item) => ({ ...item, status: 'done' }))

let device, boardCache

async function openBoardCache() {
  const cache = await openCache({ services: device, userId: 'user-1', signal: new AbortController().signal })
  return createBoardCache({ cache, services: device }, 'event-1')
}

const reloadBoard = async () => (await openBoardCache()).load()

beforeEach(async () => {
  device = createMemoryDevice()
  boardCache = await openBoardCache()
  await boardCache.saveSnapshot({ items: ITEMS, lastSyncAt: 1 })
})

test('one change writes one item', async () => {
  const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet')
  const board = { items: [DONE_ITEMS[0], ...ITEMS.slice(1)], lastSyncAt: 2 }

  await boardCache.saveChanges(board, { changedItems: [DONE_ITEMS[0]], removedIds: [] })

  expect(multiSet.mock.calls.join().match(/"title"/g)).toHaveLength(1)
  expect(await reloadBoard()).toEqual(board)
})

test('a long journal becomes a new snapshot', async () => {
  const board = { items: DONE_ITEMS, lastSyncAt: 2 }

  await boardCache.saveChanges(board, { changedItems: DONE_ITEMS, removedIds: [] })

  expect(await reloadBoard()).toEqual(board)
})

test('the cursor stays with the previous snapshot when only the journal of a new one is stored', async () => {
  jest.spyOn(device.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'))

  await boardCache.saveChanges({ items: DONE_ITEMS, lastSyncAt: 2 }, { changedItems: DONE_ITEMS, removedIds: [] })

  expect(await reloadBoard()).toEqual({ items: ITEMS, lastSyncAt: 1 })
})
