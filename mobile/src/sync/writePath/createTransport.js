// One attempt at an action's upload or request. Each settles on its timeout or its signal, even if the network hangs.
import { AppError, actionRequestSchema, parseInput } from '@rigday/domain'
import pTimeout from 'p-timeout'
import { isEventAction } from '../../store/queuedActions.js'
import { uploadEnded, uploadProgressed } from '../../store/queueSlice.js'
import { sendOwnerWrite } from './sendOwnerWrite.js'

const REQUEST_TIMEOUT_MS = 20_000
const UPLOAD_INACTIVITY_TIMEOUT_MS = 30_000
// An unchanged value does not change the state, so this bounds the renders that one upload causes.
const PROGRESS_STEP_COUNT = 100

export function createTransport({ services, store, installationId }) {
  async function uploadFile({ id: actionId, eventId, itemId, payload }, signal) {
    const controller = new AbortController()
    const abortUpload = () => controller.abort()
    let inactivityTimer

    function recordProgress(fraction) {
      if (controller.signal.aborted) return
      clearTimeout(inactivityTimer)
      inactivityTimer = setTimeout(abortUpload, UPLOAD_INACTIVITY_TIMEOUT_MS)
      store.dispatch(
        uploadProgressed({ actionId, fraction: Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT }),
      )
    }

    signal.addEventListener('abort', abortUpload)
    try {
      recordProgress(0)
      const options = { eventId, itemId, signal: controller.signal, onProgress: recordProgress }
      await pTimeout(services.mediaStore.upload(payload.file, options), {
        milliseconds: Infinity,
        signal: controller.signal,
      })
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal.aborted
      if (!hasTimedOut) throw error
      throw new AppError(
        'network',
        `The upload of action ${actionId} was inactive for ${UPLOAD_INACTIVITY_TIMEOUT_MS} ms`,
      )
    } finally {
      clearTimeout(inactivityTimer)
      // Also makes recordProgress ignore a late event.
      abortUpload()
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
