// Updates a user's memberships when their name or avatar changes.
import { getCollection } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'
import { copyProfile } from './copyProfile.js'

export async function handleUserWritten({ data: { before, after }, params: { userId } }) {
  const hasProfileChanged = ['displayName', 'avatarUrl'].some((field) => before.get(field) !== after.get(field))
  if (!after.exists || !hasProfileChanged) return

  const memberships = await matchFields(getCollection('memberships'), { userId }).get()
  const references = memberships.docs.map((membership) => membership.ref)
  if (references.length > 0) await copyProfile(userId, references)
}
