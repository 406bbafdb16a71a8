// Loads the security rules into an emulator project of their own, in which no trigger fires. The clients use the Lite
// SDK, because the full SDK reopens its stream after each denial.
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, doc, getFirestore, setLogLevel, writeBatch } from 'firebase/firestore/lite'

/** The emulator applies no rules to requests with this token. */
const SERVER_TOKEN = 'owner'

// The SDK logs each denied request.
setLogLevel('silent')

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`
const rules = await readFile(new URL('../../../backend/firestore.rules', import.meta.url), 'utf8')
const { emulators } = await initializeTestEnvironment({ projectId, firestore: { rules } })

function connectDatabase(mockUserToken) {
  const database = getFirestore(initializeApp({ projectId }, randomUUID()))
  connectFirestoreEmulator(database, emulators.firestore.host, emulators.firestore.port, { mockUserToken })
  return database
}

/** Writes `dataByPath` as the server. A null value deletes the document. */
export function seedDocuments(dataByPath) {
  const database = connectDatabase(SERVER_TOKEN)
  const batch = writeBatch(database)
  for (const [path, data] of Object.entries(dataByPath)) {
    if (data) batch.set(doc(database, path), data)
    else batch.delete(doc(database, path))
  }
  return batch.commit()
}

/** Returns 'allowed' or 'denied' for `runOperation(database)` as `userId`, which is null for a signed-out client. */
export async function getDecision(userId, runOperation) {
  try {
    await runOperation(connectDatabase(userId && { sub: userId }))
    return 'allowed'
  } catch (error) {
    if (error.code !== 'permission-denied') throw error
    return 'denied'
  }
}

/** Returns the membership documents of `eventId`, by path. */
export function buildMemberships(eventId, rolesByUserId) {
  const entries = Object.entries(rolesByUserId).map(([userId, role]) => [
    `memberships/${eventId}_${userId}`,
    { eventId, userId, role },
  ])
  return Object.fromEntries(entries)
}

export function buildRegistration(userId, fields) {
  return {
    userId,
    deviceToken: 'fcm:Token_1-a',
    platform: 'android',
    apnsEnvironment: null,
    updatedAt: new Date(),
    ...fields,
  }
}
