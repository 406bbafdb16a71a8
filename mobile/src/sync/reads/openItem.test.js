// An item's sections: sharing, paging, load states and loss of access.
import { advanceTime, createMemoryClient, EVENT_ID, USER } from '../../../../tests/support/memoryClient.js'
import { readStoredText } from '../../../../tests/support/readDeviceData.js'
import {
  selectIsFileSaved,
  selectItemLoadState,
  selectSectionState,
  selectStoredRecords,
} from '../../store/storedSelectors.js'

let app

beforeEach(async () => {
  app = createMemoryClient()
  app.setItem('truss')
  app.backend.setDocument('items/truss/checklist/entry-1', { text: 'Safeties' })
  await app.signIn()
})

const getRecords = (section) => app.select(selectStoredRecords, 'truss', section)
const getSectionState = (section, itemId = 'truss') => app.select(selectSectionState, itemId, section)

test('two screens share the subscriptions, which end with the last one', async () => {
  const accountCount = app.backend.getSubscriptionCount()
  const closeOnlyScreen = await app.openItem('truss')
  const itemCount = app.backend.getSubscriptionCount()
  closeOnlyScreen()

  const [closeFirst, closeSecond] = await Promise.all([app.openItem('truss'), app.openItem('truss')])
  expect(app.backend.getSubscriptionCount()).toBe(itemCount)
  closeFirst()
  expect(getRecords('checklist')).toHaveLength(1)
  closeSecond()

  expect(app.backend.getSubscriptionCount()).toBe(accountCount)
  expect(getRecords('checklist')).toEqual([])
})

test('loads the newest comments first and older ones on request', async () => {
  for (let index = 1; index <= 100; index += 1)
    app.backend.setDocument(`items/truss/comments/${index}`, { createdAt: index })
  await app.openItem('truss')
  expect(getRecords('comments')[0].createdAt).toBe(51)

  app.getSession().loadMoreItemRecords('truss', 'comments')
  await advanceTime()

  expect(getRecords('comments')[0].createdAt).toBe(1)
  expect(getSectionState('comments')).toEqual({ loadState: 'ready', hasMore: false })
})

test('a section that was never saved is unavailable offline', async () => {
  await app.openBoard()
  await app.setOnline(false)

  await app.openItem('truss')

  expect(getSectionState('checklist').loadState).toBe('unavailable')
})

test('a denied read makes the client read its memberships', async () => {
  await app.openItem('truss')
  const readCount = app.backend.reads.length

  app.backend.failReads('locations')
  await advanceTime()

  expect(app.backend.reads.slice(readCount)).toMatchObject([{ query: { collectionPath: 'memberships' } }])
})

test('refresh restarts a failed section', async () => {
  const endFailure = app.backend.failReads('items/truss/checklist')
  await app.openItem('truss')
  expect(getSectionState('checklist').loadState).toBe('error')

  endFailure()
  await app.getSession().refresh()
  await advanceTime()

  expect(getSectionState('checklist').loadState).toBe('ready')
})

test('an item that a saved board lacks is not reported as deleted while offline', async () => {
  await app.openBoard()
  await app.launchOffline()

  await app.openItem('newer-item')

  expect(app.select(selectItemLoadState, EVENT_ID, 'newer-item')).toBe('unavailable')
})

test('the sections of a quick item are ready from before it is sent until they are live', async () => {
  const payload = { title: 'Chairs', locationId: null, startsAt: null, endsAt: null, assigneeIds: [], tags: [] }
  await app.getSession().queue.enqueueAction({ kind: 'createQuickItem', eventId: EVENT_ID, itemId: 'chairs', payload })
  await app.openItem('chairs')
  const loadStates = new Set()
  app.client.store.subscribe(() => loadStates.add(getSectionState('activity', 'chairs').loadState))

  app.setItem('chairs')
  app.backend.setDocument('items/chairs/activity/1', { type: 'created', createdAt: 1 })
  await advanceTime()

  expect([...loadStates]).toEqual(['ready'])
  expect(app.select(selectStoredRecords, 'chairs', 'activity')).toHaveLength(1)
})

test('a tick that is confirmed after its screen has closed is saved for offline use', async () => {
  const closeItem = await app.openItem('truss')
  const payload = { entryId: 'entry-1', done: true }
  await app
    .getSession()
    .queue.enqueueAction({ kind: 'setChecklistEntryDone', eventId: EVENT_ID, itemId: 'truss', payload })
  closeItem()
  await advanceTime()

  app.backend.setDocument('items/truss/checklist/entry-1', { text: 'Safeties', done: true, updatedAt: 2 })
  app.backend.calls[0].resolve({ updatedAt: 2 })
  await advanceTime(10_000)
  await app.launchOffline()
  await app.openItem('truss')

  expect(getRecords('checklist')).toMatchObject([{ done: true }])
})

describe('the item leaves the store, the cache and the downloads', () => {
  test.each([
    ['a hard delete', 'team', 'deleted', () => app.backend.deleteDocument('items/truss')],
    ['a removed membership', 'team', 'noAccess', () => app.removeMembership()],
    ['a change of role to vendor', 'team', 'noAccess', () => app.setRole('vendor')],
    ['an unassignment', 'vendor', 'noAccess', () => app.setItem('truss')],
  ])('after %s', async (name, role, expectedLoadState, applyChange) => {
    app.setRole(role)
    app.setItem('truss', { assigneeIds: role === 'vendor' ? [USER.id] : [], description: 'Private' })
    const storageKey = app.setFile('truss', 'rider')
    await app.openItem('truss')
    const fileUri = await app.getSession().downloads.getFileUri({ storageKey })

    applyChange()
    await advanceTime()

    expect(app.select(selectItemLoadState, EVENT_ID, 'truss')).toBe(expectedLoadState)
    expect(JSON.stringify(app.client.store.getState())).not.toMatch(/Private|Safeties/)
    expect(await readStoredText(app.device)).not.toMatch(/Private|Safeties/)
    expect(app.device.fileStorage.readBytes(fileUri)).toBeUndefined()
  })
})

test('deleting one file removes its download and keeps the others', async () => {
  const storageKeys = ['rider', 'diagram'].map((fileId) => app.setFile('truss', fileId))
  await app.openItem('truss')
  for (const storageKey of storageKeys) await app.getSession().downloads.getFileUri({ storageKey })

  app.backend.deleteDocument('items/truss/files/rider')
  await advanceTime()

  expect(storageKeys.map((storageKey) => app.select(selectIsFileSaved, storageKey))).toEqual([false, true])
})
