// One attempt at an action's upload or request. Each settles on its timeout or its signal, even if the network hangs.
import { AppError, actionRequestSchema, parseInput } from '@rigday/domain'
import pTimeout from 'p-timeout'
import { isEventAction } from '../../store/queuedActions.js'
import { uploadEnded, uploadProgressed } from '../../store/queueSlice.js'
import { runTransfer } from '../runTransfer.js'
import { sendOwnerWrite } from './sendOwnerWrite.js'

const REQUEST_TIMEOUT_MS = 20_000
// An unchanged value does not change the state, so this bounds the renders that one upload causes.
const PROGRESS_STEP_COUNT = 100

export function createTransport({ services, store, installationId }) {
  async function uploadFile({ id: actionId, eventId, itemId, payload }, signal) {
    function startUpload(options) {
      options.onProgress(0)
      return services.mediaStore.upload(payload.file, { ...options, eventId, itemId })
    }

    function storeProgress(fraction) {
      const roundedFraction = Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT
      store.dispatch(uploadProgressed({ actionId, fraction: roundedFraction }))
    }

    try {
      await runTransfer(startUpload, { signal, onProgress: storeProgress })
    } finally {
      store.dispatch(uploadEnded(actionId))
    }
  }

  async function callServer(action, signal) {
    if (!isEventAction(action)) {
      await sendOwnerWrite(services.database, action, signal)
      return {}
    }
    const ageMs = Math.max(0, Math.round(services.clock.getNowMs() - action.createdAt))
    // The schema drops the fields that stay on the phone, such as file paths.
    return services.functions.call('applyAction', parseInput(actionRequestSchema, { ...action, installationId, ageMs }))
  }

  /** Resolves to the reply: `{ updatedAt }`, or `{}` for an owner write. */
  function sendRequest(action, signal) {
    return pTimeout(callServer(action, signal), {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: new AppError('network', `Action ${action.id} had no reply within ${REQUEST_TIMEOUT_MS} ms`),
      signal,
    })
  }

  return { uploadFile, sendRequest }
}
