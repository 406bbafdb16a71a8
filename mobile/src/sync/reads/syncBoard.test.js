// The first fetch, the cursor and live changes of a board.
import { jest } from '@jest/globals'
import { getTitles } from '../../../../tests/support/buildItem.js'
import { advanceTime, createMemoryClient, EVENT_ID } from '../../../../tests/support/memoryClient.js'
import {
  selectBoardConnection,
  selectBoardLoadState,
  selectStoredItem,
  selectStoredItems,
} from '../../store/storedSelectors.js'

const HOUR_MS = 3_600_000

let app
let serverTimeMs

beforeEach(async () => {
  app = createMemoryClient()
  serverTimeMs = Date.now()
  await app.signIn()
})

const getItems = () => app.select(selectStoredItems, EVENT_ID)
const getConnection = () => app.select(selectBoardConnection, EVENT_ID)

function advanceServerHour() {
  serverTimeMs += HOUR_MS
  app.backend.rotateToken(serverTimeMs)
}

/** Adds item-1000, item-1001, … an hour before the current token. */
function addOldItems(itemCount) {
  for (let index = 0; index < itemCount; index += 1) app.setItem(`item-${1000 + index}`)
  advanceServerHour()
}

function countItemReads() {
  return app.backend.reads.filter(({ query }) => query.collectionPath === 'items').flatMap(({ records }) => records)
    .length
}

function interceptSecondPage(beforeRead) {
  const { getPage } = app.services.database
  jest
    .spyOn(app.services.database, 'getPage')
    .mockImplementationOnce(getPage)
    .mockImplementationOnce(async (query, cursor) => {
      await beforeRead()
      return getPage(query, cursor)
    })
}

describe('the first fetch', () => {
  beforeEach(() => addOldItems(150))

  test('shows the first page before the second arrives', async () => {
    interceptSecondPage(() => new Promise(() => {}))

    await app.openBoard()

    expect(getItems()).toHaveLength(100)
    expect(app.select(selectBoardLoadState, EVENT_ID)).toBe('ready')
    expect(getConnection()).toBe('connecting')
  })

  test('includes an edit, a deletion and a creation in a page that it has already read', async () => {
    interceptSecondPage(() => {
      app.setItem('item-1000', { status: 'done' })
      app.backend.deleteDocument('items/item-1001')
      app.setItem('item-0001')
    })

    await app.openBoard()

    expect(getItems().slice(0, 3)).toMatchObject([{ id: 'item-0001' }, { status: 'done' }, { id: 'item-1002' }])
  })

  test('continues after a failure without reading a page twice', async () => {
    interceptSecondPage(() => app.backend.setReachable(false))
    await app.openBoard()

    app.backend.setReachable(true)
    await advanceTime(1000)

    expect(getItems()).toHaveLength(150)
    expect(countItemReads()).toBe(150)
  })

  test('keeps its original cursor when it continues under a newer token', async () => {
    interceptSecondPage(() => app.backend.setReachable(false))
    await app.openBoard()
    app.setItem('item-1000', { status: 'done' })

    app.backend.setReachable(true)
    advanceServerHour()
    await advanceTime()

    expect(getItems()[0].status).toBe('done')
  })

  test('starts again after a kill', async () => {
    interceptSecondPage(() => new Promise(() => {}))
    await app.openBoard()

    await app.launch()
    await app.openBoard()

    expect(getItems()).toHaveLength(150)
  })

  test('is unavailable offline and loads on reconnect', async () => {
    await app.setOnline(false)
    await app.openBoard()
    expect(app.select(selectBoardLoadState, EVENT_ID)).toBe('unavailable')

    await app.setOnline(true)

    expect(getItems()).toHaveLength(150)
  })
})

