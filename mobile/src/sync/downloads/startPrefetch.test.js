// Which details and files are saved without being opened.
import { advanceTime, createMemoryClient, EVENT_ID, USER } from '../../../../tests/support/memoryClient.js'
import {
  selectBoardLoadState,
  selectIsFileSaved,
  selectLocations,
  selectStoredRecords,
} from '../../store/storedSelectors.js'

let app, storageKey

beforeEach(() => {
  app = createMemoryClient()
  app.setItem('own', { assigneeIds: [USER.id] })
  app.setItem('own-done', { assigneeIds: [USER.id], status: 'done' })
  app.setItem('other')
  storageKey = app.setFile('own', 'rider')
})

function getFetchedChecklistPaths() {
  return app.backend.reads.map(({ query }) => query.collectionPath).filter((path) => path?.endsWith('/checklist'))
}

test("reads only the user's own open items", async () => {
  await app.signIn()

  expect(getFetchedChecklistPaths()).toEqual(['items/own/checklist'])
})

test('makes the details available offline although the board was never opened', async () => {
  await app.signIn()

  await app.launchOffline()
  await app.openItem('own')

  expect(app.select(selectStoredRecords, 'own', 'files')).toMatchObject([{ storageKey }])
})

test('makes the board ready offline, with its location names, although it was never opened', async () => {
  app.backend.setDocument('locations/hall-a', { eventId: EVENT_ID, name: 'Hall A' })
  await app.signIn()

  await app.launchOffline()
  await app.openBoard()

  expect(app.select(selectBoardLoadState, EVENT_ID)).toBe('ready')
  expect(app.select(selectLocations, EVENT_ID)).toMatchObject([{ name: 'Hall A' }])
})

test('downloads files only on Wi-Fi', async () => {
  app.device.network.setState({ isWifi: false })
  await app.signIn()
  expect(app.select(selectIsFileSaved, storageKey)).toBe(false)

  app.device.network.setState({ isWifi: true })
  await advanceTime()

  expect(app.select(selectIsFileSaved, storageKey)).toBe(true)
})

test('reads an unchanged item again after an hour, not after a restart', async () => {
  await app.signIn()

  await app.launch()
  expect(getFetchedChecklistPaths()).toHaveLength(1)

  await advanceTime(65 * 60_000)
  expect(getFetchedChecklistPaths()).toHaveLength(2)
})

test('reads an item once for a run of changes', async () => {
  await app.signIn()

  for (const updatedAt of [1, 2, 3]) {
    app.setItem('own', { assigneeIds: [USER.id], updatedAt })
    await advanceTime(1000)
  }
  await advanceTime(5 * 60_000)

  expect(getFetchedChecklistPaths()).toHaveLength(2)
})
