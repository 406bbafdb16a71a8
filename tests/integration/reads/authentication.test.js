// Sign-in errors, the first-login password change and expiry, against the Auth emulator.
import {
  selectHasSessionExpired,
  selectSessionStatus,
  selectStoredProfile,
} from '../../../mobile/src/store/storedSelectors.js'
import { auth, createTestUser } from '../../support/fixtures.js'
import { waitUntil } from '../../support/waitUntil.js'
import { restartPhone, startPhone } from './phones.js'

let user, phone

beforeEach(async () => {
  user = await createTestUser({ mustChangePassword: true })
  phone = await startPhone()
})

test('a wrong password and an unknown address give the same reason', async () => {
  const expected = { reason: 'invalid_credentials' }

  await expect(phone.client.signIn(user.email, 'wrong-password')).rejects.toMatchObject(expected)
  await expect(phone.client.signIn('nobody@example.test', user.password)).rejects.toMatchObject(expected)
})

test('sign-in fails with network in airplane mode', async () => {
  phone.setOnline(false)

  await expect(phone.client.signIn(user.email, user.password)).rejects.toMatchObject({ reason: 'network' })
})

test('changePassword sets the password and clears mustChangePassword', async () => {
  await phone.client.signIn(user.email, user.password)

  await phone.client.changePassword({ newPassword: 'a-new-password', currentPassword: user.password })

  await waitUntil(() => expect(phone.select(selectStoredProfile).mustChangePassword).toBe(false))
  await phone.client.signOut()
  await phone.client.signIn(user.email, 'a-new-password')
  expect(phone.select(selectSessionStatus)).toBe('signedIn')
})

test('changePassword refuses the temporary password as the new one', async () => {
  await phone.client.signIn(user.email, user.password)

  await expect(phone.client.changePassword({ newPassword: user.password })).rejects.toMatchObject({
    reason: 'password_unchanged',
  })
})

test('the session of a disabled account expires at the next start', async () => {
  await phone.client.signIn(user.email, user.password)
  await auth.updateUser(user.id, { disabled: true })

  const restartedPhone = await restartPhone(phone)

  await waitUntil(() => expect(restartedPhone.select(selectHasSessionExpired)).toBe(true))
  await expect(restartedPhone.client.signIn(user.email, user.password)).rejects.toMatchObject({
    reason: 'account_disabled',
  })
})
