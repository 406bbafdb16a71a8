// Start-up, sign-in, expiry and sign-out.
import { jest } from '@jest/globals'
import { AppError } from '@rigday/domain'
import { advanceTime, createMemoryClient, EVENT_ID, USER } from '../../../tests/support/memoryClient.js'
import { readStoredText } from '../../../tests/support/readDeviceData.js'
import { selectUnsentActions } from '../store/queueSelectors.js'
import {
  selectBoardSettings,
  selectEvents,
  selectEventsLoadState,
  selectHasSessionExpired,
  selectSessionStatus,
} from '../store/storedSelectors.js'

let app

beforeEach(() => {
  app = createMemoryClient()
  app.setItem('truss')
})

function enqueueComment() {
  const payload = { commentId: 'comment-1', body: 'Check the motors', mentionIds: [] }
  return app.getSession().queue.enqueueAction({ kind: 'addComment', eventId: EVENT_ID, itemId: 'truss', payload })
}

describe('start-up', () => {
  test('shows the saved events while Firebase never answers', async () => {
    await app.signIn()
    jest.spyOn(app.services.auth, 'onUserChange').mockReturnValue(() => {})
    jest.spyOn(app.services.database, 'subscribe').mockReturnValue(() => {})

    await app.launch()

    expect(app.select(selectSessionStatus)).toBe('signedIn')
    expect(app.select(selectEvents)).toMatchObject([{ name: 'Festival' }])
  })

  test('finishes a sign-out that a kill interrupted', async () => {
    await app.signIn()
    jest.spyOn(app.services.keyValueStorage, 'multiRemove').mockReturnValueOnce(new Promise(() => {}))
    app.client.signOut()
    await advanceTime()

    await app.launch()

    expect(app.select(selectSessionStatus)).toBe('signedOut')
    expect(app.backend.getSignedInUserId()).toBeNull()
    expect(await readStoredText(app.device)).not.toContain('Festival')
  })

  test('restores the board settings', async () => {
    await app.signIn()
    app.getSession().setBoardSettings(EVENT_ID, { grouping: 'location' })
    app.getSession().setBoardSettings(EVENT_ID, { filters: { tags: ['stage'] } })

    await app.launchOffline()

    expect(app.select(selectBoardSettings, EVENT_ID)).toEqual({ grouping: 'location', filters: { tags: ['stage'] } })
  })
})

test('stays signed out after a wrong password', async () => {
  await expect(app.signIn({ ...USER, password: 'wrong' })).rejects.toMatchObject({ reason: 'invalid_credentials' })

  expect(app.select(selectSessionStatus)).toBe('signedOut')
})

test('shows live data when the disk is full', async () => {
  app.device.keyValueStorage.setFull(true)

  await app.signIn()

  expect(app.select(selectEvents)).toHaveLength(1)
})

test('an expired session returns to sign-in and keeps the queue', async () => {
  await app.signIn()
  await enqueueComment()

  app.backend.expireSession()

  expect(app.select(selectSessionStatus)).toBe('signedOut')
  expect(app.select(selectHasSessionExpired)).toBe(true)
  await app.signIn()
  expect(app.select(selectUnsentActions)).toHaveLength(1)
})

test('changePassword clears mustChangePassword', async () => {
  app.backend.setDocument(`users/${USER.id}`, { mustChangePassword: true })
  await app.signIn()

  await app.client.changePassword({ newPassword: 'new-password' })
  await advanceTime()

  expect(app.backend.getDocument(`users/${USER.id}`).mustChangePassword).toBe(false)
})

test('stop ends every subscription and timer', async () => {
  app.setItem('truss', { assigneeIds: [USER.id] })
  app.setFile('truss', 'rider')
  await app.signIn()
  await app.openItem('truss')

  app.client.stop()
  await advanceTime()

  expect(app.backend.getSubscriptionCount()).toBe(0)
  expect(jest.getTimerCount()).toBe(0)
})

describe('sign-out', () => {
  test('deletes the cache, downloads and tokens while offline', async () => {
    const storageKey = app.setFile('truss', 'rider')
    await app.signIn()
    await app.openItem('truss')
    await app.getSession().downloads.getFileUri({ storageKey })
    await app.setOnline(false)
    jest.spyOn(app.services.push, 'unregister').mockRejectedValue(new AppError('network', 'Offline'))

    await app.client.signOut()

    expect(await readStoredText(app.device)).not.toMatch(/truss|Festival/)
    expect(await app.device.fileStorage.list('downloads')).toEqual([])
    expect(app.backend.getSignedInUserId()).toBeNull()
    expect(app.select(selectHasSessionExpired)).toBe(false)
  })

  test('shows the next user nothing of the previous one', async () => {
    const otherUser = { id: 'user-2', email: 'user-2@example.test', password: 'password-2' }
    app.backend.addAccount(otherUser)
    await app.signIn()
    await enqueueComment()
    app.getSession().setBoardSettings(EVENT_ID, { grouping: 'location' })

    await app.client.signOut()
    await app.signIn(otherUser)

    expect(app.select(selectEventsLoadState)).toBe('ready')
    expect(app.select(selectEvents)).toEqual([])
    expect(app.select(selectUnsentActions)).toEqual([])
    expect(app.select(selectBoardSettings, EVENT_ID)).toEqual({})
  })
})

describe('push registration', () => {
  test('does not ask for the permission at sign-in', async () => {
    await app.signIn()

    expect(await app.device.push.getPermission()).toBe('undetermined')
  })

  test('lasts from enablePush until sign-out', async () => {
    await app.signIn()

    await app.getSession().enablePush()
    await advanceTime()
    expect(app.device.push.getRegistration()).toMatchObject({ userId: USER.id })

    await app.client.signOut()
    expect(app.device.push.getRegistration()).toBeNull()
  })

  test('ends on reconnect after a sign-out that could not unregister', async () => {
    await app.signIn()
    await app.getSession().enablePush()
    await app.setOnline(false)
    jest.spyOn(app.services.push, 'unregister').mockRejectedValue(new AppError('network', 'Offline'))
    await app.client.signOut()
    expect(app.device.push.getRegistration()).not.toBeNull()

    await app.setOnline(true)

    expect(app.device.push.getRegistration()).toBeNull()
  })

  test('happens on return from granting the permission in Settings', async () => {
    await app.signIn()

    app.device.push.setPermission('granted')
    app.device.appState.setActive(true)
    await advanceTime()

    expect(app.device.push.getRegistration()).toMatchObject({ userId: USER.id })
  })
})
