// Copies the public part of a User document to memberships.
import { getFirestore } from 'firebase-admin/firestore'
import { getUserReference } from '../services/documents.js'

/** Reads the current User document in the transaction, so a late trigger never restores an old name. */
export function copyProfile(userId, membershipReferences) {
  return getFirestore().runTransaction(async (transaction) => {
    const [user, ...memberships] = await transaction.getAll(getUserReference(userId), ...membershipReferences)
    if (!user.exists) return

    const { displayName, avatarUrl = null } = user.data()
    for (const membership of memberships.filter(({ exists }) => exists)) {
      const isCurrent = membership.get('displayName') === displayName && membership.get('avatarUrl') === avatarUrl
      if (!isCurrent) transaction.update(membership.ref, { displayName, avatarUrl })
    }
  })
}
