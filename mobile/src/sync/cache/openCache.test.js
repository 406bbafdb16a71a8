// Chunking, interrupted writes, versioning and eviction.
import { jest } from '@jest/globals'
import { createMemoryDevice } from '../../../../dev/fakes/createMemoryDevice.js'
import { openCache } from './openCache.js'

const ADDRESS = { name: 'boardSnapshot', eventId: 'event-1' }

let device

beforeEach(() => {
  device = createMemoryDevice()
})

function openTestCache(options) {
  return openCache({ services: device, userId: 'user-1', signal: new AbortController().signal, ...options })
}

const buildValue = (recordCount, character = 'a') => ({ records: Array(recordCount).fill(character.repeat(1000)) })

test('reads back a value that is larger than an Android row', async () => {
  const value = { ...buildValue(1000, '李'), lastSyncAt: 5 }
  await (await openTestCache()).write(ADDRESS, value)

  expect(await (await openTestCache()).read(ADDRESS)).toEqual(value)
})

test('keeps the previous value when a write stops between two rows', async () => {
  const { keyValueStorage } = device
  const cache = await openTestCache()
  await cache.write(ADDRESS, { records: ['previous'] })
  jest.spyOn(keyValueStorage, 'multiSet').mockImplementationOnce(async ([firstRow]) => {
    await keyValueStorage.setItem(...firstRow)
    throw new Error('Killed')
  })

  expect(await cache.write(ADDRESS, buildValue(600))).toBe(false)

  expect(await (await openTestCache()).read(ADDRESS)).toEqual({ records: ['previous'] })
  expect(await keyValueStorage.getAllKeys()).toHaveLength(1)
})

test('uses the new value when a write stops before deleting the previous rows', async () => {
  const cache = await openTestCache()
  await cache.write(ADDRESS, { records: ['previous'] })
  jest.spyOn(device.keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'))

  await cache.write(ADDRESS, { records: ['new'] })

  expect(await (await openTestCache()).read(ADDRESS)).toEqual({ records: ['new'] })
})

test('stores only the last of a burst of writes', async () => {
  const cache = await openTestCache()
  const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet')

  await Promise.all([1, 2, 3].map((number) => cache.write(ADDRESS, { records: [number] })))

  expect(multiSet).toHaveBeenCalledTimes(1)
  expect(await cache.read(ADDRESS)).toEqual({ records: [3] })
})

test('deletes the cache rows of other users and formats, and no other rows', async () => {
  await (await openTestCache({ userId: 'user-2' })).write(ADDRESS, buildValue(1))
  await device.keyValueStorage.setItem('cache:0:user-1/profile///1/10/1/0', '[{}]')
  await device.keyValueStorage.setItem('queue:user-2', '[]')

  await openTestCache()

  expect(await device.keyValueStorage.getAllKeys()).toEqual(['queue:user-2'])
})

test('writes nothing once its signal is aborted', async () => {
  const controller = new AbortController()
  const cache = await openTestCache({ signal: controller.signal })

  const write = cache.write(ADDRESS, buildValue(1))
  controller.abort()
  await write

  expect(await device.keyValueStorage.getAllKeys()).toEqual([])
})

describe('at the size cap', () => {
  const getBoardAddress = (eventId) => ({ name: 'boardSnapshot', eventId })

  /** Returns, for each address, whether it remains in a cache that holds two values. */
  async function writeInOrder(addresses, openedEventIds = []) {
    const cache = await openTestCache({ maxSizeBytes: 25_000 })
    for (const eventId of openedEventIds) await cache.markEventOpened(eventId)
    for (const address of addresses) await cache.write(address, buildValue(10))
    return addresses.map(cache.has)
  }

  test('evicts the least recently opened event', async () => {
    expect(await writeInOrder(['a', 'b', 'c'].map(getBoardAddress), ['b', 'a', 'c'])).toEqual([true, false, true])
  })

  test('evicts the oldest item details before their board', async () => {
    const detailAddresses = ['item-1', 'item-2'].map((itemId) => ({ name: 'comments', eventId: 'a', itemId }))

    expect(await writeInOrder([getBoardAddress('a'), ...detailAddresses])).toEqual([true, false, true])
  })

  test('keeps what Event List shows', async () => {
    const addresses = [{ name: 'event', eventId: 'a' }, getBoardAddress('b'), getBoardAddress('c')]

    expect(await writeInOrder(addresses, ['a', 'b', 'c'])).toEqual([true, false, true])
  })

  test('refuses a value over the cap without evicting anything', async () => {
    const cache = await openTestCache({ maxSizeBytes: 25_000 })
    await cache.write(getBoardAddress('a'), buildValue(10))

    expect(await cache.write(getBoardAddress('b'), buildValue(30))).toBe(false)
    expect(cache.has(getBoardAddress('a'))).toBe(true)
  })
})
