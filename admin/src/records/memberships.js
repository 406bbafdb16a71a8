// Writes memberships, which hold the roles.
import { FieldValue } from 'firebase-admin/firestore'
import { getReference } from './documents.js'

function getMembershipReference(eventId, userId) {
  return getReference('memberships', `${eventId}_${userId}`)
}

export function createMembership(batch, { eventId, user, role }) {
  batch.create(getMembershipReference(eventId, user.id), {
    eventId,
    userId: user.id,
    role,
    displayName: user.displayName,
    avatarUrl: user.avatarUrl ?? null,
    addedAt: FieldValue.serverTimestamp(),
  })
}

export function updateMemberRole(batch, { eventId, userId, role }) {
  batch.update(getMembershipReference(eventId, userId), { role })
}

export function deleteMembership(batch, { eventId, userId }) {
  batch.delete(getMembershipReference(eventId, userId))
}
