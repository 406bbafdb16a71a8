// Gives an upload or a download an inactivity timeout.
import { AppError } from '@rigday/domain'
import pTimeout from 'p-timeout'

const INACTIVITY_TIMEOUT_MS = 30_000

/**
 * Returns the result of `transfer({ signal, onProgress })`, whose first progress event starts the timeout. Rejects with
 * `network` on the timeout and with `cancelled` when `signal` aborts, even if `transfer` never settles.
 */
export async function runTransfer(transfer, { signal, onProgress }) {
  const controller = new AbortController()
  const abortTransfer = () => controller.abort()
  let inactivityTimer

  function reportProgress(fraction) {
    if (controller.signal.aborted) return
    clearTimeout(inactivityTimer)
    inactivityTimer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS)
    onProgress(fraction)
  }

  signal.addEventListener('abort', abortTransfer)
  try {
    const result = transfer({ signal: controller.signal, onProgress: reportProgress })
    return await pTimeout(result, { milliseconds: Infinity, signal: controller.signal })
  } catch (error) {
    if (signal.aborted) throw new AppError('cancelled', 'The transfer was cancelled')
    if (controller.signal.aborted)
      throw new AppError('network', `The transfer was inactive for ${INACTIVITY_TIMEOUT_MS} ms`)
    throw error
  } finally {
    clearTimeout(inactivityTimer)
    signal.removeEventListener('abort', abortTransfer)
    // Makes reportProgress ignore a late event.
    abortTransfer()
  }
}
