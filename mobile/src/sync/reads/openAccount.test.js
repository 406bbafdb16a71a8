// Open items, event progress, notifications and reconnection.
import { jest } from '@jest/globals'
import { getTitles } from '../../../../tests/support/buildItem.js'
import { advanceTime, createMemoryClient, EVENT_ID, USER } from '../../../../tests/support/memoryClient.js'
import {
  selectEventProgress,
  selectNotificationsState,
  selectStoredNotifications,
  selectStoredOpenItems,
  selectStoredUnreadNotifications,
} from '../../store/storedSelectors.js'

let app

beforeEach(() => {
  app = createMemoryClient()
  app.setItem('own-open', { assigneeIds: [USER.id] })
  app.setItem('own-done', { assigneeIds: [USER.id], status: 'done' })
  app.setItem('other')
})

describe('open items', () => {
  test('are the assigned items that are not done', async () => {
    await app.signIn()

    expect(getTitles(app.select(selectStoredOpenItems, EVENT_ID))).toEqual(['own-open'])
  })

  test('are not read for a past event', async () => {
    app.backend.setDocument(`events/${EVENT_ID}`, { status: 'closed' })

    await app.signIn()

    expect(app.backend.reads.filter(({ query }) => query.collectionPath === 'items')).toEqual([])
  })
})

describe('event progress', () => {
  const getProgress = () => app.select(selectEventProgress, EVENT_ID)

  test.each([
    ['team', 3],
    ['vendor', 2],
  ])('counts the items that the %s role can read', async (role, totalCount) => {
    app.setRole(role)

    await app.signIn()

    expect(getProgress()).toEqual({ doneCount: 1, totalCount })
  })

  test('is counted again after a minute while the board is closed', async () => {
    await app.signIn()

    app.setItem('other', { status: 'done' })
    await advanceTime(60_000)

    expect(getProgress().doneCount).toBe(2)
  })

  test('keeps the counts of the live board after an offline restart', async () => {
    await app.signIn()
    await app.openBoard()
    app.setItem('other', { status: 'done' })
    await advanceTime()

    await app.launchOffline()

    expect(getProgress()).toEqual({ doneCount: 2, totalCount: 3 })
  })
})

describe('notifications', () => {
  beforeEach(async () => {
    for (let index = 1; index <= 40; index += 1) {
      app.backend.setDocument(`notifications/${index}`, { userId: USER.id, read: index > 1, createdAt: index })
    }
    await app.signIn()
  })

  test('include an unread one beyond the loaded page in the unread list', () => {
    expect(app.select(selectStoredNotifications).at(-1).createdAt).toBe(11)
    expect(app.select(selectStoredUnreadNotifications)).toMatchObject([{ createdAt: 1 }])
  })

  test('load older pages on request', async () => {
    app.getSession().loadMoreNotifications()
    await advanceTime()

    expect(app.select(selectStoredNotifications)).toHaveLength(40)
    expect(app.select(selectNotificationsState).hasMore).toBe(false)
  })
})

describe('the database connection', () => {
  let reconnect

  beforeEach(async () => {
    reconnect = jest.spyOn(app.services.database, 'reconnect')
    await app.signIn()
  })

  async function openSilentBoard() {
    jest.spyOn(app.services.database, 'subscribe').mockReturnValue(() => {})
    app.getSession().openBoard(EVENT_ID)
    await advanceTime(6000)
  }

  test('is replaced when a new read stays silent although the earlier reads appear live', async () => {
    await openSilentBoard()

    await advanceTime(30_000)

    expect(reconnect).toHaveBeenCalledTimes(1)
  })

  test('is replaced by Retry on a silent read', async () => {
    await openSilentBoard()

    await app.getSession().refresh()

    expect(reconnect).toHaveBeenCalledTimes(1)
  })

  test.each([
    [0, 10],
    [1, 120],
  ])('is replaced %i times after %i seconds in the background', async (expectedCount, backgroundSeconds) => {
    app.device.appState.setActive(false)
    await advanceTime(backgroundSeconds * 1000)
    app.device.appState.setActive(true)

    expect(reconnect).toHaveBeenCalledTimes(expectedCount)
  })

  test('is replaced when the network returns', async () => {
    await app.setOnline(false)
    await app.setOnline(true)

    expect(reconnect).toHaveBeenCalledTimes(1)
  })

  test('is replaced after 30 seconds, then after 60 more, behind a captive portal', async () => {
    app.backend.setReachable(false)
    await advanceTime(100_000)

    expect(reconnect).toHaveBeenCalledTimes(2)
  })
})
