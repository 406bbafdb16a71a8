// The callable through which the app makes every change to event data.
import { actionRequestSchema, AppError, parseInput } from '@rigday/domain'
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore'
import { runAction } from '../actions/runAction.js'
import { findMissingKeys } from '../actions/uploads.js'
import { createKeyedMutex } from '../services/createKeyedMutex.js'

// A phone sends its actions on one item concurrently. Transactions that read and then write the same document abort
// each other and back off for about a second, so an instance runs them in sequence. Correctness does not depend on it.
const runExclusive = createKeyedMutex()

export async function applyAction({ callerId, data }, { objectStore }) {
  const receivedAtMs = Date.now()
  const action = parseInput(actionRequestSchema, data)
  if (action.userId !== callerId) throw new AppError('unauthenticated', `userId ${action.userId} is not the caller`)

  // Requested before the transaction, so that no lock is held while the object store answers.
  const missingKeys = await findMissingKeys(objectStore, action)
  try {
    return await runExclusive(action.itemId, () =>
      getFirestore().runTransaction((transaction) => runAction(transaction, { action, missingKeys, receivedAtMs })),
    )
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error
    throw new AppError('already_exists', `The id of the record that ${action.kind} creates has been used`)
  }
}
