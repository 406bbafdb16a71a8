// Tests the commands that write accounts and memberships.
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { readRecord, readRecords } from '../../../admin/src/records/documents.js'
import { selectUserId } from '../../../mobile/src/store/storedSelectors.js'
import { auth, createTestEvent, createTestUser } from '../../support/fixtures.js'
import { createHeadlessClient } from '../../support/headlessClient.js'
import { runAdmin } from '../../support/runAdmin.js'
import { createFilePath, writeSheet, writeTestFile } from '../../support/sheetFiles.js'
import { parsePasswords, runEventCommand } from './commands.js'

let user
let event

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Dana Kim' })
  event = await createTestEvent({ members: [{ user, role: 'team' }] })
})

const createEmail = () => `${randomUUID()}@example.test`
const readMemberships = () => readRecords('memberships', { eventId: event.id })
const importMembers = (line, ...options) =>
  runEventCommand(event, 'import-members', writeSheet('Name,Email,Role', line), ...options)

/** Returns the id of the user whom the app signs in. */
async function signIn(email, password) {
  const phone = await createHeadlessClient()
  try {
    await phone.client.start()
    await phone.client.signIn(email, password)
    return phone.select(selectUserId)
  } finally {
    await phone.close()
  }
}

describe('import-members', () => {
  test("changes an existing member's role and not their password", async () => {
    await importMembers(`Dana Kim,${user.email.toUpperCase()},Vendor`)

    expect(await readMemberships()).toMatchObject([{ userId: user.id, role: 'vendor' }])
    expect(await readRecord('users', user.id)).toMatchObject({ mustChangePassword: false })
    expect(await signIn(user.email, user.password)).toBe(user.id)
  })

  test('corrects a name', async () => {
    await importMembers(`Dana Kim-Lee,${user.email},Team`)

    expect(await readRecord('users', user.id)).toMatchObject({ displayName: 'Dana Kim-Lee' })
  })

  test('completes an account that an interrupted import left without a User document', async () => {
    const { uid, email } = await auth.createUser({ email: createEmail() })

    await importMembers(`Sam,${email},Team`)

    expect(await readRecord('users', uid)).toMatchObject({ displayName: 'Sam', mustChangePassword: true })
  })

  test('writes a name that looks like a formula as text', async () => {
    const passwordsPath = createFilePath('passwords.csv')

    await importMembers(`=1+1,${createEmail()},Team`, '--passwords-file', passwordsPath)

    expect(parsePasswords(readFileSync(passwordsPath))).toMatchObject([{ name: "'=1+1" }])
  })

  test('creates no account when the passwords file exists', async () => {
    const email = createEmail()
    const passwordsPath = writeTestFile('passwords.csv', 'earlier passwords')

    await expect(importMembers(`Sam,${email},Team`, '--passwords-file', passwordsPath)).rejects.toThrow(
      'already exists',
    )

    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })
})

test('remove-member deletes the membership and keeps the account', async () => {
  await runEventCommand(event, 'remove-member', user.email)

  expect(await readMemberships()).toEqual([])
  expect(await readRecord('users', user.id)).not.toBeNull()
})

test('reset-password sets a temporary password', async () => {
  const { stdout } = await runAdmin('reset-password', user.email)

  expect(await signIn(user.email, stdout.trim().split(' ').at(-1))).toBe(user.id)
  expect(await readRecord('users', user.id)).toMatchObject({ mustChangePassword: true })
})
