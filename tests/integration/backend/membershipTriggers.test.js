// The triggers on memberships and users.
import { handleMembershipCreated } from '../../../backend/src/triggers/handleMembershipCreated.js'
import { handleUserWritten } from '../../../backend/src/triggers/handleUserWritten.js'
import {
  captureWrite,
  createTestUser,
  event,
  otherEvent,
  readRecords,
  removeTestMember,
  setTestMember,
} from './support/isolatedBackend.js'

let user

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Sam Lee' })
})

const readUserRecords = (collectionPath) => readRecords(collectionPath, { userId: user.id })

describe('membership created', () => {
  async function captureCreation() {
    const createMembership = (reference) => reference.create({ eventId: event.id, userId: user.id, role: 'crew_lead' })
    const { id, data } = await captureWrite(`memberships/${event.id}_${user.id}`, {}, createMembership)
    return { id, data: data.after }
  }

  test('notifies the user once, even if delivered twice', async () => {
    const triggerEvent = await captureCreation()

    await handleMembershipCreated(triggerEvent)
    await handleMembershipCreated(triggerEvent)

    expect(await readUserRecords('notifications')).toMatchObject([
      {
        type: 'assigned_event',
        itemId: null,
        title: 'You were added to an event',
        text: 'Northlight Summit, as crew lead',
      },
    ])
  })

  test('copies the name and avatar, and not the e-mail address', async () => {
    await handleMembershipCreated(await captureCreation())

    const [{ id, eventId, userId, role, ...copiedFields }] = await readUserRecords('memberships')
    expect(copiedFields).toEqual({ displayName: 'Sam Lee', avatarUrl: null })
  })

  test('writes nothing when it runs after the member was removed', async () => {
    const triggerEvent = await captureCreation()
    await removeTestMember(event, user)

    await handleMembershipCreated(triggerEvent)

    expect(await readUserRecords('memberships')).toEqual([])
    expect(await readUserRecords('notifications')).toEqual([])
  })
})

describe('user written', () => {
  const captureUpdate = (fields) =>
    captureWrite(`users/${user.id}`, { userId: user.id }, (reference) => reference.update(fields))

  test('copies a new name and avatar to every membership', async () => {
    await setTestMember(event, user, 'team')
    await setTestMember(otherEvent, user, 'vendor')
    const profile = { displayName: 'Sam Park', avatarUrl: 'https://example.test/sam.png' }

    await handleUserWritten(await captureUpdate(profile))

    expect(await readUserRecords('memberships')).toMatchObject([profile, profile])
  })

  test('keeps the latest name when two renames are delivered in reverse order', async () => {
    await setTestMember(event, user, 'team')
    const firstRename = await captureUpdate({ displayName: 'Sam Park' })
    const secondRename = await captureUpdate({ displayName: 'Sam Park-Lee' })

    await handleUserWritten(secondRename)
    await handleUserWritten(firstRename)

    expect(await readUserRecords('memberships')).toMatchObject([{ displayName: 'Sam Park-Lee' }])
  })
})
