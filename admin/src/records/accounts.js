// Writes accounts: an Auth user and its User document.
import { getAuth } from 'firebase-admin/auth'
import { FieldValue } from 'firebase-admin/firestore'
import { commitBatch, createDocument, getReference } from './documents.js'

/** Creates the User document of the existing Auth user `id`. */
export function createUserProfile({ id, email, displayName, mustChangePassword }) {
  return commitBatch((batch) =>
    createDocument(batch, 'users', {
      id,
      email,
      displayName,
      avatarUrl: null,
      mustChangePassword,
      notificationPreferences: { assignments: true, mentions: true, attention: true },
      createdAt: FieldValue.serverTimestamp(),
    }),
  )
}

/** Creates an account and returns its User record. Auth generates `id` when it is undefined. */
export async function createAccount({ id, email, displayName, password, mustChangePassword }) {
  const { uid } = await getAuth().createUser({ uid: id, email, displayName, password })
  return createUserProfile({ id: uid, email, displayName, mustChangePassword })
}

/** The backend's user trigger copies the name to the user's memberships. */
export async function renameAccount(userId, displayName) {
  await getAuth().updateUser(userId, { displayName })
  await getReference('users', userId).update({ displayName })
}

/** Sets a password that the user must change at their next sign-in, and ends their sessions. */
export async function setTemporaryPassword(userId, password) {
  await getReference('users', userId).update({ mustChangePassword: true })
  await getAuth().updateUser(userId, { password })
  await getAuth().revokeRefreshTokens(userId)
}
