// Plans and writes the import of a crew list.
import { LIMITS } from '@rigday/domain'
import { createAccount, createUserProfile, renameAccount } from '../records/accounts.js'
import { commitBatch } from '../records/documents.js'
import { createMembership, updateMemberRole } from '../records/memberships.js'
import { CellError, mapRecords } from '../sheets/cellErrors.js'
import { assertCount } from '../sheets/limits.js'
import { createTemporaryPassword } from './createTemporaryPassword.js'
import { runInChunks } from './runInChunks.js'

/**
 * Returns `{ changes, unchangedCount, missingMemberships }`. A change is a sheet member with its stored `account` and
 * `membership`, if any, `isRenamed`, and a `password` only when the account is new.
 */
export function planMemberImport(sheetMembers, { accounts, memberships }) {
  const accountsByEmail = new Map(accounts.map((account) => [account.email, account]))
  const remainingMemberships = new Map(memberships.map((membership) => [membership.userId, membership]))

  const members = mapRecords(sheetMembers, ({ email, role, displayName: sheetName }) => {
    const account = accountsByEmail.get(email)
    const storedName = account?.profile?.displayName
    const displayName = sheetName ?? storedName
    if (!displayName) throw new CellError('name', `${email} has no account yet, so the row needs a name.`)

    const membership = remainingMemberships.get(account?.userId)
    remainingMemberships.delete(account?.userId)
    const isRenamed = storedName !== undefined && storedName !== displayName
    return {
      email,
      role,
      displayName,
      account,
      membership,
      isRenamed,
      password: account ? null : createTemporaryPassword(),
    }
  })

  const count = members.length + remainingMemberships.size
  assertCount({ subject: 'With this sheet the event', count, unit: 'members', limit: LIMITS.membersPerEvent })

  const changes = members.filter(({ role, membership, isRenamed }) => isRenamed || membership?.role !== role)
  return {
    changes,
    unchangedCount: members.length - changes.length,
    missingMemberships: [...remainingMemberships.values()],
  }
}

/** Returns the member's User record, which it creates or renames as needed. */
async function saveAccount({ email, displayName, password, account, isRenamed }) {
  if (!account) return createAccount({ email, displayName, password, mustChangePassword: true })
  if (!account.profile) return createUserProfile({ id: account.userId, email, displayName, mustChangePassword: true })

  if (isRenamed) await renameAccount(account.userId, displayName)
  return { ...account.profile, displayName }
}

/** Calls `onProgress(memberCount)` as members are written. */
export function applyMemberImport(eventId, changes, onProgress) {
  return runInChunks(changes, { chunkSize: 1, onProgress }, async ([change]) => {
    const { role, membership } = change
    const user = await saveAccount(change)
    if (!membership) await commitBatch((batch) => createMembership(batch, { eventId, user, role }))
    else if (membership.role !== role) await commitBatch((batch) => updateMemberRole(batch, { ...membership, role }))
  })
}
