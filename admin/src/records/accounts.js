// Writes accounts: an Auth user and its User document.
import { getAuth } from 'firebase-admin/auth'
import { FieldValue } from 'firebase-admin/firestore'
import { commitBatch, createDocument } from './documents.js'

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
