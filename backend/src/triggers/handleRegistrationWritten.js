// Keeps one registration per device token, so that a shared phone receives only its current user's pushes.
import { deleteIfUnchanged, getCollection } from '../services/documents.js'
import { matchFields } from '../services/matchFields.js'

/** Compares the stored documents by commit time, so neither trigger order nor a phone's clock affects the result. */
export async function handleRegistrationWritten({ data: { after } }) {
  if (!after.exists) return

  const deviceToken = after.get('deviceToken')
  const { docs: registrations } = await matchFields(getCollection('deviceRegistrations'), { deviceToken }).get()
  const isSuperseded = (registration) => registrations.some((other) => other.updateTime > registration.updateTime)
  await Promise.all(registrations.filter(isSuperseded).map(deleteIfUnchanged))
}
