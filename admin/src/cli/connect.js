// Connects the Admin SDK to a project or to the emulators.
import { setTimeout } from 'node:timers/promises'
import { AppError } from '@rigday/domain'
import { getApps, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'

const CONNECTION_TIMEOUT_SECONDS = 20

async function rejectAfterTimeout(address) {
  await setTimeout(CONNECTION_TIMEOUT_SECONDS * 1000, undefined, { ref: false })
  throw new AppError('network', `Firestore (${address}) did not answer in ${CONNECTION_TIMEOUT_SECONDS} seconds.`)
}

/** Resolves once Firestore has answered. The SDK itself would retry an unreachable server for minutes. */
export async function connect(projectId) {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST
  if (!projectId) throw new AppError('invalid_input', 'Name the Firebase project with --project ID or GCLOUD_PROJECT.')
  if (Boolean(firestoreHost) !== Boolean(authHost)) {
    throw new AppError('invalid_input', 'Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.')
  }

  if (getApps().length === 0) initializeApp({ projectId })
  await Promise.race([
    getFirestore().collection('events').limit(1).get(),
    rejectAfterTimeout(firestoreHost ?? projectId),
  ])
}
