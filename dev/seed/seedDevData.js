// Fills the emulators with the sample accounts and events.
import { createAccount } from '@rigday/admin/src/records/accounts.js'
import { readRecord } from '@rigday/admin/src/records/documents.js'
import { getApps, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { createDevObjectStore } from '../servers/devObjectStore.js'
import { assertEmulators } from './assertEmulators.js'
import { createSeedClock } from './createSeedClock.js'
import { EVENTS } from './data/events.js'
import { PEOPLE } from './data/people.js'
import { runWithoutTriggers } from './runWithoutTriggers.js'
import { seedEvent } from './seedEvent.js'

async function writeSampleData() {
  const context = { getTimeMs: createSeedClock(Date.now()), objectStore: createDevObjectStore() }
  const batch = getFirestore().batch()

  await Promise.all([
    ...Object.entries(PEOPLE).map(([id, person]) => createAccount({ id, mustChangePassword: false, ...person })),
    ...EVENTS.map((sample) => seedEvent(batch, sample, context)),
  ])
  await batch.commit()
}

/** Does nothing when the emulators already hold the sample data. */
export async function seedDevData() {
  assertEmulators()
  if (getApps().length === 0) initializeApp()
  if (await readRecord('events', EVENTS[0].fields.id)) return

  await runWithoutTriggers(writeSampleData)
}
