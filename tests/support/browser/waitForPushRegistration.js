// Waits until the backend can push to a user's device. A push sent earlier is dropped, as it is in production.
import { expect } from '@playwright/test'
import { firestore } from '../fixtures.js'

export async function waitForPushRegistration(user) {
  const registrations = firestore.collection('deviceRegistrations').where('userId', '==', user.id)
  await expect.poll(async () => (await registrations.get()).size).toBeGreaterThan(0)
}