describe('a saved board', () => {
  beforeEach(async () => {
    addOldItems(3)
    await app.openBoard()
  })

  function changeItemsWhileStopped() {
    app.client.stop()
    app.setItem('item-1000', { title: 'changed' })
    app.backend.deleteDocument('items/item-1001')
    advanceServerHour()
  }

  test.each([0, 24, -24])('reads only the changes when the clock is %i hours wrong', async (offsetHours) => {
    app.device.clock.setOffsetMs(offsetHours * HOUR_MS)
    advanceServerHour()
    await advanceTime()
    changeItemsWhileStopped()

    await app.launch()
    await app.openBoard()

    expect(getTitles(getItems())).toEqual(['changed', 'item-1002'])
    expect(countItemReads()).toBe(4)
  })

  test('fetches the changes again if they were not saved', async () => {
    changeItemsWhileStopped()
    app.device.keyValueStorage.setFull(true)
    await app.launch()
    await app.openBoard()

    app.device.keyValueStorage.setFull(false)
    await app.launch()
    await app.openBoard()

    expect(getTitles(getItems())).toEqual(['changed', 'item-1002'])
  })

  test('shows live changes after an offline restart', async () => {
    app.setItem('item-1000', { title: 'changed' })
    app.backend.deleteDocument('items/item-1001')
    await advanceTime()

    await app.launchOffline()
    await app.openBoard()

    expect(getTitles(getItems())).toEqual(['changed', 'item-1002'])
    expect(getConnection()).toBe('offline')
  })

  test('is fetched again when its rows are unreadable', async () => {
    const { keyValueStorage } = app.device
    const snapshotKey = (await keyValueStorage.getAllKeys()).find((key) => key.includes('boardSnapshot'))
    await keyValueStorage.setItem(snapshotKey, '[{"truncated')

    await app.launch()
    await app.openBoard()

    expect(getItems()).toHaveLength(3)
  })

  test('keeps the identity of the other items when one changes', async () => {
    app.setItem('item-1001', { status: 'done' })
    await advanceTime()
    const previousItems = getItems()

    app.setItem('item-1000', { status: 'done' })
    await advanceTime()

    expect(getTitles(getItems().filter((item) => !previousItems.includes(item)))).toEqual(['item-1000'])
  })

  test('includes a write that was requested shortly before the token was issued and committed after it', async () => {
    app.setItem('item-1000', { status: 'done', updatedAt: serverTimeMs - 30_000 })
    await advanceTime()

    expect(getItems()[0].status).toBe('done')
  })

  test('asks for a new token after an import, to move the cursor past it', async () => {
    const refreshToken = jest.spyOn(app.services.auth, 'refreshToken')

    for (let index = 0; index <= 500; index += 1) app.setItem(`imported-${index}`)
    await advanceTime(3 * 60_000)

    expect(refreshToken).toHaveBeenCalledTimes(1)
  })

  test('fills in the fields that a web write omits', async () => {
    app.backend.setDocument('items/bare', { eventId: EVENT_ID, title: 'Bare', itemNumber: 7, tags: null })
    await advanceTime()

    const expected = { itemNumber: '7', status: 'todo', tags: [], assigneeIds: [], startsAt: null }
    expect(app.select(selectStoredItem, EVENT_ID, 'bare')).toMatchObject(expected)
  })

  test('never shows offline during a token rotation', async () => {
    const connections = new Set()
    app.client.store.subscribe(() => connections.add(getConnection()))

    advanceServerHour()
    await advanceTime(10_000)

    expect([...connections]).toEqual(['connecting', 'live'])
  })

  test('shows offline when the server is silent and live when it answers again', async () => {
    app.backend.setReachable(false)
    await advanceTime(5000)
    expect(getConnection()).toBe('offline')

    app.backend.setReachable(true)
    await advanceTime()
    expect(getConnection()).toBe('live')
  })

  test('retries a failing subscription at least every 30 seconds', async () => {
    const endFailure = app.backend.failReads('itemTombstones')
    await advanceTime(10 * 60_000)
    expect(getConnection()).toBe('offline')

    endFailure()
    await advanceTime(30_000)

    expect(getConnection()).toBe('live')
  })
})
