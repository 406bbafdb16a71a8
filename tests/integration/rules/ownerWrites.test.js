// Which fields and values an owner may write.
import { deleteDoc, deleteField, doc, setDoc, updateDoc } from 'firebase/firestore/lite'
import { buildRegistration, getDecision, seedDocuments } from './rulesEnvironment.js'

const updateAsOwner = (path, fields) => getDecision('maya', (database) => updateDoc(doc(database, path), fields))
const setAsOwner = (path, data) => getDecision('maya', (database) => setDoc(doc(database, path), data))

describe('users', () => {
  beforeEach(() => seedDocuments({ 'users/maya': { displayName: 'Maya', mustChangePassword: true } }))

  test.each([
    ['allowed', 'turning a toggle off', { 'notificationPreferences.mentions': false }],
    ['denied', 'an unknown toggle', { 'notificationPreferences.budgets': false }],
    ['denied', 'a toggle that is not a boolean', { 'notificationPreferences.mentions': 'off' }],
    ['denied', 'preferences that are not a map', { notificationPreferences: false }],
    ['allowed', 'clearing mustChangePassword', { mustChangePassword: false }],
    ['denied', 'deleting mustChangePassword', { mustChangePassword: deleteField() }],
    ['denied', 'a new displayName', { mustChangePassword: false, displayName: 'Organizer' }],
    ['denied', 'a role', { mustChangePassword: false, role: 'producer' }],
  ])('%s: %s', async (expectedDecision, _, fields) => {
    expect(await updateAsOwner('users/maya', fields)).toBe(expectedDecision)
  })

  test.each([
    ['allowed', false],
    ['denied', true],
  ])('%s: writing %s to a cleared mustChangePassword', async (expectedDecision, mustChangePassword) => {
    await updateAsOwner('users/maya', { mustChangePassword: false })

    expect(await updateAsOwner('users/maya', { mustChangePassword })).toBe(expectedDecision)
  })

  test('denied: creating the own document', async () => {
    await seedDocuments({ 'users/maya': null })

    expect(await setAsOwner('users/maya', { mustChangePassword: false })).toBe('denied')
  })
})

test('denied: creating an own membership', async () => {
  expect(await setAsOwner('memberships/show_maya', { eventId: 'show', userId: 'maya', role: 'team' })).toBe('denied')
})

describe('notifications', () => {
  beforeEach(() => seedDocuments({ 'notifications/first': { userId: 'maya', text: 'Hello', read: false } }))

  test.each([
    ['allowed', 'the read flag', { read: true }],
    ['denied', 'a read flag that is not a boolean', { read: 'yes' }],
    ['denied', 'the text', { read: true, text: 'Changed' }],
    ['denied', 'another recipient', { read: true, userId: 'diego' }],
  ])('%s: %s', async (expectedDecision, _, fields) => {
    expect(await updateAsOwner('notifications/first', fields)).toBe(expectedDecision)
  })
})

describe('deviceRegistrations', () => {
  test.each([
    ['allowed', 'an Android registration', {}],
    ['allowed', 'an iOS registration', { platform: 'ios', apnsEnvironment: 'development' }],
    ['denied', "another user's id", { userId: 'diego' }],
    ['denied', 'an unknown platform', { platform: 'web' }],
    ['denied', 'an unknown APNs environment', { apnsEnvironment: 'staging' }],
    ['denied', 'a token with path syntax', { deviceToken: 'token/../channels' }],
    ['denied', 'an empty token', { deviceToken: '' }],
    ['denied', 'an oversized token', { deviceToken: 'a'.repeat(1025) }],
    ['denied', 'a time that is not a Timestamp', { updatedAt: 1 }],
    ['denied', 'an unknown field', { role: 'producer' }],
  ])('%s: %s', async (expectedDecision, _, fields) => {
    expect(await setAsOwner('deviceRegistrations/maya_phone', buildRegistration('maya', fields))).toBe(expectedDecision)
  })

  test.each(['diego_phone', 'mayab_phone'])('denied: the document id %s', async (registrationId) => {
    expect(await setAsOwner(`deviceRegistrations/${registrationId}`, buildRegistration('maya'))).toBe('denied')
  })

  test("denied: replacing the registration of a user whose id extends the caller's", async () => {
    await seedDocuments({ 'deviceRegistrations/maya_b_phone': buildRegistration('maya_b') })

    expect(await setAsOwner('deviceRegistrations/maya_b_phone', buildRegistration('maya'))).toBe('denied')
  })

  test('allowed: deleting a registration that does not exist, as a sign-out without push permission does', async () => {
    expect(await getDecision('maya', (database) => deleteDoc(doc(database, 'deviceRegistrations/maya_absent')))).toBe(
      'allowed',
    )
  })
})
